import type { Cryptography } from './cryptography';

interface GcmCipher<Bytes> {
  setAAD(associatedData: Bytes): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): unknown;
}

/** The subset of Node's `crypto` API that Sheaf uses. react-native-quick-crypto implements it too. */
interface CryptoModule<Bytes> {
  pbkdf2(
    passphrase: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyLength: number,
    digest: string,
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmCipher<Bytes> & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmCipher<Bytes> & { setAuthTag(tag: Bytes): unknown };
}

/** expo-file-system rejects `Buffer` instances on iOS. */
function toPlainBytes(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

export function createCipherAdapter<Bytes>(
  crypto: CryptoModule<Bytes>,
  toBuffer: (bytes: Uint8Array) => Bytes,
): Pick<Cryptography, 'deriveKey' | 'createEncryptor' | 'createDecryptor'> {
  return {
    deriveKey: (passphrase, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        crypto.pbkdf2(passphrase, salt, iterationCount, 32, 'sha256', (error, key) =>
          key ? resolve(toPlainBytes(key)) : reject(error),
        );
      }),
    createEncryptor({ key, nonce, associatedData }) {
      const cipher = crypto.createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(toBuffer(associatedData));
      return {
        update: (plaintext) => toPlainBytes(cipher.update(plaintext)),
        finalize() {
          cipher.final();
          return toPlainBytes(cipher.getAuthTag());
        },
      };
    },
    createDecryptor({ key, nonce, associatedData }) {
      const decipher = crypto.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(toBuffer(associatedData));
      return {
        update: (ciphertext) => toPlainBytes(decipher.update(ciphertext)),
        verifyTag(tag) {
          // OpenSSL also accepts a truncated tag.
          if (tag.length !== 16) return false;
          try {
            decipher.setAuthTag(toBuffer(tag));
            decipher.final();
            return true;
          } catch {
            return false;
          }
        },
      };
    },
  };
}
