export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void;
}
