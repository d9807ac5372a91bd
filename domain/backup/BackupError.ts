export type BackupErrorCode =
  | 'notBackup'
  | 'newerVersion'
  /** The tag does not match: the passphrase is wrong, or the bytes have changed. */
  | 'cannotDecrypt'
  /** The header is out of range, or the decrypted content is invalid. */
  | 'invalidContent'
  | 'tooLargeToRestore'
  | 'tooLargeToBackUp'
  | 'insufficientSpace'
  | 'identityNotConfirmed'
  | 'cancelled';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function assertValidContent(isValid: unknown, message: string): asserts isValid {
  if (!isValid) throw new BackupError('invalidContent', message);
}
