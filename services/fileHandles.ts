import type { FileReadHandle, FileWriteHandle } from './interfaces';

/** Runs `task` with an open handle, and closes the handle whether `task` succeeds or not. */
export async function withHandle<Handle extends FileReadHandle | FileWriteHandle, Result>(
  pendingHandle: Promise<Handle>,
  task: (handle: Handle) => Promise<Result>,
): Promise<Result> {
  const handle = await pendingHandle;
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}
