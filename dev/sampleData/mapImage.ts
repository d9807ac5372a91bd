import { gzipSync, strToU8, zlibSync } from 'fflate';

import type { EncodedPhoto } from '@/platform/pickers';

import type { Random } from './random';

const WIDTH = 800;
const HEIGHT = 600;
/** Each PNG scanline starts with a filter byte. */
const ROW_SIZE = WIDTH + 1;

const PALETTE = {
  street: [255, 255, 255],
  block: [238, 234, 226],
  house: [203, 194, 180],
  park: [192, 224, 178],
  mainRoad: [250, 214, 128],
  river: [164, 206, 236],
  boundary: [200, 52, 44],
};
type PaletteName = keyof typeof PALETTE;

const toBigEndian = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function createChunk(type: string, data: Iterable<number>): number[] {
  const body = Uint8Array.from([...strToU8(type), ...data]);
  // A gzip trailer starts with the CRC-32 that PNG uses, in the opposite byte order.
  const checksum = gzipSync(body, { level: 0 }).slice(-8, -4).reverse();
  return [...toBigEndian(body.length - type.length), ...body, ...checksum];
}

function encodeIndexedPng(scanlines: Uint8Array): Uint8Array {
  return Uint8Array.from([
    ...[0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
    ...createChunk('IHDR', [...toBigEndian(WIDTH), ...toBigEndian(HEIGHT), 8, 3, 0, 0, 0]),
    ...createChunk('PLTE', Object.values(PALETTE).flat()),
    ...createChunk('IDAT', zlibSync(scanlines)),
    ...createChunk('IEND', []),
  ]);
}

/** Draws a made-up street plan with a territory's boundary. */
export function drawSampleMap(random: Random): EncodedPhoto {
  const scanlines = new Uint8Array(ROW_SIZE * HEIGHT);

  function fillRectangle(color: PaletteName, left: number, top: number, width: number, height: number) {
    const paletteIndex = Object.keys(PALETTE).indexOf(color);
    for (let row = top; row < top + height; row++)
      scanlines.fill(paletteIndex, row * ROW_SIZE + 1 + left, row * ROW_SIZE + 1 + left + width);
  }

  function drawBlock(left: number, top: number, width: number, height: number) {
    const isPark = random.getBoolean(0.15);
    fillRectangle(isPark ? 'park' : 'block', left, top, width, height);
    if (isPark) return;
    for (let houseLeft = left + 8; houseLeft + 24 < left + width; houseLeft += 25) {
      const depth = random.getInteger(18, 28);
      fillRectangle('house', houseLeft, top + 7, 18, depth);
      fillRectangle('house', houseLeft, top + height - 7 - depth, 18, depth);
    }
  }

  const addJitter = (position: number) => position + random.getInteger(-20, 20);
  const columns = [0, ...[150, 320, 480, 650].map(addJitter), WIDTH];
  const rows = [0, ...[120, 260, 400].map(addJitter), 520];
  for (const [columnIndex, left] of columns.slice(0, -1).entries())
    for (const [rowIndex, top] of rows.slice(0, -1).entries())
      drawBlock(left + 8, top + 8, columns[columnIndex + 1] - left - 16, rows[rowIndex + 1] - top - 16);
  fillRectangle('mainRoad', 0, rows[2] - 7, WIDTH, 14);
  fillRectangle('park', 0, 528, WIDTH, HEIGHT - 528);
  for (let left = 0; left < WIDTH; left++)
    fillRectangle('river', left, 548 + Math.round(12 * Math.sin((left + columns[1]) / 70)), 1, 32);
  for (const top of [rows[1], rows[3]])
    fillRectangle('boundary', columns[1] - 2, top - 2, columns[4] - columns[1] + 4, 4);
  for (const left of [columns[1], columns[4]])
    fillRectangle('boundary', left - 2, rows[1], 4, rows[3] - rows[1]);

  return { mimeType: 'image/png', bytes: encodeIndexedPng(scanlines), width: WIDTH, height: HEIGHT };
}
