import { t } from '@/constants/text';
import {
  BYTES_PER_MEGABYTE,
  MAX_ROSTER_FILE_MEGABYTES,
  type ParsedRoster,
  rejectRoster,
} from '@/domain/roster';
import type { ServiceContext } from '@/services/context';

import { parseRosterText } from './delimitedText';
import { parseRosterWorkbook } from './workbook';

const MAX_FILE_BYTES = MAX_ROSTER_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
const UNSUPPORTED_EXTENSION =
  /\.(xls|xlsb|ods|numbers|pdf|docx?|odt|pages|rtf|html?|json|xml|vcf|zip|jpe?g|png|heic)$/i;

/** Never rejects because of the file's content: every problem is returned in `validationErrors`. */
export async function parseRosterFile({
  fileName,
  bytes,
}: {
  fileName: string;
  bytes: Uint8Array;
}): Promise<ParsedRoster> {
  if (bytes.length > MAX_FILE_BYTES)
    return rejectRoster(t('roster.errors.tooLarge', { max: MAX_ROSTER_FILE_MEGABYTES }));
  const extension = UNSUPPORTED_EXTENSION.exec(fileName)?.[0];
  if (extension) return rejectRoster(t('roster.errors.unsupportedFormat', { extension }));
  // An Android document provider may report a name without its extension.
  const hasZipSignature = String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
  if (hasZipSignature || /\.xlsx$/i.test(fileName)) return parseRosterWorkbook(bytes);

  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return rejectRoster(t('roster.errors.notUtf8'));
  }
  // NUL is valid UTF-8, but occurs only in UTF-16 and binary files.
  return text.includes('\0') ? rejectRoster(t('roster.errors.notUtf8')) : parseRosterText(text);
}

/** Resolves to null when the user cancels. */
export async function pickRosterFile({
  platform,
}: ServiceContext): Promise<{ fileName: string; roster: ParsedRoster } | null> {
  const file = await platform.pickers.pickDocument();
  if (!file) return null;
  try {
    // One byte past the limit is enough to refuse a larger file.
    const bytes = await file.read(0, MAX_FILE_BYTES + 1);
    return { fileName: file.fileName, roster: await parseRosterFile({ fileName: file.fileName, bytes }) };
  } finally {
    await file.dispose();
  }
}
