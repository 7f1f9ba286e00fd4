// Two companies scan through two server instances while faults hit their writes.

import { setTimeout as delay } from 'node:timers/promises';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { dropDatabase, getScratchDatabaseUrl, recreateDatabase } from '../../dev/database';
import { Cluster } from '../../dev/simulation/Cluster';
import { WRITE_STATEMENTS } from '../../dev/simulation/DatabaseProxy';
import { queryDatabase } from '../support/accounts';
import { SEED } from '../support/simulation';
import { Warehouse, type WarehouseSize } from './warehouse';

const DATABASE_URL = getScratchDatabaseUrl('faults');

const FAULTS = [
  'killServer',
  'cutDatabase',
  'loseResponses',
  'dropSockets',
  'cancelRequests',
  'restartDevice',
];
/** Longer than a device's backoff, request timeout and heartbeat interval together. */
const RECOVERY = { timeout: 120_000, intervals: [50] };
/** Shorter than `idle_in_transaction_session_timeout`, which would end a leaked transaction. */
const IDLE_SESSION_TIMEOUT_MS = 15_000;

export interface ScenarioOptions {
  profile: 'debug' | 'release';
  /** Each round has every fault once. */
  roundCount: number;
  companies: WarehouseSize[];
}

/** The scenario is one test, because each assertion needs the same long run. */
export function defineFaultTest({ profile, roundCount, companies }: ScenarioOptions) {
  const cluster = new Cluster(DATABASE_URL, profile);
  const warehouses = companies.map(size => new Warehouse(size, DATABASE_URL));

  test.beforeEach(async () => {
    await recreateDatabase(DATABASE_URL);
    const serverUrl = await cluster.start();
    await Promise.all(warehouses.map(warehouse => warehouse.start(serverUrl)));
  });

  test.afterEach(async () => {
    await cluster.stop();
    await Promise.all(warehouses.map(warehouse => warehouse.stop()));
    await dropDatabase(DATABASE_URL);
  });

  test(`scans under faults are stored once and reach every device (SEED=${SEED})`, async () => {
    const faultCounts = await scanUnderFaults(cluster, warehouses, planSteps(roundCount));
    const devices = warehouses.flatMap(warehouse => warehouse.devices);
    // Nothing prompts the devices: their own retries and heartbeats have to recover them.
    await expect.poll(() => devices.every(device => device.isQueueEmpty()), RECOVERY).toBe(true);
    for (const warehouse of warehouses) {
      await warehouse.expectEachOperationStoredOnce();
      await expect(() => warehouse.expectDevicesToMatchServer()).toPass({
        timeout: RECOVERY.timeout,
      });
    }
    await Promise.all(warehouses.map(warehouse => warehouse.stop()));
    await expectCleanSessions(cluster);

    const statusCounts = sumCounts(warehouses.map(warehouse => warehouse.statusCounts));
    const counts = sumCounts([faultCounts, ...devices.map(device => device.faultCounts)]);
    console.log({ ...counts, statusCounts });
    Object.entries(counts).forEach(([name, count]) => expect(count, name).toBeGreaterThan(0));
    expect(Object.keys(statusCounts).filter(status => !['200', '503'].includes(status))).toEqual(
      []
    );
  });
}

function planSteps(roundCount: number) {
  const rounds = fc.sample(fc.shuffledSubarray(FAULTS, { minLength: FAULTS.length }), {
    seed: SEED,
    numRuns: roundCount,
    unbiased: true,
  });
  // A kill or a cut replaces the pool, so cancellations come last to leave their traces in it.
  const faults = [...rounds.flat(), 'cancelRequests', 'cancelRequests'];
  const timing = fc.record({
    statement: fc.constantFrom(...WRITE_STATEMENTS),
    delayMs: fc.constantFrom(0, 0, 1, 3, 10),
    deviceIndex: fc.nat(),
  });
  return fc
    .sample(timing, { seed: SEED, numRuns: faults.length, unbiased: true })
    .map((step, index) => ({ ...step, fault: faults[index] }));
}

/** Each step queues its share of the scans, and injects its fault during the write that follows. */
async function scanUnderFaults(
  cluster: Cluster,
  warehouses: Warehouse[],
  steps: ReturnType<typeof planSteps>
) {
  const devices = warehouses.flatMap(warehouse => warehouse.devices);
  const countPending = () =>
    devices.reduce((sum, { engine }) => sum + engine.queue.pendingCount, 0);
  const counts = { killedServers: 0, cutDatabaseConnections: 0, restartedDevices: 0 };
  for (const [index, { fault, statement, delayMs, deviceIndex }] of steps.entries()) {
    const previousPendingCount = countPending();
    warehouses.forEach(warehouse => warehouse.scanUntil((index + 1) / steps.length));
    const addedCount = countPending() - previousPendingCount;

    const instance = await cluster.waitForStatement(statement);
    // Only a fault without a delay can fall between COMMIT and its answer.
    if (statement === 'BEGIN' && delayMs > 0) {
      await delay(delayMs);
    }
    switch (fault) {
      case 'killServer':
        counts.killedServers += Number(await instance.killAndRestart());
        break;
      case 'cutDatabase':
        counts.cutDatabaseConnections += instance.databaseProxy.cutConnections();
        break;
      case 'loseResponses':
        devices.forEach(device => device.loseResponses(1));
        break;
      case 'dropSockets':
        devices.forEach(device => device.dropSocket());
        break;
      case 'cancelRequests':
        devices.forEach(device => device.cancelRequests());
        break;
      case 'restartDevice':
        await devices[deviceIndex % devices.length].restart();
        counts.restartedDevices += 1;
    }
    // Otherwise the faults would end while most scans were still queued.
    await expect.poll(countPending, RECOVERY).toBeLessThanOrEqual(addedCount);
  }
  return counts;
}

async function expectCleanSessions({ instances }: Cluster) {
  const sql = `SELECT state, query FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
      AND pid <> pg_backend_pid() AND state <> 'idle'`;
  await expect
    .poll(() => queryDatabase(sql, [], DATABASE_URL), { timeout: IDLE_SESSION_TIMEOUT_MS })
    .toEqual([]);
  for (const { databaseProxy } of instances) {
    expect(databaseProxy.leakedTransactionCount).toBe(0);
    const sessions = await databaseProxy.inspectSessions();
    expect(sessions).not.toHaveLength(0);
    expect(sessions).toEqual(sessions.map(() => ({ isInTransaction: false, settings: '' })));
  }
}

function sumCounts(records: Record<string, number>[]) {
  const totals: Record<string, number> = {};
  for (const [name, count] of records.flatMap(record => Object.entries(record))) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}
