import { t } from '@/constants/text';
import { ValidationError } from '@/domain/validation';
import type { Platform } from '@/platform';
import { type Account, AccountError, type AccountErrorCode, type CloudBackup } from '@/platform/backup';

const FIELD_NAMES_BY_CODE: Partial<Record<AccountErrorCode, string>> = {
  invalidEmail: 'email',
  emailInUse: 'email',
  weakPassword: 'password',
};

export function getCloudBackup({ backup }: Platform): CloudBackup {
  if (!backup) throw new Error('platform.backup is null: the build has no Firebase settings');
  return backup;
}

/** Runs `request`, and converts a refusal into the `ValidationError` that a form shows. */
export async function sendAccountRequest(
  platform: Platform,
  request: (account: Account) => Promise<unknown>,
): Promise<void> {
  try {
    await request(getCloudBackup(platform).account);
  } catch (error) {
    if (!(error instanceof AccountError)) throw error;
    const fieldName = FIELD_NAMES_BY_CODE[error.code] ?? 'account';
    throw new ValidationError(fieldName, t(`backup.accountErrors.${error.code}`));
  }
}
