import { describe, expect, test } from 'vitest';

import { shareNewZip } from '../../services/deliverZip';
import type { Sharing } from '../../services/interfaces';
import { getDefaultTemplate } from '../../utils/defaultPreferences';
import {
  addTestItem,
  addTestPhoto,
  createBackupBytes,
  createDevice,
  renameItem,
  restartApp,
  restoreFromBytes,
  startApp,
  type RunningApp,
} from '../support/device';
import { expectAtomic, FAULT_KINDS } from './expectAtomic';

const sharing: Sharing = { shareZip: async () => {}, pickDirectory: async () => null };

/** A phone, and a backup from a second phone that has diverged from it in every way. */
async function createDivergedPhones() {
  const phone = await startApp(createDevice());
  // Timestamps in the future advance by one millisecond a change, whatever the clock does.
  const updatedAt = '2090-01-01T00:00:00.000Z';
  await addTestItem(phone, { id: 'a', title: 'Unchanged' });
  await addTestItem(phone, { id: 'b', title: 'Older', updatedAt });
  const otherPhone = await restartApp(phone);

  await addTestPhoto(phone, 'b');
  await addTestItem(phone, { id: 'c', title: 'Phone only' });

  await addTestPhoto(otherPhone, 'b');
  await addTestItem(otherPhone, { id: 'd', title: 'Backup only' });
  otherPhone.preferencesStore.getState().updatePreferences((preferences) => ({
    ...preferences,
    templates: [{ ...getDefaultTemplate(), id: 'shoes', builtIn: false }],
  }));
  await renameItem(otherPhone, 'b', 'Newer');

  return { device: createDevice(phone), backupBytes: await createBackupBytes(otherPhone) };
}

describe.each(FAULT_KINDS)('a %s at any write leaves the state from before or after', (kind) => {
  test('creating a backup', async () => {
    const { device } = await createDivergedPhones();
    const shareBackup = ({ fileStore, backupStore }: RunningApp) =>
      shareNewZip({ fileStore, sharing }, 'backup.zip', async (path) => {
        await backupStore.getState().createBackup(path);
      });
    const { stateBefore, stateAfter } = await expectAtomic(device, shareBackup, kind);
    expect(stateAfter).toEqual(stateBefore);
  });

  test('merging a backup', async () => {
    const { device, backupBytes } = await createDivergedPhones();
    const merge = (app: RunningApp) => restoreFromBytes(app, backupBytes, { mode: 'merge' });
    const { stateAfter } = await expectAtomic(device, merge, kind);
    expect(stateAfter.items.map((item) => item.title)).toEqual([
      'Older',
      'Unchanged',
      'Newer',
      'Phone only',
      'Backup only',
    ]);
  });

  test('replacing with a backup', async () => {
    const { device, backupBytes } = await createDivergedPhones();
    const replace = (app: RunningApp) => restoreFromBytes(app, backupBytes, { mode: 'replace' });
    const { stateAfter } = await expectAtomic(device, replace, kind);
    expect(stateAfter.items.map((item) => item.title)).toEqual([
      'Unchanged',
      'Newer',
      'Backup only',
    ]);
  });
});
