import { Inflate } from 'fflate';

import { assertValidContent, assertWithinLimit, BackupError } from '@/domain/backup';

import { CHUNK_BYTES, type PlaintextReader } from './container';

// fflate's streaming `Unzip` finds the end of a streamed entry by scanning for a ZIP signature, which an
// image can contain by chance. This reader takes each entry's extent from the central directory instead.

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const DIRECTORY_RECORD = { signature: 0x02014b50, sizeBytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

/** About twice the central directory of an archive with `MAX_ENTRY_COUNT` images. */
const MAX_DIRECTORY_BYTES = 2 * 1024 * 1024;

/** Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

export interface ZipEntry {
  name: string;
  method: number;
  headerOffset: number;
  compressedBytes: number;
  sizeBytes: number;
}

function parseRecord(bytes: Uint8Array, offset: number, { signature, sizeBytes }: typeof END_RECORD) {
  assertValidContent(offset >= 0 && offset + sizeBytes <= bytes.length, `No ZIP record fits at ${offset}`);
  const view = new DataView(bytes.buffer, bytes.byteOffset + offset, sizeBytes);
  assertValidContent(view.getUint32(0, true) === signature, `No ZIP signature ${signature} at ${offset}`);
  return {
    getUint16: (fieldOffset: number) => view.getUint16(fieldOffset, true),
    getUint32: (fieldOffset: number) => view.getUint32(fieldOffset, true),
  };
}

/** Consumes `reader` and verifies its tag, and only then parses the directory. Returns entries in file order. */
export async function readVerifiedDirectory(reader: PlaintextReader): Promise<ZipEntry[]> {
  const tailOffset = Math.max(0, reader.sizeBytes - MAX_DIRECTORY_BYTES);
  const tail = await reader.read(tailOffset, reader.sizeBytes - tailOffset);
  await reader.verifyTag();

  const endRecord = parseRecord(tail, tail.length - END_RECORD.sizeBytes, END_RECORD);
  const entryCount = endRecord.getUint16(10);
  assertWithinLimit('entryCount', entryCount, 'tooLargeToRestore');
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = endRecord.getUint32(16) - tailOffset;
  while (entries.length < entryCount) {
    const record = parseRecord(tail, offset, DIRECTORY_RECORD);
    const [nameLength, extraLength, commentLength] = [28, 30, 32].map(record.getUint16);
    const nameOffset = offset + DIRECTORY_RECORD.sizeBytes;
    entries.push({
      name: decoder.decode(tail.subarray(nameOffset, nameOffset + nameLength)),
      method: record.getUint16(10),
      compressedBytes: record.getUint32(20),
      sizeBytes: record.getUint32(24),
      headerOffset: record.getUint32(42),
    });
    offset = nameOffset + nameLength + extraLength + commentLength;
  }
  return entries.sort((left, right) => left.headerOffset - right.headerOffset);
}

function createInflater({ name, method }: ZipEntry) {
  assertValidContent(method === DEFLATE_METHOD, `Entry ${name} has compression method ${method}`);
  let output: Uint8Array;
  // `Inflate` calls back exactly once per push, synchronously.
  const stream = new Inflate((chunk) => (output = chunk));
  return (input: Uint8Array, isFinal: boolean): Uint8Array => {
    try {
      stream.push(input, isFinal);
      return output;
    } catch (cause) {
      throw new BackupError('invalidContent', `Entry ${name} is not a deflate stream`, { cause });
    }
  };
}

/** Yields the unpacked content of `entry`, and rejects as soon as that exceeds its declared size. */
export async function* readEntry(reader: PlaintextReader, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const { name, method, headerOffset, compressedBytes, sizeBytes } = entry;
  const header = parseRecord(await reader.read(headerOffset, LOCAL_HEADER.sizeBytes), 0, LOCAL_HEADER);
  const [nameLength, extraLength] = [26, 28].map(header.getUint16);
  const contentOffset = headerOffset + LOCAL_HEADER.sizeBytes + nameLength + extraLength;
  const inflateChunk = method === STORE_METHOD ? null : createInflater(entry);
  const chunkBytes = inflateChunk ? INFLATE_CHUNK_BYTES : CHUNK_BYTES;
  let unpackedBytes = 0;
  for (let offset = 0; offset < compressedBytes; offset += chunkBytes) {
    const input = await reader.read(contentOffset + offset, Math.min(chunkBytes, compressedBytes - offset));
    const chunk = inflateChunk?.(input, offset + chunkBytes >= compressedBytes) ?? input;
    unpackedBytes += chunk.length;
    if (unpackedBytes > sizeBytes) break;
    yield chunk;
  }
  assertValidContent(unpackedBytes === sizeBytes, `Entry ${name} does not unpack to ${sizeBytes} bytes`);
}
