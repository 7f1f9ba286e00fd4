import type { StoragePort } from '@/lib/ports/storage.port';

const FORMAT_VERSION = 1;

interface Envelope<Value> {
  version: number;
  value: Value;
}

/** Versioned JSON records of one type, under one key prefix. */
export class RecordStore<Value> {
  constructor(
    private readonly storage: StoragePort,
    private readonly prefix: string
  ) {}

  /** Returns the store of the records whose ids start with `name/`. */
  openChild<ChildValue>(name: string): RecordStore<ChildValue> {
    return new RecordStore(this.storage, `${this.prefix}${name}/`);
  }

  async listIds(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  async read(id: string): Promise<Value | null> {
    return parseRecord(await this.storage.getItem(this.prefix + id));
  }

  /** Omits the records that no longer exist. */
  async readMany(ids: string[]): Promise<Value[]> {
    const texts = await this.storage.getMany(ids.map(id => this.prefix + id));
    return Object.values(texts).flatMap(text => parseRecord<Value>(text) ?? []);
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
        JSON.stringify({ version: FORMAT_VERSION, value } satisfies Envelope<Value>),
      ]);
      await this.storage.setMany(Object.fromEntries(entries));
    }
  }

  async removeMany(ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await this.storage.removeMany(ids.map(id => this.prefix + id));
    }
  }
}

/** A record that a newer release wrote is skipped, and stays in storage for that release. */
function parseRecord<Value>(text: string | null): Value | null {
  const envelope: Envelope<Value> | null = text === null ? null : JSON.parse(text);
  return envelope?.version === FORMAT_VERSION ? envelope.value : null;
}
