import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { StorageFault } from '@/services/storage';

interface RecoveryOptions {
  icon: IconName;
  tone: Tone;
  /** Null when reopening cannot help. */
  retryLabelKey: 'common.retry' | 'storage.recovery.openReadable' | 'storage.recovery.finishDeleting' | null;
  /** When the screen offers to replace the data. Where it is probably intact, a retry must fail first. */
  replacement: 'always' | 'afterRetry' | 'never';
}

export const RECOVERY_OPTIONS: Record<StorageFault, RecoveryOptions> = {
  keyUnreadable: { icon: 'key', tone: 'warning', retryLabelKey: 'common.retry', replacement: 'afterRetry' },
  keyMissing: { icon: 'key', tone: 'danger', retryLabelKey: null, replacement: 'always' },
  corrupt: { icon: 'bandage', tone: 'danger', retryLabelKey: 'common.retry', replacement: 'always' },
  corruptAfterOpen: {
    icon: 'bandage',
    tone: 'danger',
    retryLabelKey: 'storage.recovery.openReadable',
    replacement: 'always',
  },
  diskFull: { icon: 'pie-chart', tone: 'warning', retryLabelKey: 'common.retry', replacement: 'never' },
  newerVersion: { icon: 'arrow-up-circle', tone: 'accent', retryLabelKey: null, replacement: 'never' },
  encryptionUnavailable: { icon: 'shield', tone: 'danger', retryLabelKey: null, replacement: 'never' },
  deletionIncomplete: {
    icon: 'trash',
    tone: 'warning',
    retryLabelKey: 'storage.recovery.finishDeleting',
    replacement: 'never',
  },
  unknown: {
    icon: 'alert-circle',
    tone: 'warning',
    retryLabelKey: 'common.retry',
    replacement: 'afterRetry',
  },
};
