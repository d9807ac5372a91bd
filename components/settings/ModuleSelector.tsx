import { AppText, Choices, ListCard, SwitchRow } from '@/components/ui';
import { t } from '@/constants/text';
import { MODES, MODULES_BY_MODE, type ModuleSelection } from '@/domain/settings';
import { setMembership } from '@/utils/collections';

import { MODULE_ICONS } from './moduleIcons';

export function ModuleSelector({
  value: { mode, modules },
  onChange,
}: {
  value: ModuleSelection;
  onChange(selection: ModuleSelection): unknown;
}) {
  return (
    <>
      <Choices
        label={t('settings.mode')}
        options={MODES.map((value) => ({ value, label: t(`settings.modes.${value}`) }))}
        value={mode}
        onChange={(nextMode) =>
          nextMode !== mode && onChange({ mode: nextMode, modules: MODULES_BY_MODE[nextMode] })
        }
      />
      <AppText variant="caption" color="secondaryText">
        {t(`settings.modeHints.${mode}`)}
      </AppText>
      <ListCard>
        {MODULES_BY_MODE[mode].map((moduleName) => (
          <SwitchRow
            key={moduleName}
            icon={MODULE_ICONS[moduleName]}
            title={t(`settings.modules.${moduleName}.title`)}
            subtitle={t(`settings.modules.${moduleName}.hint`)}
            value={modules.includes(moduleName)}
            onChange={(isEnabled) =>
              onChange({ mode, modules: setMembership(modules, moduleName, isEnabled) })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
