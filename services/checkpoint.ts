import { throwIfCancelled, yieldToEventLoop } from '../utils/scheduling';
import type { TaskOptions } from './TaskOptions';

/** A React Native timer can take a frame to fire, so yielding at every step would be slow. */
const YIELD_INTERVAL_MS = 80;

/**
 * Returns a function for a long loop to await before each step, with the step's share of
 * `totalBytes`. It reports progress, lets the UI run, and rejects once `signal` is aborted.
 */
export function createCheckpoint({ signal, onProgress }: TaskOptions, totalBytes = 0) {
  let processedBytes = 0;
  let lastYieldMs = -Infinity;

  return async function passCheckpoint(byteCount = 0): Promise<void> {
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(Math.min(1, processedBytes / Math.max(1, totalBytes)));
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
    processedBytes += byteCount;
    throwIfCancelled(signal);
  };
}
