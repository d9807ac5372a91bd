import { z } from 'zod';

import { MAX_LINE_LENGTH } from '@/constants/limits';
import { t } from '@/constants/text';

export const MIN_SECRET_LENGTH = 8;

// Secrets are never trimmed: a space is part of the secret.
const secretSchema = z.string().min(1, t('common.validation.required'));

const newSecretSchema = z
  .string()
  .max(MAX_LINE_LENGTH, t('common.validation.tooLong', { max: MAX_LINE_LENGTH }))
  .refine(
    (text) => [...text].length >= MIN_SECRET_LENGTH,
    t('backup.validation.tooShort', { min: MIN_SECRET_LENGTH }),
  );

const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('backup.accountErrors.invalidEmail') }));

/**
 * Reverses iOS Smart Punctuation, which applies only while a field is revealed and which React Native cannot
 * turn off. Otherwise the same keystrokes would derive different keys.
 */
export function revertSmartPunctuation(text: string): string {
  return text
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]|«\u00a0?|\u00a0?»/g, '"')
    .replaceAll('—', '--');
}

export const passphraseInputSchema = z.object({ passphrase: secretSchema });

export const newPassphraseInputSchema = z
  .object({
    passphrase: newSecretSchema.overwrite(revertSmartPunctuation),
    confirmation: z.string().overwrite(revertSmartPunctuation),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    error: t('backup.validation.mismatch'),
  });
export type NewPassphraseInput = z.input<typeof newPassphraseInputSchema>;

export const signInInputSchema = z.object({ email: emailSchema, password: secretSchema });
export const newAccountInputSchema = z.object({ email: emailSchema, password: newSecretSchema });
export const passwordResetInputSchema = signInInputSchema.pick({ email: true });
export const accountDeletionInputSchema = signInInputSchema.pick({ password: true });
