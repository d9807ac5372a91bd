import { Banner } from '@/components/ui';
import { t } from '@/constants/text';

export function OfflineBanner() {
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('backup.errors.offline.title')}
      message={t('backup.errors.offline.message')}
    />
  );
}
