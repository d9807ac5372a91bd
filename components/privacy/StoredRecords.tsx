import { MODULE_ICONS } from '@/components/settings/moduleIcons';
import { AppText, Column, ListCard, ListRow, Row } from '@/components/ui';
import { t } from '@/constants/text';
import type { RecordCount } from '@/db/privacy';
import { formatNumber } from '@/domain/dates';
import { MODULE_NAMES, type ModuleName } from '@/domain/settings';
import { useSettings } from '@/hooks/settings';

function CountLine({ kind, recordCount }: RecordCount) {
  const label = t(`privacy.records.${kind}`);
  const value = formatNumber(recordCount);
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="caption" color="secondaryText" isFlexible>
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}

function ModuleRow({ moduleName, recordCounts }: { moduleName: ModuleName; recordCounts: RecordCount[] }) {
  const isDisabled = useSettings().data?.modules.includes(moduleName) === false;
  const rowProps = { icon: MODULE_ICONS[moduleName], title: t(`settings.modules.${moduleName}.title`) };
  if (recordCounts.length === 0) return <ListRow {...rowProps} subtitle={t('privacy.stored.empty')} />;
  return (
    <ListRow {...rowProps} subtitle={isDisabled ? t('privacy.stored.moduleOff') : undefined}>
      <Column gap="xs">
        {recordCounts.map((count) => (
          <CountLine key={count.kind} {...count} />
        ))}
      </Column>
    </ListRow>
  );
}

/** Lists every module, because one that is turned off keeps its records. */
export function StoredRecords({ recordCounts }: { recordCounts: RecordCount[] }) {
  return (
    <ListCard>
      {MODULE_NAMES.map((moduleName) => (
        <ModuleRow
          key={moduleName}
          moduleName={moduleName}
          recordCounts={recordCounts.filter(
            (count) => count.moduleName === moduleName && count.recordCount > 0,
          )}
        />
      ))}
    </ListCard>
  );
}
