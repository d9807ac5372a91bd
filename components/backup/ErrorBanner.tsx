import { Banner } from '@/components/ui';
import { t } from '@/constants/text';
import { describeBackupError } from '@/services/backup';

/** Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?(): unknown }) {
  if (error === null) return null;
  return (
    <Banner
      tone="danger"
      {...describeBackupError(error)}
      actions={onRetry && [{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
