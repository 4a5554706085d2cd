import { BACKUP_LIMITS } from '../../constants/backupLimits';
import {
  BACKUP_VERSION,
  manifestHeaderSchema,
  manifestSchema,
  UnreadableBackupError,
  type Manifest,
} from '../../types/backup';
import type { ArchiveEntry } from '../archive/readArchive';
import { createCheckpoint } from '../checkpoint';
import { parseJson } from '../records/envelope';
import { NEXT_RECORD_COPY_NAME, RECORD_COPY_NAME } from '../records/recordCopy';
import { listBackupFiles } from './format';
import { mapArchiveError } from './mapArchiveError';

const RESERVED_FILE_NAMES = [RECORD_COPY_NAME, NEXT_RECORD_COPY_NAME];

async function readText(entry: ArchiveEntry, signal?: AbortSignal): Promise<string> {
  const passCheckpoint = createCheckpoint({ signal });
  const decoder = new TextDecoder();
  let text = '';
  await entry.read(async (chunk) => {
    await passCheckpoint();
    text += decoder.decode(chunk, { stream: true });
  });
  return text + decoder.decode();
}

/** Whether two items, or a file and a record copy, would be unpacked to the same path. */
function hasPathCollision({ items }: Manifest): boolean {
  return (
    new Set(items.map((item) => item.id)).size < items.length ||
    listBackupFiles(items).some((file) => RESERVED_FILE_NAMES.includes(file.fileName))
  );
}

/** The schema limits every id and file name to one safe path segment. */
export async function readManifest(entry: ArchiveEntry, signal?: AbortSignal): Promise<Manifest> {
  if (entry.isEncrypted) {
    throw new UnreadableBackupError('encrypted');
  }
  if (entry.size > BACKUP_LIMITS.manifestBytes) {
    throw new UnreadableBackupError('overLimit');
  }
  const json = parseJson(await mapArchiveError('damaged', () => readText(entry, signal)));

  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new UnreadableBackupError(json === undefined ? 'damaged' : 'notBackup', header.error);
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new UnreadableBackupError('newerVersion');
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success || hasPathCollision(manifest.data)) {
    throw new UnreadableBackupError('damaged', manifest.error);
  }
  if (manifest.data.items.length > BACKUP_LIMITS.itemCount) {
    throw new UnreadableBackupError('overLimit');
  }
  return manifest.data;
}
