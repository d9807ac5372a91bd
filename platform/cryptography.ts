export interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

/** Streaming AES-256-GCM. `update` returns as many bytes as it receives. */
export interface Encryptor {
  update(plaintext: Uint8Array): Uint8Array;
  /** Returns the 16-byte authentication tag. */
  finalize(): Uint8Array;
}

/** The output of `update` is unauthenticated until `verifyTag` returns true. */
export interface Decryptor {
  update(ciphertext: Uint8Array): Uint8Array;
  verifyTag(tag: Uint8Array): boolean;
}

export interface Cryptography {
  createUuid(): string;
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** Native on the phone, because a JavaScript loop over megabytes would block Hermes. */
  encodeBase64(bytes: Uint8Array): string;
  /** Returns 32 bytes of PBKDF2-SHA256. */
  deriveKey(passphrase: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  createEncryptor(parameters: CipherParameters): Encryptor;
  createDecryptor(parameters: CipherParameters): Decryptor;
}
