import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { SqlDriver } from '@/db/driver';
import { HOUR_MS } from '@/domain/time';
import { openMemoryDriver } from '../library/memoryDriver';
import { Simulation } from './simulation';
import { stepSequence } from './steps';

const SEED = 20270108;
/** Miniflux has stable folder ids. FreshRSS creates folders implicitly, and derives their ids from their names. */
const SERVICE_IDS = ['miniflux', 'freshrss'] as const;
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCES ?? 300);

function createProperty(wrapDriver = (driver: SqlDriver) => driver) {
  return fc.asyncProperty(fc.constantFrom(...SERVICE_IDS), stepSequence, async (serviceId, steps) => {
    const driver = await openMemoryDriver();
    try {
      const simulation = await Simulation.start(wrapDriver(driver), serviceId);
      for (const step of steps) await simulation.runStep(step);
      await simulation.verifyFinalState();
    } finally {
      driver.close();
    }
  });
}

test(
  'both sides converge, no edit is lost, and no discarded edit is sent',
  { timeout: HOUR_MS },
  async () => {
    await fc.assert(createProperty(), { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
);

test('the model fails when a pull may overwrite a pending mark', { timeout: HOUR_MS }, async () => {
  const removeGuard = (driver: SqlDriver): SqlDriver => ({
    query: (sql, parameters) =>
      driver.query(sql.replace(/(?<=!= \?\s+and )"(?:read|star)State" = \?/, '? is not null'), parameters),
  });

  const result = await fc.check(createProperty(removeGuard), {
    seed: SEED,
    numRuns: 2000,
    endOnFailure: true,
  });

  expect(result.errorInstance).toMatchObject({ name: 'AssertionError' });
});
