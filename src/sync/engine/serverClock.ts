import type { RecordStore } from './recordStore';

const RECORD_ID = 'offset';
/** A smaller difference is network latency. Following it could reorder consecutive operations. */
const TOLERANCE_MS = 1000;

/** The device's clock, corrected by its last known offset from the server's clock. */
export class ServerClock {
  private offsetMs = 0;

  constructor(
    private readonly getDeviceTime: () => number,
    private readonly store: RecordStore<number>
  ) {}

  async load(): Promise<void> {
    this.offsetMs = (await this.store.read(RECORD_ID)) ?? 0;
  }

  getTimestamp(): string {
    return new Date(this.getDeviceTime() + this.offsetMs).toISOString();
  }

  async synchronize(serverTime: string): Promise<void> {
    const offsetMs = Date.parse(serverTime) - this.getDeviceTime();
    if (Math.abs(offsetMs - this.offsetMs) > TOLERANCE_MS) {
      this.offsetMs = offsetMs;
      await this.store.write(RECORD_ID, offsetMs);
    }
  }
}
