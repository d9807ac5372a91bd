import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function BibleScreen() {
  const title = t('settings.modules.bible.title');
  return (
    <Screen kind="tab" title={title}>
      <EmptyState icon={MODULE_ICONS.bible} title={title} message={t('settings.modules.bible.hint')} />
    </Screen>
  );
}
