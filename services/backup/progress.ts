import { BackupError } from '@/domain/backup';
import type { Platform } from '@/platform';

const MAX_BLOCKING_MS = 50;

export type BackupStep = 'encrypting' | 'uploading' | 'downloading' | 'verifying' | 'unpacking' | 'replacing';

export interface BackupProgress {
  step: BackupStep;
  /** The completed part of `step`, from 0 to 1. */
  ratio: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?(progress: BackupProgress): void;
}

/** A cancellation point: it rejects once the task's `signal` has aborted. */
export type ReportProgress = (ratio: number) => Promise<void>;

/** On a phone, ciphers and file I/O are synchronous, so the reporter also yields to the event loop. */
export function createProgressReporter(
  { clock }: Platform,
  step: BackupStep,
  { signal, onProgress }: TaskOptions,
): ReportProgress {
  let lastYieldMs = clock.getMonotonicMs();
  return async (ratio) => {
    onProgress?.({ step, ratio });
    if (clock.getMonotonicMs() - lastYieldMs >= MAX_BLOCKING_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = clock.getMonotonicMs();
    }
    if (signal?.aborted) throw new BackupError('cancelled', `The signal aborted during step ${step}`);
  };
}
