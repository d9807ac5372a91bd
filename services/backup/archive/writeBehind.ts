/**
 * Keeps one call of `writeBytes` in flight while the caller prepares the next chunk.
 * Its error rejects the next `write` or `flush`.
 */
export function createWriteBehind(writeBytes: (bytes: Uint8Array) => Promise<void>) {
  let pendingWrite = Promise.resolve();
  return {
    async write(bytes: Uint8Array): Promise<void> {
      await pendingWrite;
      pendingWrite = writeBytes(bytes);
      pendingWrite.catch(() => {});
    },
    flush: () => pendingWrite,
  };
}
