import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function CongregationScreen() {
  const title = t('settings.modules.congregation.title');
  return (
    <Screen kind="tab" title={title}>
      <EmptyState
        icon={MODULE_ICONS.congregation}
        title={title}
        message={t('settings.modules.congregation.hint')}
      />
    </Screen>
  );
}
