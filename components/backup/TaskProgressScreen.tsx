import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, EmptyState, type IconName, ProgressBar, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { useTheme } from '@/hooks/preferences';
import type { BackupProgress } from '@/services/backup';

const STEP_ICONS: Record<BackupProgress['step'], IconName> = {
  encrypting: 'lock-closed',
  uploading: 'cloud-upload',
  downloading: 'cloud-download',
  verifying: 'key',
  unpacking: 'search',
  replacing: 'phone-portrait',
};

interface TaskProgressScreenProps {
  title: string;
  progress: BackupProgress;
  onCancel(): void;
}

export function TaskProgressScreen({ title, progress: { step, ratio }, onCancel }: TaskProgressScreenProps) {
  const { colors } = useTheme();
  const label = t(`backup.progress.${step}`);
  return (
    <Screen title={title}>
      <EmptyState icon={STEP_ICONS[step]} title={label} message={t('backup.progress.hint')}>
        <View style={styles.bar}>
          <ProgressBar ratio={ratio} label={label} />
        </View>
        <ActivityIndicator aria-hidden color={colors.accent} />
        {/* Not in the footer, where the second press of a double tap would cancel the task. */}
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch' },
});
