import { ctr, gcm } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import type { CipherParameters, Cryptography } from '@/platform/cryptography';

const BLOCK_SIZE = 16;

/**
 * Neither WebCrypto nor @noble streams GCM. This applies GCM's CTR keystream chunk by chunk, and
 * buffers the plaintext to compute the tag at the end.
 */
function createGcmStream({ key, nonce, associatedData }: CipherParameters, direction: 'encrypt' | 'decrypt') {
  const plaintextChunks: Uint8Array[] = [];
  let offset = 0;
  return {
    update(input: Uint8Array): Uint8Array {
      const counter = concatBytes(nonce, new Uint8Array(4));
      // With a 12-byte nonce, GCM's data blocks start at counter 2.
      new DataView(counter.buffer).setUint32(12, 2 + Math.floor(offset / BLOCK_SIZE));
      const padding = new Uint8Array(offset % BLOCK_SIZE);
      const output = ctr(key, counter).encrypt(concatBytes(padding, input)).subarray(padding.length);
      plaintextChunks.push((direction === 'encrypt' ? input : output).slice());
      offset += input.length;
      return output;
    },
    finalize: () =>
      gcm(key, nonce, associatedData)
        .encrypt(concatBytes(...plaintextChunks))
        .slice(-BLOCK_SIZE),
  };
}

export const cryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  encodeBase64: (bytes) => bytes.toBase64(),
  async deriveKey(passphrase, salt, iterations) {
    const baseKey = await crypto.subtle.importKey('raw', passphrase.slice(), 'PBKDF2', false, ['deriveBits']);
    return new Uint8Array(
      await crypto.subtle.deriveBits(
        { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations },
        baseKey,
        256,
      ),
    );
  },
  createEncryptor: (parameters) => createGcmStream(parameters, 'encrypt'),
  createDecryptor(parameters) {
    const { update, finalize } = createGcmStream(parameters, 'decrypt');
    return { update, verifyTag: (tag) => equalBytes(tag, finalize()) };
  },
};
