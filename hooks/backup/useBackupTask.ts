import { useEffect, useRef, useState } from 'react';

import { BackupError } from '@/domain/backup';
import type { BackupProgress, TaskOptions } from '@/services/backup';

interface TaskControls<Question> extends Required<TaskOptions> {
  /** Publishes `question`. Resolves when the screen calls `resume`, and rejects when the task is cancelled. */
  waitForUser(question: Question): Promise<void>;
}

/** Runs one backup or restore at a time, and cancels it when the screen closes. */
export function useBackupTask<Question>(onCancelled: () => void) {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [pause, setPause] = useState<{ question: Question; resume(): void } | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Renders at most once per percent. */
  function handleProgress({ step, ratio: exactRatio }: BackupProgress) {
    const ratio = Math.floor(exactRatio * 100) / 100;
    setProgress((previous) =>
      previous?.step === step && previous.ratio === ratio ? previous : { step, ratio },
    );
  }

  async function run(task: (controls: TaskControls<Question>) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    const waitForUser = (question: Question) =>
      new Promise<void>((resolve, reject) => {
        const handleAbort = () => reject(new BackupError('cancelled', 'The signal aborted in waitForUser'));
        if (signal.aborted) return handleAbort();
        signal.addEventListener('abort', handleAbort);
        setPause({ question, resume: () => resolve() });
      }).finally(() => setPause(null));

    setError(null);
    try {
      await task({ signal, onProgress: handleProgress, waitForUser });
    } catch (taskError) {
      if (signal.aborted) onCancelled();
      else setError(taskError);
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, pause, error, run, cancel: () => controllerRef.current?.abort() };
}
