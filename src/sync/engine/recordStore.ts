import type { StoragePort } from '@/lib/ports/storage.port';

export interface RecordFormat<Value> {
  version: number;
  /** Converts a value that an earlier `version` stored. */
  upgrade?(value: unknown, version: number): Value;
}

interface Envelope {
  version: number;
  value: unknown;
}

/** Versioned JSON records of one type, under one key prefix. */
export class RecordStore<Value> {
  constructor(
    private readonly storage: StoragePort,
    private readonly prefix: string,
    private readonly format: RecordFormat<Value> = { version: 1 }
  ) {}

  /** Returns the store of the records whose ids start with `name/`. */
  openChild<ChildValue>(name: string, format?: RecordFormat<ChildValue>): RecordStore<ChildValue> {
    return new RecordStore(this.storage, `${this.prefix}${name}/`, format);
  }

  async listIds(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  async read(id: string): Promise<Value | null> {
    return this.parseRecord(await this.storage.getItem(this.prefix + id));
  }

  /** Omits the records that no longer exist. */
  async readMany(ids: string[]): Promise<Value[]> {
    const texts = await this.storage.getMany(ids.map(id => this.prefix + id));
    return Object.values(texts).flatMap(text => this.parseRecord(text) ?? []);
  }

  async readAll(): Promise<Value[]> {
    return this.readMany(await this.listIds());
  }

  write(id: string, value: Value): Promise<void> {
    return this.writeMany([[id, value]]);
  }

  async writeMany(records: [id: string, value: Value][]): Promise<void> {
    if (records.length > 0) {
      const entries = records.map(([id, value]) => [
        this.prefix + id,
        JSON.stringify({ version: this.format.version, value } satisfies Envelope),
      ]);
      await this.storage.setMany(Object.fromEntries(entries));
    }
  }

  async removeMany(ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await this.storage.removeMany(ids.map(id => this.prefix + id));
    }
  }

  /** A record that a newer release wrote is skipped, and stays in storage for that release. */
  private parseRecord(text: string | null): Value | null {
    const envelope: Envelope | null = text === null ? null : JSON.parse(text);
    if (envelope === null || envelope.version > this.format.version) {
      return null;
    }
    const { version, value } = envelope;
    return version === this.format.version
      ? (value as Value)
      : (this.format.upgrade?.(value, version) ?? null);
  }
}
