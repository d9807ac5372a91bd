import { ActivityIndicator } from 'react-native';

import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { useTheme } from '@/hooks/preferences';

export function DeletionProgressScreen() {
  const { colors } = useTheme();
  return (
    <Screen kind="standalone" title={t('common.appName')}>
      <EmptyState
        icon="trash"
        title={t('storage.deleteAll.progressTitle')}
        message={t('storage.deleteAll.progressMessage')}
      >
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      </EmptyState>
    </Screen>
  );
}
