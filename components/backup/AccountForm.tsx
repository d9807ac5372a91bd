import type { PropsWithChildren } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { type EditorState, TextField } from '@/components/form';
import { Banner, Button, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { MIN_SECRET_LENGTH } from '@/domain/backup';
import { useIsOnline } from '@/hooks/backup';

import { OfflineBanner } from './OfflineBanner';
import { SecretFields } from './SecretFields';

interface AccountFormProps {
  title: string;
  editor: EditorState;
  submitLabel?: string;
  isDestructive?: boolean;
}

export function AccountForm({
  title,
  editor,
  submitLabel = title,
  isDestructive,
  children,
}: PropsWithChildren<AccountFormProps>) {
  const isOnline = useIsOnline();
  return (
    <Screen
      title={title}
      footer={
        <>
          {editor.errorMessage ? <Banner tone="danger" message={editor.errorMessage} /> : null}
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={editor.isSaving}
            isDisabled={!isOnline}
            onPress={editor.submit}
          />
        </>
      }
    >
      {!isOnline && <OfflineBanner />}
      {children}
    </Screen>
  );
}

export function EmailField<Values extends FieldValues & { email: string }>({
  control,
}: {
  control: Control<Values>;
}) {
  return (
    <TextField
      control={control}
      name={'email' as Path<Values>}
      label={t('backup.account.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      importantForAutofill="yes"
    />
  );
}

export function PasswordField<Values extends FieldValues & { password: string }>({
  control,
  isNew,
  onSubmit,
}: {
  control: Control<Values>;
  isNew?: boolean;
  onSubmit?(): void;
}) {
  return (
    <SecretFields
      control={control}
      revealLabel={t('backup.account.showPassword')}
      fields={[
        {
          name: 'password' as Path<Values>,
          label: t('backup.account.password'),
          hint: isNew ? t('backup.account.passwordHint', { min: MIN_SECRET_LENGTH }) : undefined,
          autoComplete: isNew ? 'new-password' : 'current-password',
          importantForAutofill: 'yes',
          onSubmitEditing: onSubmit,
        },
      ]}
    />
  );
}
