import { t } from '@/constants/text';

import { cleanCell, countFilledCells, splitWords } from './cellText';
import type { RosterTable } from './models';

/** The header must be among this many rows, empty ones aside. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_TITLE_LENGTH = 80;

/** Each pattern matches a column title in lower case, without spaces or punctuation. */
const TITLE_PATTERNS = {
  name: /^((full|display|members?|publishers?|person)?(full)?names?|(first)?(name)?and(surname|lastname))$/,
  firstName: /^(first|(first|given|christian|fore|f)names?)$/,
  lastName: /^(last|(last|family|sur|l)names?)$/,
  /** Holds the names only when no column above does. */
  person: /^(publishers?|members?|person|people)$/,
  group: /^(((field)?(service|ministry)?|fs|preaching)(groups?|grp)|fsg)(name|no|nr|num|number)?$/,
  role: /^((service|ministry|publisher)?roles?|pioneer(s|ing|status|type|service)?)$/,
  /** May hold roles, or something else such as "active". */
  status: /^((service|publisher)?(status|type)|privileges?|appointments?|category|position)$/,
  auxiliary_pioneer: /^(ap|aux|auxiliary|(aux|auxiliary)pioneer)$/,
  regular_pioneer: /^(rp|(reg|regular)pioneer)$/,
  special_pioneer: /^(sp|specialpioneer)$/,
};

export type ColumnKind = keyof typeof TITLE_PATTERNS;
const COLUMN_KINDS = Object.keys(TITLE_PATTERNS) as ColumnKind[];
export const NAME_KINDS = ['name', 'firstName', 'lastName'] as const;

export interface RosterHeader {
  rowIndex: number;
  /** By column index. Undefined for a column that is ignored. */
  columnKinds: (ColumnKind | undefined)[];
  /** Ranks candidates: the number of known columns, then the number of filled cells. */
  score: number;
}

function classifyColumn(title: string): ColumnKind | undefined {
  if (title === '' || title.length > MAX_TITLE_LENGTH) return undefined;
  const key = splitWords(title.replace(/\([^()]*\)/g, '')).join('');
  return COLUMN_KINDS.find((kind) => TITLE_PATTERNS[kind].test(key));
}

function readHeader(row: string[], rowIndex: number, isFirstRow: boolean): RosterHeader | null {
  const columnKinds = row.map(classifyColumn);
  const knownCount = columnKinds.filter(Boolean).length;
  if (!NAME_KINDS.some((kind) => columnKinds.includes(kind))) {
    // "Publisher" is also a role, so a member's row must not pass for the header.
    const personIndex = columnKinds.indexOf('person');
    if (personIndex === -1) return null;
    if (knownCount === 1 && countFilledCells(row.slice(0, personIndex)) > 0) return null;
    // Alone and further down, "Publishers" heads a section, and the rows above it may be members.
    if (!isFirstRow && countFilledCells(row) === 1) return null;
    columnKinds[personIndex] = 'name';
  }
  return { rowIndex, columnKinds, score: knownCount + 1 - 1 / countFilledCells(row) };
}

/** Returns the best candidate, because a title such as "Members" also reads as a header. */
export function findHeader(table: RosterTable): RosterHeader | null {
  let bestHeader: RosterHeader | null = null;
  let searchedRowCount = 0;
  for (const [rowIndex, row] of table.entries()) {
    if (countFilledCells(row) === 0) continue;
    if (++searchedRowCount > HEADER_SEARCH_ROW_COUNT) break;
    const header = readHeader(row, rowIndex, searchedRowCount === 1);
    if (header && header.score > (bestHeader?.score ?? 0)) bestHeader = header;
  }
  return bestHeader;
}

/** A list made for printing repeats its header on each page. */
export function isRepeatedHeader(table: RosterTable, rowIndex: number, header: RosterHeader): boolean {
  const normalizeTitle = (title?: string) => splitWords(cleanCell(title)).join('');
  return header.columnKinds.every(
    (kind, columnIndex) =>
      !kind ||
      normalizeTitle(table[rowIndex][columnIndex]) === normalizeTitle(table[header.rowIndex][columnIndex]),
  );
}

/** Returns the message for a header that is ambiguous or incomplete, or null. */
export function validateHeader({ columnKinds }: RosterHeader): string | null {
  const repeatedKind = ([...NAME_KINDS, 'group'] as const).find(
    (kind) => columnKinds.indexOf(kind) !== columnKinds.lastIndexOf(kind),
  );
  if (repeatedKind) return t('roster.errors.repeatedColumn', { column: t(`roster.columns.${repeatedKind}`) });
  const [hasName, hasFirstName, hasLastName] = NAME_KINDS.map((kind) => columnKinds.includes(kind));
  return hasName || (hasFirstName && hasLastName) ? null : t('roster.errors.partialNameColumns');
}
