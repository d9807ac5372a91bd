import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { fromByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';

import { createCipherAdapter } from '@/platform/cipherAdapter';
import type { Cryptography } from '@/platform/cryptography';

export const cryptography: Cryptography = {
  createUuid: randomUUID,
  getRandomBytes: getRandomBytesAsync,
  encodeBase64: fromByteArray,
  ...createCipherAdapter(
    // With inline requires, these wrappers keep the library and its Node polyfills off the start-up path.
    {
      pbkdf2: (...args) => QuickCrypto.pbkdf2(...args),
      createCipheriv: (...args) => QuickCrypto.createCipheriv(...args),
      createDecipheriv: (...args) => QuickCrypto.createDecipheriv(...args),
    },
    (bytes) => QuickCrypto.Buffer.from(bytes),
  ),
};
