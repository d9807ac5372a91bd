import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function TerritoriesScreen() {
  const title = t('settings.modules.territories.title');
  return (
    <Screen kind="tab" title={title}>
      <EmptyState
        icon={MODULE_ICONS.territories}
        title={title}
        message={t('settings.modules.territories.hint')}
      />
    </Screen>
  );
}
