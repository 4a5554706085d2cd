import type { FilePath, FileStore } from './interfaces';

/** Removes staged or temporary paths. Never rejects: the next start sweeps whatever remains. */
export async function discardPaths(fileStore: FileStore, paths: readonly FilePath[]) {
  await Promise.allSettled(paths.map((path) => fileStore.remove(path)));
}

export async function listEntryNames(fileStore: FileStore, directory: FilePath): Promise<string[]> {
  return (await fileStore.listDirectory(directory)).map((entry) => entry.name);
}

export async function removeEntriesExcept(
  fileStore: FileStore,
  directory: FilePath,
  keptNames: readonly string[],
) {
  for (const name of await listEntryNames(fileStore, directory)) {
    if (!keptNames.includes(name)) {
      await fileStore.remove(`${directory}/${name}`);
    }
  }
}
