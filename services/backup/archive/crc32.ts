// fflate's CRC-32 reads one byte per step, which takes longer than encrypting and writing an image.
// This is the slicing-by-8 algorithm, which reads eight.

const POLYNOMIAL = 0xedb88320;

/** Entry `256 * n + byte` is the CRC of `byte` followed by `n` zero bytes. */
function createTable(): Int32Array {
  const table = new Int32Array(8 * 256);
  for (let index = 0; index < table.length; index++) {
    let value = index < 256 ? index : table[index - 256];
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) value = (value >>> 1) ^ (value & 1 ? POLYNOMIAL : 0);
    table[index] = value;
  }
  return table;
}

const TABLE = createTable();

/** Returns the CRC-32 of the earlier bytes, whose CRC is `previousCrc`, followed by `bytes`. */
export function updateCrc32(previousCrc: number, bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const blockEnd = bytes.length - (bytes.length % 8);
  let crc = ~previousCrc;
  for (let offset = 0; offset < blockEnd; offset += 8) {
    const low = crc ^ view.getInt32(offset, true);
    const high = view.getInt32(offset + 4, true);
    crc =
      TABLE[0x700 | (low & 0xff)] ^
      TABLE[0x600 | ((low >>> 8) & 0xff)] ^
      TABLE[0x500 | ((low >>> 16) & 0xff)] ^
      TABLE[0x400 | (low >>> 24)] ^
      TABLE[0x300 | (high & 0xff)] ^
      TABLE[0x200 | ((high >>> 8) & 0xff)] ^
      TABLE[0x100 | ((high >>> 16) & 0xff)] ^
      TABLE[high >>> 24];
  }
  for (let offset = blockEnd; offset < bytes.length; offset++)
    crc = TABLE[(crc ^ bytes[offset]) & 0xff] ^ (crc >>> 8);
  return ~crc >>> 0;
}
