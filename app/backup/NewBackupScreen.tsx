import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { ErrorBanner } from '@/components/backup/ErrorBanner';
import { OfflineBanner } from '@/components/backup/OfflineBanner';
import { SecretFields } from '@/components/backup/SecretFields';
import { TaskProgressScreen } from '@/components/backup/TaskProgressScreen';
import { UploadFailureScreen } from '@/components/backup/UploadFailureScreen';
import { AppText, Banner, Button, Screen, SectionTitle, useConfirm, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { MIN_SECRET_LENGTH, type NewPassphraseInput, newPassphraseInputSchema } from '@/domain/backup';
import { useBackupTask, useIsOnline, useRefreshCloud } from '@/hooks/backup';
import { useServiceContext } from '@/hooks/core';
import { backUpToAccount, backUpToFile, type UploadFailure } from '@/services/backup';

export function NewBackupScreen({ route }: RouteProps<'NewBackup'>) {
  const { destination } = route.params;
  const context = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const refreshCloud = useRefreshCloud();
  const needsConnection = !useIsOnline() && destination === 'account';
  const task = useBackupTask<UploadFailure>(() => showToast({ message: t('backup.create.cancelled') }));
  const form = useForm<NewPassphraseInput>({
    defaultValues: { passphrase: '', confirmation: '' },
    resolver: zodResolver(newPassphraseInputSchema),
  });

  const confirmSaved = () =>
    confirm({
      title: t('backup.create.savedTitle'),
      message: t('backup.create.savedMessage'),
      confirmLabel: t('backup.create.savedYes'),
      cancelLabel: t('backup.create.savedNo'),
    });

  const startBackup = (input: NewPassphraseInput) =>
    task.run(async (controls) => {
      if (destination === 'account')
        await backUpToAccount(context, input, controls).finally(() => void refreshCloud());
      else if (!(await backUpToFile(context, input, { ...controls, confirmSaved }))) return;
      context.platform.haptics.playFeedback('success');
      showToast({ message: t('backup.create.done') });
      form.reset();
      if (navigation.isFocused()) navigation.goBack();
    });
  const submitForm = () => form.handleSubmit(startBackup)();

  const title = t('backup.create.title');
  if (task.pause)
    return (
      <UploadFailureScreen
        failure={task.pause.question}
        onContinue={task.pause.resume}
        onCancel={task.cancel}
      />
    );
  if (task.progress)
    return <TaskProgressScreen title={title} progress={task.progress} onCancel={task.cancel} />;
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={task.error} />
          <Button
            icon="lock-closed"
            label={t(`backup.create.start.${destination}`)}
            isDisabled={needsConnection}
            onPress={submitForm}
          />
        </>
      }
    >
      {needsConnection && <OfflineBanner />}
      <SectionTitle title={t('backup.create.heading')} />
      <AppText color="secondaryText">{t('backup.create.explanation')}</AppText>
      <Banner
        tone="warning"
        icon="key"
        title={t('backup.create.warningTitle')}
        message={t('backup.create.warning')}
      />
      <SecretFields
        control={form.control}
        revealLabel={t('backup.showPassphrase')}
        fields={[
          {
            name: 'passphrase',
            label: t('backup.passphrase'),
            hint: t('backup.create.passphraseHint', { min: MIN_SECRET_LENGTH }),
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => form.setFocus('confirmation'),
          },
          { name: 'confirmation', label: t('backup.create.confirmation'), onSubmitEditing: submitForm },
        ]}
      />
    </Screen>
  );
}
