import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function GoalsScreen() {
  const title = t('settings.modules.goals.title');
  return (
    <Screen kind="tab" title={title}>
      <EmptyState icon={MODULE_ICONS.goals} title={title} message={t('settings.modules.goals.hint')} />
    </Screen>
  );
}
