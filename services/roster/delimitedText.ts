import Papa from 'papaparse';

import { t } from '@/constants/text';
import {
  BYTES_PER_MEGABYTE,
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROSTER_FILE_MEGABYTES,
  type ParsedRoster,
  parseRosterTable,
  rejectRoster,
} from '@/domain/roster';

const MAX_SAMPLE_LENGTH = 100_000;
/** In order of preference. The comma is last, so that a single column can hold "Reis, Ana". */
const DELIMITERS = ['\t', ';', '|', ','];

/** Returns the delimiter that yields the best header. Papa's own guess is misled by a title above the header. */
function selectDelimiter(text: string): string {
  const sampleLines = text
    .slice(0, MAX_SAMPLE_LENGTH)
    .split('\n')
    .filter((line) => /[^\s,;|"]/.test(line))
    .slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = DELIMITERS.map((delimiter) => {
    const table = Papa.parse<string[]>(sampleLines.join('\n'), { delimiter }).data;
    const header = findHeader(table);
    const isUsed = (header ? [table[header.rowIndex]] : table).some((row) => row.length > 1);
    return (header?.score ?? 0) + (isUsed ? 0.5 : 0);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Parses CSV, cells copied from a spreadsheet, or one name per line. */
export function parseRosterText(rawText: string): ParsedRoster {
  if (rawText.length > MAX_ROSTER_FILE_MEGABYTES * BYTES_PER_MEGABYTE)
    return rejectRoster(t('roster.errors.tooLarge', { max: MAX_ROSTER_FILE_MEGABYTES }));
  const text = rawText.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: selectDelimiter(text), newline: '\n' });
  if (errors.length > 0) return rejectRoster(t('roster.errors.unclosedQuote'), (errors[0].row ?? 0) + 1);
  return parseRosterTable(data);
}
