import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import QuickCrypto from 'react-native-quick-crypto';

import { createCipherAdapter } from '@/platform/cipherAdapter';
import type { Cryptography } from '@/platform/cryptography';

export const cryptography: Cryptography = {
  createUuid: randomUUID,
  getRandomBytes: getRandomBytesAsync,
  ...createCipherAdapter(QuickCrypto, (bytes) => QuickCrypto.Buffer.from(bytes)),
};
