import type { Snapshot, Value } from './snapshots';

interface Intent {
  /** The reader's edits of one key, oldest first. */
  values: Value[];
  wasSent: boolean;
}

export function isMarkKey(key: string) {
  return key.startsWith('read:') || key.startsWith('starred:');
}

/** States what must hold, from the history of events alone. It knows nothing of the queue's implementation. */
export class Oracle {
  readonly violations: string[] = [];
  /** The value that a key must have after the last sync. A key is absent where a conflict allows either. */
  readonly expectedValues = new Map<string, Value>();
  /** Edits that may still be sent. */
  private readonly intents = new Map<string, Intent>();
  private discardedIntents = new Map<string, Intent>();
  /** Keys whose value on the service may be unknown to the device. */
  private readonly staleKeys = new Set<string>();
  private hasSyncedSinceReset = false;

  recordLocalEdit(key: string, value: Value) {
    const intent = this.intents.get(key) ?? { values: [], wasSent: false };
    intent.values.push(value);
    this.intents.set(key, intent);
    // Two opposite marks may cancel, which leaves a change made elsewhere standing.
    if (isMarkKey(key) && intent.values.length > 1 && this.staleKeys.has(key))
      this.expectedValues.delete(key);
    else this.expectedValues.set(key, value);
    if (isMarkKey(key)) this.discardedIntents.delete(key);
  }

  recordRemoteEdit(key: string, value: Value) {
    this.staleKeys.add(key);
    if (!this.intents.has(key)) this.expectedValues.set(key, value);
    else if (!this.isCertainlyPending(key)) this.expectedValues.delete(key);
  }

  recordSend(key: string, value: Value) {
    const intent = this.intents.get(key);
    if (intent?.values.includes(value)) intent.wasSent = true;
    else this.violations.push(`Sent ${key}=${value}, which the reader never chose or has discarded.`);
  }

  recordReset(isDiscarded: (key: string) => boolean, service: Snapshot) {
    this.discardedIntents = new Map([...this.intents].filter(([key]) => isDiscarded(key)));
    this.hasSyncedSinceReset = false;
    for (const key of this.discardedIntents.keys()) {
      this.intents.delete(key);
      this.staleKeys.add(key);
      this.expectedValues.set(key, service[key]);
    }
  }

  recordRestore(before: Snapshot, after: Snapshot) {
    // A pull can store an article between the two snapshots, so the keys come from the first.
    for (const key of Object.keys(before).filter(isMarkKey)) {
      if (before[key] !== after[key] && !this.discardedIntents.has(key)) {
        this.violations.push(`Restore changed ${key}, which was not discarded or was edited since.`);
      }
    }
    for (const [key, { values, wasSent }] of this.discardedIntents) {
      const mustRestore = isMarkKey(key) && values.length === 1 && !wasSent && !this.hasSyncedSinceReset;
      if (mustRestore && after[key] !== values[0]) this.violations.push(`Restore skipped ${key}.`);
      this.intents.set(key, { values: [...(this.intents.get(key)?.values ?? []), ...values], wasSent: true });
      if (before[key] === after[key]) this.expectedValues.delete(key);
      else this.expectedValues.set(key, after[key]);
    }
    this.discardedIntents.clear();
  }

  recordSyncEnd({ isComplete }: { isComplete: boolean }) {
    this.hasSyncedSinceReset = true;
    if (!isComplete) return;
    this.intents.clear();
    this.staleKeys.clear();
  }

  /** Checks that every edit that has not been sent is still on screen. */
  checkVisible(device: Snapshot) {
    for (const [key, { values }] of this.intents) {
      if (isMarkKey(key) && this.isCertainlyPending(key) && device[key] !== values[0]) {
        this.violations.push(`The unsent edit ${key}=${values[0]} is no longer visible.`);
      }
    }
  }

  private isCertainlyPending(key: string) {
    const intent = this.intents.get(key);
    return intent?.values.length === 1 && !intent.wasSent;
  }
}
