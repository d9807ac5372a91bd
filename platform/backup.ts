import type { ByteSource } from './files';

/** The server enforces the same limit. */
export const MAX_ARCHIVE_BYTES = 500_000_000;

export interface BackupRecord {
  /** Opaque, and valid only for the account that stored the archive. */
  fileHandle: string;
  /** An ISO 8601 instant from the server's clock. */
  createdAt: string;
  sizeBytes: number;
  schemaVersion: number;
}

export interface RequestOptions {
  signal?: AbortSignal;
}

export interface TransferOptions extends RequestOptions {
  /** Called before the first part and after each part. */
  onProgress?(transferredBytes: number, totalBytes: number): void;
}

export type BackupStoreErrorCode =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  | 'unauthorised'
  | 'quotaExceeded'
  | 'notFound'
  /** The bytes lack an archive header, or exceed `MAX_ARCHIVE_BYTES`. */
  | 'invalidArchive'
  | 'server';

export class BackupStoreError extends Error {
  name = 'BackupStoreError';

  constructor(
    readonly code: BackupStoreErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The signed-in account's encrypted archives. A failed request rejects with a `BackupStoreError`. */
export interface BackupStore {
  /** Returns the complete archives, newest first. */
  list(options?: RequestOptions): Promise<BackupRecord[]>;
  /** Never replaces an archive. Repeating a call with the same `name` and `bytes` resumes that upload. */
  put(name: string, bytes: ByteSource, options?: TransferOptions): Promise<BackupRecord>;
  /** Yields the archive in order, in chunks of at most 8 MiB. */
  get(fileHandle: string, options?: TransferOptions): AsyncIterable<Uint8Array>;
  delete(fileHandle: string, options?: RequestOptions): Promise<void>;
}

export interface AccountUser {
  email: string;
}

export type AccountErrorCode =
  | 'offline'
  /** An unknown address and a wrong password are deliberately indistinguishable. */
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'accountDisabled'
  /** There is no session, or the server has revoked it. */
  | 'signedOut'
  | 'server';

export class AccountError extends Error {
  name = 'AccountError';

  constructor(
    readonly code: AccountErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Account request failed with code ${code}`, options);
  }
}

/**
 * A failed request rejects with an `AccountError`. Every method but `eraseSession` may use the network, so
 * only the Backup screens may call them. No request is made between calls.
 */
export interface Account {
  /** Returns the stored session's user, also when offline. */
  getCurrentUser(): Promise<AccountUser | null>;
  signIn(email: string, password: string): Promise<AccountUser>;
  /** Also signs in. */
  createAccount(email: string, password: string): Promise<AccountUser>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Re-authenticates with `password`, then deletes the account. The server then deletes its archives. */
  deleteAccount(password: string): Promise<void>;
  /** Signs out and removes the stored tokens, without loading Firebase or using the network. */
  eraseSession(): Promise<void>;
}

export interface CloudBackup {
  account: Account;
  store: BackupStore;
}
