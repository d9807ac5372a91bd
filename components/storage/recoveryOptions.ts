import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { StorageFault } from '@/services/storage';

interface RecoveryOptions {
  icon: IconName;
  tone: Tone;
  /** Null when reopening cannot help. */
  retryLabelKey: 'common.retry' | 'storage.recovery.openReadable' | 'storage.recovery.finishDeleting' | null;
  canRestore: boolean;
  /** When the screen offers "Start empty". It is `always` only where the data is known to be unreadable. */
  deletionPolicy: 'always' | 'afterRetry' | 'never';
}

export const RECOVERY_OPTIONS: Record<StorageFault, RecoveryOptions> = {
  keyUnreadable: {
    icon: 'key',
    tone: 'warning',
    retryLabelKey: 'common.retry',
    canRestore: true,
    deletionPolicy: 'afterRetry',
  },
  keyMissing: {
    icon: 'key',
    tone: 'danger',
    retryLabelKey: null,
    canRestore: true,
    deletionPolicy: 'always',
  },
  corrupt: {
    icon: 'bandage',
    tone: 'danger',
    retryLabelKey: 'common.retry',
    canRestore: true,
    deletionPolicy: 'always',
  },
  corruptAfterOpen: {
    icon: 'bandage',
    tone: 'danger',
    retryLabelKey: 'storage.recovery.openReadable',
    canRestore: true,
    deletionPolicy: 'always',
  },
  diskFull: {
    icon: 'pie-chart',
    tone: 'warning',
    retryLabelKey: 'common.retry',
    canRestore: true,
    deletionPolicy: 'never',
  },
  newerVersion: {
    icon: 'arrow-up-circle',
    tone: 'accent',
    retryLabelKey: null,
    canRestore: false,
    deletionPolicy: 'never',
  },
  encryptionUnavailable: {
    icon: 'shield',
    tone: 'danger',
    retryLabelKey: null,
    canRestore: false,
    deletionPolicy: 'never',
  },
  deletionIncomplete: {
    icon: 'trash',
    tone: 'warning',
    retryLabelKey: 'storage.recovery.finishDeleting',
    canRestore: false,
    deletionPolicy: 'never',
  },
  unknown: {
    icon: 'alert-circle',
    tone: 'warning',
    retryLabelKey: 'common.retry',
    canRestore: true,
    deletionPolicy: 'afterRetry',
  },
};
