import type { z } from 'zod';

import type { KeyValueStore } from '../interfaces';
import { decodeRecord, encodeRecord } from './envelope';

export interface StoredValue<Value> {
  /** Resolves to undefined when the value is absent, unreadable or from a newer version. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/**
 * A small per-phone value that the app can do without: it has no file copy and is not backed up.
 * `write` and `remove` leave a value from a newer version untouched.
 */
export function createStoredValue<Value>(
  keyValueStore: KeyValueStore,
  name: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const key = `value.${name}`;
  const readRecord = async () => decodeRecord(schema, await keyValueStore.getItem(key));

  return {
    async read() {
      const record = await readRecord();
      return record.status === 'readable' ? record.value : undefined;
    },
    async write(value) {
      if ((await readRecord()).status !== 'newer') {
        await keyValueStore.setItem(key, encodeRecord(schema, value));
      }
    },
    async remove() {
      if ((await readRecord()).status !== 'newer') {
        await keyValueStore.removeItem(key);
      }
    },
  };
}
