import { MAX_NAME_LENGTH } from '@/constants/limits';
import { t } from '@/constants/text';
import { joinDetails, normalizeText } from '@/utils/text';

import { cleanCell, countFilledCells, splitWords } from './cellText';
import { type ColumnKind, findHeader, isRepeatedHeader, type RosterHeader, validateHeader } from './header';
import { hasGroupBlocks } from './mergedCells';
import {
  MAX_ROSTER_ROW_COUNT,
  type ParsedRoster,
  rejectRoster,
  type RosterMember,
  type RosterTable,
} from './models';
import { readRole, splitRoleSuffix } from './roleCells';

/** A phone number, a date or an e-mail address. */
const PERSONAL_DETAIL = /\d(?:[ ()./-]{0,2}\d){6}|\S@\S+\.\S/;
/** An empty cell, a ruled line, or the code fence that chat apps put around a table. */
const BLANK_CELL = /^([-_=:*]*|```\w*)$/;
const LIST_MARKER = /^(\d{1,4}[.)]|[-–•*]) /;
const TOTAL_ROW = /^((grand |sub)?totals?\b|\d+ (members|publishers|rows|records)$)/;
const NON_NAME =
  /\b(congregation|roster|group|members|publishers?|pioneers?|exported|printed|generated|updated)\b|^names?$|^#|:|^[\d .,?=–—-]+$/;

/** Beside one partial column, "Name" holds either the other part or the whole name. */
function composeName(name: string, firstName: string, lastName: string): string {
  if (name && Boolean(firstName) === Boolean(lastName)) return name;
  const nameWords = splitWords(name);
  const partWords = splitWords(firstName || lastName);
  const isWholeName =
    nameWords.length > partWords.length && ` ${nameWords.join(' ')} `.includes(` ${partWords.join(' ')} `);
  return isWholeName ? name : joinDetails([firstName, name, lastName], ' ');
}

function validateText(text: string, kind: 'name' | 'group'): string | null {
  if (text.length > MAX_NAME_LENGTH) return t(`roster.errors.tooLong.${kind}`, { max: MAX_NAME_LENGTH });
  return PERSONAL_DETAIL.test(text) ? t('roster.errors.personalDetail', { value: text }) : null;
}

/** Returns null for a row of totals, and for one with text in ignored columns only, such as a numbered spare row. */
function readMember(
  row: string[],
  columnKinds: RosterHeader['columnKinds'],
): RosterMember | { errorMessage: string } | null {
  const readCell = (kind: ColumnKind) => cleanCell(row[columnKinds.indexOf(kind)]);
  const firstCell = row.find((cell) => cell.trim()) ?? '';
  if ([firstCell, readCell('name')].some((cell) => TOTAL_ROW.test(normalizeText(cell)))) return null;
  if (countFilledCells(row.slice(columnKinds.length)) > 0)
    return { errorMessage: t('roster.errors.extraCells') };

  // A single column may hold "Reis, Ana", but "Ana Reis,North" is two cells.
  if (columnKinds.length === 1 && /,\S|[;|]/.test(row[0]))
    return { errorMessage: t('roster.errors.extraCells') };
  if (row.length === 1 && columnKinds.length > 1 && /[,;\t|]/.test(row[0]))
    return { errorMessage: t('roster.errors.otherSeparator') };
  if (row.length > 1 && !columnKinds.some((kind) => kind && readCell(kind))) return null;

  const { name, roleText } = splitRoleSuffix(readCell('name').replace(LIST_MARKER, ''));
  const displayName = composeName(name, readCell('firstName'), readCell('lastName'));
  if (!displayName) return { errorMessage: t('roster.errors.missingName') };
  const group = readCell('group');
  const errorMessage = validateText(displayName, 'name') ?? validateText(group, 'group');
  if (errorMessage) return { errorMessage };
  if (NON_NAME.test(normalizeText(displayName)))
    return { errorMessage: t('roster.errors.notAName', { value: displayName }) };

  const result = roleText
    ? readRole([roleText, ...row], ['role', ...columnKinds])
    : readRole(row, columnKinds);
  return 'role' in result ? { displayName, group, role: result.role } : result;
}

/** Without a header, only a single column is unambiguous: it holds the names. */
function inferHeader(filledRows: string[][]): RosterHeader | null {
  const nameIndex = filledRows[0].findIndex((cell) => cleanCell(cell));
  if (!filledRows.every((row) => countFilledCells(row) === 1 && cleanCell(row[nameIndex]))) return null;
  return { rowIndex: -1, columnKinds: [...Array<undefined>(nameIndex), 'name'], score: 0 };
}

/** Stops one row past `MAX_ROSTER_ROW_COUNT`. */
function listFilledRowIndexes(table: RosterTable, startIndex: number): number[] {
  const rowIndexes: number[] = [];
  for (let index = startIndex; index < table.length && rowIndexes.length <= MAX_ROSTER_ROW_COUNT; index++)
    if (table[index].some((cell) => cell && !BLANK_CELL.test(cleanCell(cell)))) rowIndexes.push(index);
  return rowIndexes;
}

export function parseRosterTable(table: RosterTable): ParsedRoster {
  const foundHeader = findHeader(table);
  const rowIndexes = listFilledRowIndexes(table, foundHeader ? foundHeader.rowIndex + 1 : 0);
  if (rowIndexes.length === 0) return rejectRoster(t('roster.errors.empty'));
  if (rowIndexes.length > MAX_ROSTER_ROW_COUNT)
    return rejectRoster(t('roster.errors.tooManyRows', { max: MAX_ROSTER_ROW_COUNT }));

  const header = foundHeader ?? inferHeader(rowIndexes.map((rowIndex) => table[rowIndex]));
  if (!header) return rejectRoster(t('roster.errors.noHeader'));
  const headerError = validateHeader(header);
  if (headerError) return rejectRoster(headerError, header.rowIndex + 1);

  const roster: ParsedRoster = { members: [], validationErrors: [] };
  for (const rowIndex of rowIndexes) {
    if (foundHeader && isRepeatedHeader(table, rowIndex, foundHeader)) continue;
    const result = readMember(table[rowIndex], header.columnKinds);
    if (result && 'errorMessage' in result)
      roster.validationErrors.push({ rowNumber: rowIndex + 1, message: result.errorMessage });
    else if (result) roster.members.push(result);
  }
  if (hasGroupBlocks(roster.members)) return rejectRoster(t('roster.errors.groupBlocks'));
  const isEmpty = roster.members.length + roster.validationErrors.length === 0;
  return isEmpty ? rejectRoster(t('roster.errors.empty')) : roster;
}
