import { strToU8, Zip, ZipDeflate } from 'fflate';

import { calculateSum } from '@/utils/calculateSum';

import type { Table } from './table';
import { buildPackageParts, generateSharedStringsXml, getWorksheetPath } from './workbookXml';
import { generateWorksheetXml } from './worksheetXml';

export type { CellValue, Table } from './table';

/** The number of XML characters that are generated and compressed between two turns of the event loop. */
const CHUNK_LENGTH = 128 * 1024;

export interface Worksheet extends Table {
  /** From the text catalogue, never users' text: Excel allows 31 characters and no `[]:*?/\`. */
  name: string;
}

async function addXmlEntry(zip: Zip, path: string, fragments: Iterable<string>): Promise<void> {
  const entry = new ZipDeflate(path, { level: 1 });
  zip.add(entry);
  let chunk = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
  for (const fragment of fragments) {
    chunk += fragment;
    if (chunk.length < CHUNK_LENGTH) continue;
    entry.push(strToU8(chunk));
    chunk = '';
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  entry.push(strToU8(chunk), true);
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(calculateSum(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns the bytes of an .xlsx file. The XML is streamed into the ZIP, so that a long export neither blocks
 * the JavaScript thread, which also draws the lock, nor holds the uncompressed document in memory.
 */
export async function buildWorkbook(worksheets: Worksheet[]): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, xml] of Object.entries(buildPackageParts(worksheets.map(({ name }) => name))))
    await addXmlEntry(zip, path, [xml]);
  const stringIndexes = new Map<string, number>();
  for (const [index, worksheet] of worksheets.entries())
    await addXmlEntry(zip, `xl/${getWorksheetPath(index)}`, generateWorksheetXml(worksheet, stringIndexes));
  await addXmlEntry(zip, 'xl/sharedStrings.xml', generateSharedStringsXml(stringIndexes.keys()));
  zip.end();
  return concatenateBytes(chunks);
}
