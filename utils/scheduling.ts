import { AppError } from '../types/errors';

/** Waits for a macrotask so that rendering and input run; `setImmediate` is a microtask in RN. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}
