import crypto from 'node:crypto';

import { version } from 'react-native-nitro-modules/package.json';

const toArrayBuffer = (bytes) => Uint8Array.from(bytes).buffer;

/** Nitro accepts only a whole `ArrayBuffer`, never a view of one. */
function toBytes(buffer) {
  if (ArrayBuffer.isView(buffer)) throw new TypeError('buffer is a view, expected an ArrayBuffer');
  return new Uint8Array(buffer);
}

function createCipher({ isCipher, cipherType, cipherKey, iv }) {
  const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
  const cipher = create(cipherType, toBytes(cipherKey), toBytes(iv));
  return {
    setAAD: (buffer) => Boolean(cipher.setAAD(toBytes(buffer))),
    setAuthTag: (buffer) => Boolean(cipher.setAuthTag(toBytes(buffer))),
    update: (buffer) => toArrayBuffer(cipher.update(toBytes(buffer))),
    final: () => toArrayBuffer(cipher.final()),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
  };
}

/** The C++ objects of react-native-quick-crypto that Sheaf reaches. */
const HYBRID_OBJECTS = {
  Cipher: {
    getCipherInfo: (name, keyLength, ivLength) => crypto.getCipherInfo(name, { keyLength, ivLength }),
  },
  CipherFactory: { createCipher },
  Pbkdf2: {
    pbkdf2: async (password, salt, ...parameters) =>
      toArrayBuffer(crypto.pbkdf2Sync(toBytes(password), toBytes(salt), ...parameters)),
  },
};

export const NitroModulesProxy = { version, createHybridObject: (name) => HYBRID_OBJECTS[name] ?? {} };
