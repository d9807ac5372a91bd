import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { AccountForm, EmailField, PasswordField } from '@/components/backup/AccountForm';
import { useEditorForm } from '@/components/form';
import { AppText, Banner, Button, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import {
  accountDeletionInputSchema,
  newAccountInputSchema,
  passwordResetInputSchema,
  signInInputSchema,
} from '@/domain/backup';
import { useAccountRequest, useDeleteAccount } from '@/hooks/backup';

export function SignInScreen() {
  const navigation = useNavigation();
  const sendRequest = useAccountRequest();
  const editor = useEditorForm({
    schema: signInInputSchema,
    defaultValues: { email: '', password: '' },
    save: ({ email, password }) => sendRequest((account) => account.signIn(email.trim(), password)),
  });
  return (
    <AccountForm title={t('backup.account.signIn')} editor={editor}>
      <EmailField control={editor.control} />
      <PasswordField control={editor.control} onSubmit={editor.submit} />
      <Button
        variant="plain"
        label={t('backup.account.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: editor.getValues('email') })}
      />
    </AccountForm>
  );
}

export function CreateAccountScreen() {
  const sendRequest = useAccountRequest();
  const editor = useEditorForm({
    schema: newAccountInputSchema,
    defaultValues: { email: '', password: '' },
    save: ({ email, password }) => sendRequest((account) => account.createAccount(email.trim(), password)),
  });
  return (
    <AccountForm title={t('backup.account.create')} editor={editor}>
      <AppText color="secondaryText">{t('backup.account.createHint')}</AppText>
      <EmailField control={editor.control} />
      <PasswordField isNew control={editor.control} onSubmit={editor.submit} />
    </AccountForm>
  );
}

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>) {
  const sendRequest = useAccountRequest();
  const showToast = useShowToast();
  const editor = useEditorForm({
    schema: passwordResetInputSchema,
    defaultValues: route.params,
    async save({ email }) {
      await sendRequest((account) => account.sendPasswordReset(email.trim()));
      showToast({ message: t('backup.account.resetSent') });
    },
  });
  return (
    <AccountForm
      title={t('backup.account.resetTitle')}
      submitLabel={t('backup.account.resetSubmit')}
      editor={editor}
    >
      <AppText color="secondaryText">{t('backup.account.resetHint')}</AppText>
      <EmailField control={editor.control} />
    </AccountForm>
  );
}

export function DeleteAccountScreen() {
  const deleteAccount = useDeleteAccount();
  const showToast = useShowToast();
  const editor = useEditorForm({
    schema: accountDeletionInputSchema,
    defaultValues: { password: '' },
    async save({ password }) {
      await deleteAccount(password);
      showToast({ message: t('backup.account.deleted') });
    },
  });
  return (
    <AccountForm
      isDestructive
      title={t('backup.account.delete')}
      submitLabel={t('backup.account.deleteSubmit')}
      editor={editor}
    >
      <Banner
        tone="warning"
        title={t('backup.account.deleteWarningTitle')}
        message={t('backup.account.deleteWarning')}
      />
      <PasswordField control={editor.control} />
    </AccountForm>
  );
}
