import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function WitnessingScreen() {
  const title = t('settings.modules.witnessing.title');
  return (
    <Screen kind="tab" title={title}>
      <EmptyState
        icon={MODULE_ICONS.witnessing}
        title={title}
        message={t('settings.modules.witnessing.hint')}
      />
    </Screen>
  );
}
