import type { FilePath, FileStore } from '../interfaces';
import { decodeRecord, type DecodedRecord } from './envelope';
import type { RecordLocation } from './layout';

const RECORD_COPY_NAME = 'record.json';
const NEXT_RECORD_COPY_NAME = 'record.next.json';
export const RECORD_COPY_NAMES = [RECORD_COPY_NAME, NEXT_RECORD_COPY_NAME];

/** Neither a write nor an overwriting move is atomic, so one of the two names is always intact. */
export async function writeRecordCopy(fileStore: FileStore, directory: FilePath, text: string) {
  const path: FilePath = `${directory}/${RECORD_COPY_NAME}`;
  const nextPath: FilePath = `${directory}/${NEXT_RECORD_COPY_NAME}`;
  await fileStore.writeBytes(nextPath, new TextEncoder().encode(text));
  await fileStore.remove(path);
  await fileStore.move(nextPath, path);
}

export async function readRecordCopy<Value>(
  fileStore: FileStore,
  { directory, schema }: RecordLocation<Value>,
): Promise<DecodedRecord<Value>> {
  const readCopy = async (name: string) => {
    const path: FilePath = `${directory}/${name}`;
    const bytes = (await fileStore.exists(path)) ? await fileStore.readBytes(path) : null;
    return decodeRecord(schema, bytes && new TextDecoder().decode(bytes));
  };
  const copy = await readCopy(RECORD_COPY_NAME);
  return copy.status === 'absent' ? readCopy(NEXT_RECORD_COPY_NAME) : copy;
}
