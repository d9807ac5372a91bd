import { buf as calculateCrc32 } from 'crc-32';
import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import type { WriteBytes } from './writeBehind';

interface StreamedEntry extends ZipInputFile {
  push(chunk: Uint8Array, isFinal: boolean): void;
}

/** Replaces fflate's `ZipPassThrough`, whose bytewise CRC-32 takes longer than encrypting and writing an image. */
function createStoredEntry(filename: string): StreamedEntry {
  return {
    filename,
    compression: 0,
    size: 0,
    crc: 0,
    push(chunk, isFinal) {
      this.size += chunk.length;
      this.crc = calculateCrc32(chunk, this.crc);
      this.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
    },
  };
}

/** Adds backpressure to fflate's `Zip`: each call resolves once its output has reached `writeOutput`. */
export function createZipWriter(writeOutput: WriteBytes) {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushOutput(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeOutput(chunk);
  }

  return {
    async addEntry(
      name: string,
      method: 'deflate' | 'store',
      writeContent: (write: WriteBytes) => Promise<void>,
    ): Promise<void> {
      // Deflate runs in JavaScript, so it uses the fastest level.
      const entry = method === 'deflate' ? new ZipDeflate(name, { level: 1 }) : createStoredEntry(name);
      zip.add(entry);
      await writeContent((bytes) => {
        entry.push(bytes, false);
        return flushOutput();
      });
      entry.push(new Uint8Array(0), true);
      await flushOutput();
    },
    finalize(): Promise<void> {
      zip.end();
      return flushOutput();
    },
  };
}
