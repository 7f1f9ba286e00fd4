import { expect } from '@playwright/test';

import type { SimulatedDevice } from '../../dev/simulation/SimulatedDevice';

/** Decides the order of the faults. Requests still race in real time. */
export const SEED = Number(process.env.SEED ?? 20270110);

/** Returns what `device` shows for the company's only open check, which has one bulk line. */
export function readOpenCheck({ engine }: SimulatedDevice) {
  const [check, ...otherChecks] = engine.checks.listOpen();
  expect(otherChecks).toHaveLength(0);
  return { counted: check.tally.counted, bulkCount: check.listBulkLines()[0].counted_quantity };
}
