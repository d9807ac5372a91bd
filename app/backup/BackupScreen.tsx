import { Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function BackupScreen() {
  return <Screen title={t('backup.title')} />;
}
