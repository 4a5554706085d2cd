import pLimit from 'p-limit';

import { throwIfCancelled, yieldToEventLoop } from '../utils/scheduling';

const limitConcurrency = pLimit(1);

/**
 * Runs one photo's heavy work after all earlier work, which bounds peak memory to one photo.
 * `task` must not await another `enqueueWork` call: that would deadlock.
 */
export function enqueueWork<Result>(
  task: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return limitConcurrency(async () => {
    throwIfCancelled(signal);
    await yieldToEventLoop();
    throwIfCancelled(signal);
    return task();
  });
}
