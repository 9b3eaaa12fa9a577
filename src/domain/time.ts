export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Whether a wait of `durationMs` is still running. More time left than that means the clock was set back. */
export function isWaitRunning(endsAt: number | null, durationMs: number, now: number): boolean {
  return endsAt !== null && now < endsAt && now >= endsAt - durationMs;
}
