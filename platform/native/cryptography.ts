import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { fromByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';

import { createCipherAdapter } from '@/platform/cipherAdapter';
import type { Cryptography } from '@/platform/cryptography';

export const cryptography: Cryptography = {
  createUuid: randomUUID,
  getRandomBytes: getRandomBytesAsync,
  encodeBase64: fromByteArray,
  ...createCipherAdapter(QuickCrypto, (bytes) => QuickCrypto.Buffer.from(bytes)),
};
