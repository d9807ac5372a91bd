import { assertValidContent, BackupError } from './BackupError';

export const HEADER_BYTES = 40;
export const SALT_BYTES = 16;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
export const ITERATION_COUNT = 200_000;

const MAX_ITERATION_COUNT = 2_000_000;
const MAGIC_BYTES = Array.from('SHEAF', (character) => character.charCodeAt(0));
const CONTAINER_VERSION = 1;
const OFFSETS = { containerVersion: 5, schemaVersion: 6, iterationCount: 8, salt: 12, nonce: 28 };

export interface ArchiveHeader {
  schemaVersion: number;
  iterationCount: number;
  salt: Uint8Array;
  nonce: Uint8Array;
}

export function encodeHeader({ schemaVersion, iterationCount, salt, nonce }: ArchiveHeader): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC_BYTES);
  view.setUint8(OFFSETS.containerVersion, CONTAINER_VERSION);
  view.setUint16(OFFSETS.schemaVersion, schemaVersion);
  view.setUint32(OFFSETS.iterationCount, iterationCount);
  bytes.set(salt, OFFSETS.salt);
  bytes.set(nonce, OFFSETS.nonce);
  return bytes;
}

function assertSupportedVersion(name: string, version: number, supportedVersion: number): void {
  assertValidContent(version > 0, `${name} is 0`);
  if (version > supportedVersion)
    throw new BackupError('newerVersion', `${name} ${version} exceeds supported version ${supportedVersion}`);
}

/** Parses and validates the header at the start of `bytes`. */
export function decodeHeader(bytes: Uint8Array, supportedSchemaVersion: number): ArchiveHeader {
  if (!MAGIC_BYTES.every((byte, index) => bytes[index] === byte))
    throw new BackupError('notBackup', 'The bytes do not start with "SHEAF"');
  assertValidContent(bytes.length >= HEADER_BYTES, `The header has only ${bytes.length} bytes`);
  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  const schemaVersion = view.getUint16(OFFSETS.schemaVersion);
  const iterationCount = view.getUint32(OFFSETS.iterationCount);
  assertSupportedVersion('containerVersion', view.getUint8(OFFSETS.containerVersion), CONTAINER_VERSION);
  assertSupportedVersion('schemaVersion', schemaVersion, supportedSchemaVersion);
  assertValidContent(
    iterationCount >= ITERATION_COUNT && iterationCount <= MAX_ITERATION_COUNT,
    `iterationCount ${iterationCount} is outside ${ITERATION_COUNT} to ${MAX_ITERATION_COUNT}`,
  );
  return {
    schemaVersion,
    iterationCount,
    salt: bytes.slice(OFFSETS.salt, OFFSETS.salt + SALT_BYTES),
    nonce: bytes.slice(OFFSETS.nonce, OFFSETS.nonce + NONCE_BYTES),
  };
}
