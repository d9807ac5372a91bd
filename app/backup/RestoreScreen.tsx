import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { ErrorBanner } from '@/components/backup/ErrorBanner';
import { OfflineBanner } from '@/components/backup/OfflineBanner';
import { RestorePreviewScreen } from '@/components/backup/RestorePreviewScreen';
import { SecretFields } from '@/components/backup/SecretFields';
import { TaskProgressScreen } from '@/components/backup/TaskProgressScreen';
import { useRestore } from '@/components/backup/useRestore';
import { Button, EmptyState, ListCard, ListRow, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { formatBackupTime, passphraseInputSchema } from '@/domain/backup';
import { useIsOnline } from '@/hooks/backup';
import { useToday } from '@/hooks/core';

export function RestoreScreen({ route: { params } }: RouteProps<'Restore'>) {
  const today = useToday();
  const { task, source, pickFile, startRestore } = useRestore(params?.fileHandle);
  const needsConnection = !useIsOnline() && !source;
  const form = useForm({ defaultValues: { passphrase: '' }, resolver: zodResolver(passphraseInputSchema) });
  const submitForm = () => form.handleSubmit(({ passphrase }) => startRestore(passphrase))();

  const title = t('backup.restore.title');
  if (task.pause)
    return (
      <RestorePreviewScreen
        preview={task.pause.question}
        onConfirm={task.pause.resume}
        onCancel={task.cancel}
      />
    );
  if (task.progress)
    return <TaskProgressScreen title={title} progress={task.progress} onCancel={task.cancel} />;
  if (!params && !source)
    return (
      <Screen
        title={title}
        footer={<Button icon="folder-open" label={t('backup.restore.chooseFile')} onPress={pickFile} />}
      >
        <ErrorBanner error={task.error} />
        <EmptyState
          icon="document-lock"
          title={t('backup.restore.findFile')}
          message={t('backup.restore.findFileHint')}
        />
      </Screen>
    );
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="lock-open"
          label={t('backup.restore.open')}
          isDisabled={needsConnection}
          onPress={submitForm}
        />
      }
    >
      {needsConnection ? <OfflineBanner /> : <ErrorBanner error={task.error} />}
      <ListCard>
        {params ? (
          <ListRow
            icon="cloud"
            title={formatBackupTime(params.createdAt, today)}
            subtitle={t('backup.restore.fromAccount')}
          />
        ) : (
          <ListRow
            icon="document-lock"
            title={source?.fileName ?? ''}
            subtitle={t('backup.restore.changeFile')}
            onPress={pickFile}
          />
        )}
      </ListCard>
      <SecretFields
        control={form.control}
        revealLabel={t('backup.showPassphrase')}
        fields={[
          {
            name: 'passphrase',
            label: t('backup.passphrase'),
            hint: t('backup.restore.passphraseHint'),
            onSubmitEditing: submitForm,
          },
        ]}
      />
    </Screen>
  );
}
