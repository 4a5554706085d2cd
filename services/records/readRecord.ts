import { ignoreError } from '../../utils/ignoreError';
import { decodeRecord, type DecodedRecord } from './envelope';
import type { RecordLocation, RecordStorage } from './layout';
import { readRecordCopy } from './recordCopy';

export type RecordResult<Value> =
  | { status: 'readable' | 'recovered'; value: Value }
  | { status: 'unreadable' | 'newer' | 'absent'; value?: undefined };

export type RecordStatus = RecordResult<unknown>['status'];

const UNREADABLE_RESULT = { status: 'unreadable' } as const;

export async function readStoredRecord<Value>(
  { keyValueStore }: RecordStorage,
  { key, schema }: RecordLocation<Value>,
): Promise<DecodedRecord<Value>> {
  return decodeRecord(schema, await keyValueStore.getItem(key));
}

/**
 * Reads a record from its key, or from its file copy when the key is absent or unreadable. Never
 * rejects, so that one record cannot hide the others.
 */
export async function readRecord<Value>(
  storage: RecordStorage,
  location: RecordLocation<Value>,
): Promise<RecordResult<Value>> {
  try {
    const record = await readStoredRecord(storage, location).catch(() => UNREADABLE_RESULT);
    if (record.status === 'readable' || record.status === 'newer') {
      return record;
    }
    const copy = await readRecordCopy(storage.fileStore, location);
    if (copy.status === 'readable' && record.status === 'absent') {
      // If this write fails, the next start recovers the record again.
      await storage.keyValueStore.setItem(location.key, copy.text).catch(ignoreError);
      return { status: 'recovered', value: copy.value };
    }
    return copy.status === 'absent' ? record : copy;
  } catch {
    return UNREADABLE_RESULT;
  }
}
