import axios, { type AxiosAdapter } from 'axios';
import { v4 as createUuid } from 'uuid';

import { ApiClient } from '@/lib/api/ApiClient';
import type { Socket, SocketPort } from '@/lib/ports/socket.port';
import type { StoragePort } from '@/lib/ports/storage.port';
import type { Verdict } from '@/sync/engine/checks/classifyScan';
import { SyncEngine } from '@/sync/engine/syncEngine';

import { createFakeConnectivity } from '../fakes/connectivity.fake';
import { createFakeStorage } from '../fakes/storage.fake';

export interface SimulatedDeviceOptions {
  userId: string;
  companyId: string;
  /** Acts as the user in the company. */
  api: ApiClient;
  openSocket: SocketPort;
  /** Pass another device's storage to simulate a second user or window on it. */
  storage?: StoragePort;
  /** How far the device's clock is ahead. */
  clockOffsetMs?: number;
}

/** A phone without a screen: the app's sync engine, on a network whose faults the caller injects. */
export class SimulatedDevice {
  readonly storage: StoragePort;
  engine: SyncEngine;

  private readonly deviceId = createUuid();
  private readonly connectivity = createFakeConnectivity();
  private socket: Socket | null = null;
  private responseLossCount = 0;

  private constructor(private readonly options: SimulatedDeviceOptions) {
    this.storage = options.storage ?? createFakeStorage();
    this.engine = this.createEngine();
  }

  /** Resolves to a device that has finished its first sync. */
  static async start(options: SimulatedDeviceOptions): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(options);
    await device.engine.start();
    await device.engine.synchronize();
    return device;
  }

  scanTag(checkId: string, tagValue: string): Verdict {
    const asset = this.engine.assets.resolveTag(tagValue);
    return this.engine.checkActions.recordScan(checkId, { source: 'qr', tagValue, asset });
  }

  setOffline(isOffline: boolean): void {
    this.connectivity.controls.setOffline(isOffline);
  }

  /** The server applies the next `count` writes, and the device gets no answer to them. */
  loseResponses(count: number): void {
    this.responseLossCount = count;
  }

  dropSocket(): void {
    this.socket?.close();
  }

  /** Discards everything that is not in storage. */
  async restart(): Promise<void> {
    await this.engine.stop();
    this.engine = this.createEngine();
    await this.engine.start();
  }

  /** Ends every fault. Resolves when the queue is empty and the device has caught up. */
  async reconnect(maxAttemptCount = 20): Promise<void> {
    this.loseResponses(0);
    this.setOffline(false);
    for (let attempt = 0; attempt < maxAttemptCount; attempt += 1) {
      await this.engine.synchronize();
      if (this.engine.getStatus().isOnline && this.engine.queue.iterateActive().next().done) {
        return;
      }
    }
    throw new Error(`The queue is not empty after ${maxAttemptCount} attempts`);
  }

  stop(): Promise<void> {
    return this.engine.stop();
  }

  private createEngine(): SyncEngine {
    const { userId, companyId, api, openSocket, clockOffsetMs = 0 } = this.options;
    return new SyncEngine({
      userId,
      companyId,
      api: new ApiClient({ ...api.options, adapter: this.createAdapter() }),
      storage: this.storage,
      connectivity: this.connectivity.port,
      openSocket: url => (this.socket = openSocket(url)),
      getDeviceTime: () => Date.now() + clockOffsetMs,
      getDeviceId: async () => this.deviceId,
    });
  }

  private createAdapter(): AxiosAdapter {
    const send = this.options.api.options.adapter ?? axios.getAdapter('http');
    return async request => {
      if (this.connectivity.controls.isOffline()) {
        throw new Error(`The device is offline for ${request.url}`);
      }
      const response = await send(request);
      const isLost = request.method === 'post' && this.responseLossCount > 0;
      this.responseLossCount -= Number(isLost);
      if (isLost || this.connectivity.controls.isOffline()) {
        throw new Error(`The response of ${request.url} was lost`);
      }
      return response;
    };
  }
}
