// Simulated devices run the app's sync engine against the real server, with no browser.

import { setTimeout as delay } from 'node:timers/promises';

import fc from 'fast-check';

import { createCompany, queryDatabase } from './support/accounts';
import { startSimulatedDevice } from './support/checks';
import { expect, test } from './support/fixtures';
import { createAssets, createEvent } from './support/records';
import { readOpenCheck, SEED } from './support/simulation';

const RUN_COUNT = Number(process.env.RUN_COUNT ?? 5);
const DEVICE_COUNT = 3;
const ASSET_COUNT = 12;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  assetIndex: fc.nat(ASSET_COUNT - 1),
  status: fc.constantFrom('warehouse', 'maintenance', 'lost'),
  // Also gives each operation its own timestamp.
  pauseMs: fc.integer({ min: 2, max: 20 }),
  action: fc.constantFrom(
    ...['scan', 'scan', 'scan', 'undo', 'move', 'move', 'count', 'count'],
    ...['disconnect', 'connect', 'connect', 'loseResponse', 'dropSocket', 'restart']
  ),
});

async function createScenario() {
  const admin = await createCompany();
  const picked = await createAssets(admin, ASSET_COUNT);
  const spare = await createAssets(admin, ASSET_COUNT, { model: 'Wash 19', codePrefix: 'WS-' });
  const cable = await admin.api.post('/models', {
    body: { name: 'XLR 10 m', bulk_quantity: 1000 },
  });
  const event = await createEvent(admin, picked);
  await admin.api.post('/events/{id}/pick-models', {
    path: { id: event.id },
    body: { models: [{ model_id: cable.id, quantity: 1000 }] },
  });
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => startSimulatedDevice(admin))
  );
  return {
    admin,
    picked,
    spare,
    cable,
    devices,
    dispatch: { kind: 'dispatch', event_id: event.id },
  };
}

/** Runs `steps`, and returns the state that applying each once, in that order, gives. */
async function runSteps({ picked, spare, cable, devices, dispatch }, steps) {
  const countedIds = new Set();
  const statuses = spare.map(() => 'warehouse');
  const notes = [];
  let cableCount = 0;
  for (const [stepIndex, { action, deviceIndex, assetIndex, status, pauseMs }] of steps.entries()) {
    const device = devices[deviceIndex];
    const { checkActions } = device.engine;
    const { id, code } = picked[assetIndex];
    switch (action) {
      case 'scan':
        device.scanTag(checkActions.startCheck(dispatch), code);
        countedIds.add(id);
        break;
      case 'undo':
        checkActions.undoScan(checkActions.startCheck(dispatch), { assetId: id, tagValue: code });
        countedIds.delete(id);
        break;
      case 'count':
        checkActions.addBulkCount(checkActions.startCheck(dispatch), cable.id, assetIndex + 1);
        cableCount += assetIndex + 1;
        break;
      case 'move':
        // The note identifies the move in the history.
        device.engine.moveAssets([spare[assetIndex].id], { status, note: `step ${stepIndex}` });
        notes.push(`step ${stepIndex}`);
        statuses[assetIndex] = status;
        break;
      case 'disconnect':
      case 'connect':
        device.setOffline(action === 'disconnect');
        break;
      case 'loseResponse':
        device.loseResponses(1);
        break;
      case 'dropSocket':
        device.dropSocket();
        break;
      case 'restart':
        await device.restart();
    }
    await delay(pauseMs);
  }
  return { view: { countedIds, cableCount, statuses }, notes };
}

function readView(device, { spare }) {
  const { counted, bulkCount } = readOpenCheck(device);
  return {
    countedIds: new Set(counted.keys()),
    cableCount: bulkCount,
    statuses: spare.map(({ id }) => device.engine.assets.getAsset(id).status),
  };
}

test('devices under random faults apply each operation once and end equal', async () => {
  test.setTimeout(RUN_COUNT * 30_000);
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 120, maxLength: 120 });

  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const scenario = await createScenario();
    const { admin, devices } = scenario;
    try {
      const expected = await runSteps(scenario, steps);
      // The second round fetches what the other devices sent in the first.
      for (const device of [...devices, ...devices]) {
        await device.reconnect();
      }
      devices.push(await startSimulatedDevice(admin));

      devices.forEach(device => expect(readView(device, scenario)).toEqual(expected.view));
      const history = await queryDatabase(
        'SELECT note FROM asset_history WHERE company_id = $1 AND note IS NOT NULL',
        [admin.company.id]
      );
      expect(history.map(entry => entry.note).sort()).toEqual(expected.notes.sort());
    } finally {
      await Promise.all(devices.map(device => device.stop()));
    }
  });

  // Requests race in real time, so shrinking would not reproduce a failure.
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
