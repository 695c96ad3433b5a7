import { useCallback, useEffect, useRef, useState } from 'react';

export interface TaskControls {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface CancelableTask {
  isRunning: boolean;
  /** Undefined until the task reports progress. */
  progress: number | undefined;
  /** Does nothing while a task is running. `onError` is not called for a canceled task. */
  runTask(task: (controls: TaskControls) => Promise<void>, onError: (error: unknown) => void): Promise<void>;
  cancelTask(): void;
}

/** Runs one long task at a time, and cancels it when the component unmounts. */
export function useCancelableTask(): CancelableTask {
  const controllerRef = useRef<AbortController>(undefined);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<number>();

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback<CancelableTask['runTask']>(async (task, onError) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(undefined);
    setIsRunning(true);
    try {
      await task({ signal: controller.signal, onProgress: setProgress });
    } catch (error) {
      if (!controller.signal.aborted) onError(error);
    } finally {
      controllerRef.current = undefined;
      setIsRunning(false);
    }
  }, []);

  return { isRunning, progress, runTask, cancelTask };
}
