export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/**
 * Keeps one call of `writeOutput` in flight while `writeContent` prepares the next chunk. It settles only
 * after that call has, so that no write races with the caller's deletion of the file after a failure.
 */
export async function runWithWriteBehind(
  writeOutput: WriteBytes,
  writeContent: (write: WriteBytes) => Promise<void>,
): Promise<void> {
  let pendingWrite = Promise.resolve();
  try {
    await writeContent(async (bytes) => {
      await pendingWrite;
      pendingWrite = writeOutput(bytes);
      // The error surfaces when `pendingWrite` is next awaited.
      pendingWrite.catch(() => {});
    });
  } finally {
    await pendingWrite;
  }
}
