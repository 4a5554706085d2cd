import type { FilePath, FileStore } from '../interfaces';
import { decodeRecord, type DecodedRecord } from './envelope';
import type { RecordLocation } from './layout';

export const RECORD_COPY_NAME = 'record.json';
export const NEXT_RECORD_COPY_NAME = 'record.next.json';

async function readTextFile(fileStore: FileStore, path: FilePath): Promise<string | null> {
  const bytes = (await fileStore.exists(path)) ? await fileStore.readBytes(path) : null;
  return bytes && new TextDecoder().decode(bytes);
}

/**
 * Neither a write nor an overwriting move is atomic, so one of the two names is always intact. An
 * unchanged copy is not written, so a rollback needs no free space.
 */
export async function writeRecordCopy(fileStore: FileStore, directory: FilePath, text: string) {
  const path: FilePath = `${directory}/${RECORD_COPY_NAME}`;
  const nextPath: FilePath = `${directory}/${NEXT_RECORD_COPY_NAME}`;
  if ((await readTextFile(fileStore, path)) !== text) {
    await fileStore.writeBytes(nextPath, new TextEncoder().encode(text));
    await fileStore.remove(path);
    await fileStore.move(nextPath, path);
  }
}

export async function readRecordCopy<Value>(
  fileStore: FileStore,
  { directory, schema }: RecordLocation<Value>,
): Promise<DecodedRecord<Value>> {
  const text =
    (await readTextFile(fileStore, `${directory}/${RECORD_COPY_NAME}`)) ??
    (await readTextFile(fileStore, `${directory}/${NEXT_RECORD_COPY_NAME}`));
  return decodeRecord(schema, text);
}
