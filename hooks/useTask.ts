import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '../services/TaskOptions';
import { useBlockingActivity } from './useBlockingActivity';
import { useFeedback } from './useFeedback';
import { useScreenAwake } from './useScreenAwake';

/** The props of the `BusyOverlay` that shows a running task. */
export interface ActiveTask {
  title: string;
  progress: number;
  onCancel?: () => void;
}

export type RunTask = (
  title: string,
  task: (options: TaskOptions) => Promise<void>,
) => Promise<void>;

/** Runs one cancellable task at a time and shows its failure. Unmounting cancels it. */
export function useTask(errorTitle: string) {
  const { showError } = useFeedback();
  const [activeTask, setActiveTask] = useState<ActiveTask | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useBlockingActivity(activeTask !== null);
  useScreenAwake(activeTask !== null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: RunTask = async (title, task) => {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    const onCancel = () => controller.abort();
    const onProgress = (progress: number) =>
      setActiveTask({ title, progress, onCancel: progress < 1 ? onCancel : undefined });
    onProgress(0);
    try {
      await task({ signal: controller.signal, onProgress });
    } catch (error) {
      if (!controller.signal.aborted) {
        showError(error, errorTitle);
      }
    } finally {
      controllerRef.current = null;
      setActiveTask(null);
    }
  };

  return { activeTask, runTask };
}
