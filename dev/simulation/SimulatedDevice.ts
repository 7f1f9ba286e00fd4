import axios, { type AxiosAdapter } from 'axios';
import { v4 as createUuid } from 'uuid';

import { ApiClient } from '@/lib/api/ApiClient';
import type { Socket, SocketPort } from '@/lib/ports/socket.port';
import type { StoragePort } from '@/lib/ports/storage.port';
import type { Classification } from '@/sync/engine/checks/classifyScan';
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
  /** The injected faults that hit a request or an open socket. */
  readonly faultCounts = { lostResponses: 0, cancelledRequests: 0, droppedSockets: 0 };

  private readonly deviceId = createUuid();
  private readonly connectivity = createFakeConnectivity();
  private socket: Socket | null = null;
  private isSocketOpen = false;
  private cancellation = new AbortController();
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

  scanTag(checkId: string, tagValue: string): Classification {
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

  /** Closes the connection of each request in flight. */
  cancelRequests(): void {
    this.cancellation.abort();
    this.cancellation = new AbortController();
  }

  dropSocket(): void {
    this.faultCounts.droppedSockets += Number(this.isSocketOpen);
    this.socket?.close();
  }

  /** Discards everything that is not in storage. */
  async restart(): Promise<void> {
    await this.engine.stop();
    this.engine = this.createEngine();
    await this.engine.start();
  }

  /** Whether the server has every operation, and the device's stored copy includes it. */
  isQueueEmpty(): boolean {
    return this.engine.queue.iterateActive().next().done === true;
  }

  /** Ends every fault. Resolves when the queue is empty and the device has caught up. */
  async reconnect(maxAttemptCount = 20): Promise<void> {
    this.loseResponses(0);
    this.setOffline(false);
    for (let attempt = 0; attempt < maxAttemptCount; attempt += 1) {
      await this.engine.synchronize();
      if (this.engine.getStatus().isOnline && this.isQueueEmpty()) {
        return;
      }
    }
    throw new Error(`The queue is not empty after ${maxAttemptCount} attempts`);
  }

  stop(): Promise<void> {
    return this.engine.stop();
  }

  private createEngine(): SyncEngine {
    const { userId, companyId, api, clockOffsetMs = 0 } = this.options;
    return new SyncEngine({
      userId,
      companyId,
      api: new ApiClient({ ...api.options, adapter: this.createAdapter() }),
      storage: this.storage,
      connectivity: this.connectivity.port,
      openSocket: url => this.openSocket(url),
      getDeviceTime: () => Date.now() + clockOffsetMs,
      getDeviceId: async () => this.deviceId,
    });
  }

  private openSocket(url: string): Socket {
    this.socket = this.options.openSocket(url);
    this.socket.addEventListener('open', () => (this.isSocketOpen = true));
    this.socket.addEventListener('close', () => (this.isSocketOpen = false));
    return this.socket;
  }

  private createAdapter(): AxiosAdapter {
    const send = this.options.api.options.adapter ?? axios.getAdapter('http');
    return async request => {
      if (this.connectivity.controls.isOffline()) {
        throw new Error(`The device is offline for ${request.url}`);
      }
      const cancelled = this.cancellation.signal;
      const signal = AbortSignal.any([cancelled, (request.signal as AbortSignal) ?? cancelled]);
      const response = await send({ ...request, signal }).catch(error => {
        this.faultCounts.cancelledRequests += Number(cancelled.aborted);
        throw error;
      });
      const isLost = request.method === 'post' && this.responseLossCount > 0;
      this.responseLossCount -= Number(isLost);
      this.faultCounts.lostResponses += Number(isLost);
      if (isLost || this.connectivity.controls.isOffline()) {
        throw new Error(`The response of ${request.url} was lost`);
      }
      return response;
    };
  }
}
