import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, useActionRunner, useConfirm, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { useExportRecords } from '@/hooks/privacy';
import { useTheme } from '@/hooks/preferences';

export function ExportRow() {
  const { colors } = useTheme();
  const [isExporting, setIsExporting] = useState(false);
  const exportRecords = useExportRecords();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const runAction = useActionRunner();

  async function requestExport() {
    const isConfirmed = await confirm({
      title: t('privacy.export.confirmTitle'),
      message: t('privacy.export.confirmMessage'),
      confirmLabel: t('privacy.export.confirm'),
    });
    if (!isConfirmed) return;
    setIsExporting(true);
    const isExported = await exportRecords().finally(() => setIsExporting(false));
    if (!isExported) showToast({ message: t('privacy.export.notConfirmed') });
  }

  return (
    <ListRow
      icon="grid"
      title={t('privacy.export.title')}
      subtitle={t(isExporting ? 'privacy.export.progress' : 'privacy.export.hint')}
      trailing={isExporting && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
      onPress={() => runAction(requestExport)}
    />
  );
}
