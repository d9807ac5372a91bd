/** A `KeyValueStore` on the map `values` that refuses what expo-secure-store may refuse. */
export function createSecureStore(values) {
  function validateKey(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key ${key}`);
    return key;
  }
  return {
    getItem: async (key) => values.get(validateKey(key)) ?? null,
    async setItem(key, value) {
      const bytes = Buffer.from(value);
      if (bytes.length >= 2000) throw new Error(`The value of ${key} has ${bytes.length} bytes`);
      values.set(validateKey(key), bytes.toString());
    },
    removeItem: async (key) => void values.delete(validateKey(key)),
  };
}
