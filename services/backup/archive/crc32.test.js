import fc from 'fast-check';
import { crc32 } from 'node:zlib';

import { updateCrc32 } from './crc32';

test('updateCrc32 matches zlib for any bytes and any split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'large' }), fc.nat(100), (bytes, splitOffset) => {
      const chunks = [bytes.subarray(0, splitOffset), bytes.subarray(splitOffset)];
      expect(chunks.reduce(updateCrc32, 0)).toBe(crc32(bytes));
    }),
  );
});
