// A company whose simulated devices all scan into one inventory.

import { expect } from '@playwright/test';
import axios from 'axios';

import type { SimulatedDevice } from '../../dev/simulation/SimulatedDevice';
import { ApiClient } from '../../src/lib/api/ApiClient';
import { LIMITS } from '../../src/lib/api/generated/limits';
import { createCompany, queryDatabase } from '../support/accounts';
import { startSimulatedDevice } from '../support/checks';
import { createAssets } from '../support/records';
import { readOpenCheck } from '../support/simulation';

export interface WarehouseSize {
  deviceCount: number;
  /** At most `deviceCount` times `assetCount`: a device that rereads a tag replaces its pending scan. */
  scanCount: number;
  assetCount: number;
}

export class Warehouse {
  readonly devices: SimulatedDevice[] = [];
  /** How many responses had each HTTP status. */
  readonly statusCounts: Record<number, number> = {};
  private readonly assets: { id: string; code: string }[] = [];
  private readonly scannedAssetIds = new Map<string, string>();
  private readonly bulkCountIds: string[] = [];
  private companyId: string;
  private checkId: string;
  private cableId: string;

  constructor(
    private readonly size: WarehouseSize,
    private readonly databaseUrl: string
  ) {}

  async start(serverUrl: string) {
    const admin = await createCompany({}, serverUrl);
    while (this.assets.length < this.size.assetCount) {
      const quantity = Math.min(
        LIMITS.BatchQuantity.max,
        this.size.assetCount - this.assets.length
      );
      const codePrefix = `B${this.assets.length}-`;
      this.assets.push(...(await createAssets(admin, quantity, { codePrefix })));
    }
    const body = { name: 'XLR 10 m', bulk_quantity: 10_000 };
    this.cableId = (await admin.api.post('/models', { body })).id;
    this.checkId = (await admin.api.post('/checks', { body: { kind: 'inventory' } })).id;
    this.companyId = admin.company.id;

    const api = new ApiClient({ ...admin.api.options, adapter: request => this.send(request) });
    while (this.devices.length < this.size.deviceCount) {
      this.devices.push(await startSimulatedDevice({ ...admin, api }));
    }
  }

  /** Scans until `fraction` of `scanCount` is reached. Each device then counts one cable. */
  scanUntil(fraction: number) {
    const { scanCount, assetCount, deviceCount } = this.size;
    const readsPerAsset = scanCount / assetCount;
    for (let index = this.scannedAssetIds.size; index < scanCount * fraction; index += 1) {
      const device = this.devices[index % deviceCount];
      const asset = this.assets[Math.floor(index / readsPerAsset)];
      const id = captureOperationId(device, () => device.scanTag(this.checkId, asset.code));
      this.scannedAssetIds.set(id, asset.id);
    }
    // Unlike a scan, a bulk count that is applied twice changes the total.
    for (const device of this.devices) {
      const countCable = () =>
        device.engine.checkActions.addBulkCount(this.checkId, this.cableId, 1);
      this.bulkCountIds.push(captureOperationId(device, countCable));
    }
  }

  async expectEachOperationStoredOnce() {
    const results = await this.query(
      'SELECT id, outcome, duplicate FROM operation_results WHERE company_id = $1'
    );
    expect(this.scannedAssetIds.size).toBe(this.size.scanCount);
    expectSameItems(
      results.map(({ id, outcome }) => `${id} ${outcome}`),
      [
        ...[...this.scannedAssetIds.keys()].map(id => `${id} counted`),
        ...this.bulkCountIds.map(id => `${id} applied`),
      ]
    );
    const firstReads = results.filter(result => result.outcome === 'counted' && !result.duplicate);
    const assetIds = this.assets.map(asset => asset.id);
    expectSameItems(
      firstReads.map(({ id }) => this.scannedAssetIds.get(id)),
      assetIds
    );
    const scans = await this.fetchCountedScans();
    expectSameItems(
      scans.map(scan => scan.asset_id),
      assetIds
    );
    expect(
      await this.query('SELECT counted_quantity FROM check_bulk_counts WHERE company_id = $1')
    ).toEqual([{ counted_quantity: this.bulkCountIds.length }]);
  }

  /** Each device shows the server's scans with their times, and no asset of another company. */
  async expectDevicesToMatchServer() {
    const scans = await this.fetchCountedScans();
    const expected = scans.map(({ asset_id, at }) => `${asset_id} ${at.getTime()}`);
    for (const device of this.devices) {
      const { counted, bulkCount } = readOpenCheck(device);
      expect(bulkCount).toBe(this.bulkCountIds.length);
      expectSameItems(
        [...counted.values()].map(({ assetId, at }) => `${assetId} ${Date.parse(at)}`),
        expected
      );
      expect(device.engine.getStatus()).toMatchObject({
        rejectedCount: 0,
        isStorageFailing: false,
        loadedAssetCount: this.size.assetCount,
      });
    }
  }

  async stop() {
    await Promise.all(this.devices.map(device => device.stop()));
  }

  private fetchCountedScans() {
    return this.query('SELECT asset_id, at FROM check_scans WHERE company_id = $1 AND is_counted');
  }

  private query(sql: string) {
    return queryDatabase(sql, [this.companyId], this.databaseUrl);
  }

  private async send(request) {
    const response = await axios.getAdapter('http')(request);
    this.statusCounts[response.status] = (this.statusCounts[response.status] ?? 0) + 1;
    return response;
  }
}

function captureOperationId(device: SimulatedDevice, enqueue: () => void) {
  let operationId: string;
  const subscription = device.engine.queue.added$.subscribe(({ id }) => (operationId = id));
  enqueue();
  subscription.unsubscribe();
  return operationId;
}

/** Like `toEqual` on the sorted lists, whose diff would take minutes at 100,000 items. */
function expectSameItems(actual: string[], expected: string[]) {
  const actualItems = new Set(actual);
  expect(expected.filter(item => !actualItems.has(item)).slice(0, 5), 'missing items').toEqual([]);
  expect(actual.length).toBe(expected.length);
}
