import type { ServiceId } from '@riffle/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { SqlDriver } from '@/db/driver';
import { HOUR_MS } from '@/domain/time';
import { openMemoryDriver } from '../library/memoryDriver';
import { Simulation } from './simulation';
import { stepSequence, type Step } from './steps';

const SEED = 20270108;
/** Miniflux has stable folder ids. FreshRSS creates folders implicitly, and derives their ids from their names. */
const SERVICE_IDS = ['miniflux', 'freshrss'] as const;
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCES ?? 300);

async function runSequence(serviceId: ServiceId, steps: Step[], wrapDriver = (driver: SqlDriver) => driver) {
  const driver = await openMemoryDriver();
  try {
    const simulation = await Simulation.start(wrapDriver(driver), serviceId);
    for (const step of steps) await simulation.runStep(step);
    await simulation.verifyFinalState();
  } finally {
    driver.close();
  }
}

test(
  'both sides converge, no edit is lost, and no discarded edit is sent',
  { timeout: HOUR_MS },
  async () => {
    const property = fc.asyncProperty(fc.constantFrom(...SERVICE_IDS), stepSequence, runSequence);
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
);

test('the model fails when a pull may overwrite a pending mark', async () => {
  const removeGuard = (driver: SqlDriver): SqlDriver => ({
    query: (sql, parameters) =>
      driver.query(sql.replace(/(?<=!= \?\s+and )"(?:read|star)State" = \?/, '? is not null'), parameters),
  });

  const failedSend: Step = { type: 'sync', fault: { type: 'status', requestIndex: 0, status: 500 } };
  const steps: Step[] = [
    { type: 'editHere', edit: { type: 'mark', kind: 'read', titles: ['First'] } },
    { type: 'editElsewhere', edit: { type: 'mark', kind: 'read', titles: ['First'] } },
    failedSend,
    { type: 'editElsewhere', edit: { type: 'mark', kind: 'unread', titles: ['First'] } },
    failedSend,
  ];

  await runSequence('miniflux', steps);
  await expect(runSequence('miniflux', steps, removeGuard)).rejects.toMatchObject({
    actual: ['The unsent edit read:First=true is no longer visible.'],
  });
});
