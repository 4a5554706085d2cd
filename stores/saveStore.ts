import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { beginCommit, finishCommit } from '../services/records/commitRecord';
import type { RecordLocation, RecordStorage } from '../services/records/layout';

/** A record's key is written on every change; its file copy once the changes pause this long. */
const COPY_DEBOUNCE_MS = 400;

interface UnsavedRecord {
  location: RecordLocation;
  /** Returns undefined once the record has been deleted. */
  getValue(): unknown;
}

interface SaveState {
  /** Why a change in memory is not stored yet; undefined when every change is stored. */
  saveError: unknown;
  /** Stores the latest value of a record in the background. Consecutive changes share a write. */
  scheduleSave<Value>(location: RecordLocation<Value>, getValue: () => Value | undefined): void;
  /** Writes every unsaved record and its file copy. Never rejects: see `saveError`. */
  flush(): Promise<void>;
  /** Runs `task` while no other write runs. `task` must not await another queued write. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export type SaveStore = StoreApi<SaveState>;

/** The single queue that every write to a record goes through. */
export function createSaveStore(storage: RecordStorage): SaveStore {
  const runExclusive = pLimit(1);
  const unsavedRecords = new Map<string, UnsavedRecord>();
  const unfinishedCommits = new Map<string, RecordLocation>();
  let copyTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SaveState>((set) => {
    async function writeUnsavedRecords() {
      let saveError: unknown;
      for (const [key, record] of [...unsavedRecords]) {
        unsavedRecords.delete(key);
        const value = record.getValue();
        if (value === undefined) {
          continue;
        }
        unfinishedCommits.set(key, record.location);
        try {
          await beginCommit(storage, record.location, value);
        } catch (error) {
          saveError = error;
          unsavedRecords.set(key, record);
        }
      }
      set({ saveError });
    }

    function flush() {
      clearTimeout(copyTimer);
      return runExclusive(async () => {
        await writeUnsavedRecords();
        for (const location of unfinishedCommits.values()) {
          await finishCommit(storage, location);
        }
        unfinishedCommits.clear();
      });
    }

    return {
      saveError: undefined,
      flush,
      runExclusive,
      scheduleSave(location, getValue) {
        unsavedRecords.set(location.key, { location, getValue });
        void runExclusive(writeUnsavedRecords);
        clearTimeout(copyTimer);
        copyTimer = setTimeout(flush, COPY_DEBOUNCE_MS);
      },
    };
  });
}
