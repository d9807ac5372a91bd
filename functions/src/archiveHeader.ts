import { HttpError } from './HttpError';

const SIGNATURE = Buffer.from('SHEAF\x01', 'latin1');
const SCHEMA_VERSION_OFFSET = 6;
const HEADER_BYTES = 40;
const TAG_BYTES = 16;

/** Reads the only unencrypted bytes of an archive. The salt and nonce make `header` unique to it. */
export function parseArchiveHeader(firstPart: Buffer): { header: Buffer; schemaVersion: number } {
  if (
    firstPart.length < HEADER_BYTES + TAG_BYTES ||
    !firstPart.subarray(0, SIGNATURE.length).equals(SIGNATURE)
  )
    throw new HttpError(422, 'The body is not a Sheaf archive of container version 1');
  return {
    header: firstPart.subarray(0, HEADER_BYTES),
    schemaVersion: firstPart.readUInt16BE(SCHEMA_VERSION_OFFSET),
  };
}
