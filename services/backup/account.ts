import { t } from '@/constants/text';
import { ValidationError } from '@/domain/validation';
import type { Platform } from '@/platform';
import {
  type Account,
  AccountError,
  type AccountErrorCode,
  type CloudBackup,
  type RequestOptions,
} from '@/platform/backup';

import type { Installation } from './installation';
import { recordRemainingBackups } from './status';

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

export async function deleteBackup(
  { platform, context }: Installation,
  fileHandle: string,
  options?: RequestOptions,
): Promise<void> {
  const { store } = getCloudBackup(platform);
  // Listing first means that no failed request can separate the deletion from the status update.
  const remainingRecords = (await store.list(options)).filter((record) => record.fileHandle !== fileHandle);
  await store.delete(fileHandle, options);
  if (context) await recordRemainingBackups(context, remainingRecords);
}

export async function deleteAccount({ platform, context }: Installation, password: string): Promise<void> {
  await sendAccountRequest(platform, (account) => account.deleteAccount(password));
  if (context) await recordRemainingBackups(context, []);
}
