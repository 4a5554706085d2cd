import { isDeepStrictEqual } from 'node:util';

import { expect, vi } from 'vitest';

import { listBackupFiles } from '../../services/backup/format';
import { findMissingFiles } from '../../services/backup/missingFiles';
import { DERIVED_DIRECTORY, getDerivedPhotoDirectory } from '../../services/paths';
import { hasErrorCode } from '../../types/errors';
import type { Item } from '../../types/item';
import {
  createDevice,
  getAppState,
  listItems,
  restartApp,
  startApp,
  type Device,
  type RunningApp,
} from '../support/device';
import { createFaultyStorage } from './faultyStorage';

export type Operation = (app: RunningApp) => Promise<unknown>;

/** 'failure' rejects one write and lets the app go on. 'crash' stops the app at that write. */
export const FAULT_KINDS = ['failure', 'crash'] as const;
type FaultKind = (typeof FAULT_KINDS)[number];

/** Fixes the clock and the random ids, so that every run of an operation has the same result. */
async function runDeterministically(task: () => Promise<unknown>): Promise<unknown> {
  let seed = 1;
  const random = vi.spyOn(Math, 'random').mockImplementation(() => {
    seed = (seed * 48_271) % 2_147_483_647;
    return seed / 2_147_483_647;
  });
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2100-01-01') });
  try {
    return await task();
  } finally {
    vi.useRealTimers();
    random.mockRestore();
  }
}

/** Runs `operation` on a copy of `initialDevice`, with a fault at the write of `faultIndex`. */
async function runOperation(initialDevice: Device, operation: Operation, faultIndex?: number) {
  const device = createDevice(initialDevice);
  let deviceAtFault = device;
  let isStarted = false;
  let writeCount = 0;
  const storage = createFaultyStorage(
    device,
    () => isStarted && writeCount++ === faultIndex,
    () => (deviceAtFault = createDevice(device)),
  );
  const app = await startApp(storage);
  isStarted = true;

  const error = await runDeterministically(() => operation(app)).then(
    () => undefined,
    (reason: unknown) => reason,
  );
  return { device, deviceAtFault, writeCount, error };
}

function listOrphanedDerivedFiles(app: RunningApp<Device>): string[] {
  const photoDirectories = listItems(app).flatMap((item) =>
    item.photos.map((photo) => getDerivedPhotoDirectory(item.id, photo.id)),
  );
  return [...app.fileStore.files.keys()]
    .filter((path) => path.startsWith(DERIVED_DIRECTORY))
    .filter((path) => !photoDirectories.some((directory) => path.startsWith(directory)));
}

/** AsyncStorage resets before the restart, so only the record copies describe the items. */
async function expectRecoverable(
  crashedDevice: Device,
  expectedItemLists: Item[][],
  label: string,
) {
  const device = createDevice(crashedDevice);
  device.keyValueStore.values.clear();
  const items = listItems(await startApp(device));
  expect(expectedItemLists, label).toContainEqual(items);
  expect(await findMissingFiles(device.fileStore, listBackupFiles(items)), label).toEqual([]);
}

/**
 * Injects a fault at each write of `operation` in turn and restarts. The state must be the one from
 * before or from after, with no stray file, and must also survive a reset of AsyncStorage.
 */
export async function expectAtomic(initialDevice: Device, operation: Operation, kind: FaultKind) {
  const cleanRun = await runOperation(initialDevice, operation);
  expect(cleanRun.error).toBeUndefined();
  expect(cleanRun.writeCount).toBeGreaterThan(0);
  const stateBefore = getAppState(await restartApp(initialDevice));
  const stateAfter = getAppState(await restartApp(cleanRun.device));

  for (let faultIndex = 0; faultIndex < cleanRun.writeCount; faultIndex += 1) {
    const label = `${kind} at write ${faultIndex} of ${cleanRun.writeCount}`;
    const run = await runOperation(initialDevice, operation, faultIndex);
    const app = await restartApp(kind === 'crash' ? run.deviceAtFault : run.device);
    const state = getAppState(app);

    if (kind === 'crash') {
      expect(state, label).toEqual(isDeepStrictEqual(state, stateAfter) ? stateAfter : stateBefore);
      await expectRecoverable(run.deviceAtFault, [stateBefore.items, stateAfter.items], label);
    } else if (run.error === undefined || hasErrorCode(run.error, 'restoreUnfinished')) {
      expect(state, label).toEqual(stateAfter);
    } else {
      expect(run.error, label).toMatchObject({ code: 'storageFull' });
      expect(state, label).toEqual(stateBefore);
    }
    expect(run.device.fileStore.openHandleCount, label).toBe(0);
    expect(listOrphanedDerivedFiles(app), label).toEqual([]);

    app.keyValueStore.values.clear();
    expect(getAppState(await restartApp(app)), `${label}, then a reset`).toEqual(state);
  }
  return { stateBefore, stateAfter };
}
