import { t } from '@/constants/text';
import type { Role } from '@/domain/roles';
import { normalizeText } from '@/utils/text';

import { cleanCell, splitWords } from './cellText';
import type { ColumnKind } from './header';

const MAX_ROLE_LENGTH = 60;

/** Each pattern matches a cell in lower case, without spaces, punctuation or `PUBLISHER_WORD`s. */
const PIONEER_PATTERNS: [Role, RegExp][] = [
  ['auxiliary_pioneer', /^(cont|continuous|regular)?(ap|(aux|auxil+i?ary?)(p|pio|pion|pioneer)?)$/],
  ['regular_pioneer', /^(rp|pio|pioneer|(reg|regular)(p|pio|pion|pioneer)?)$/],
  ['special_pioneer', /^(sp|spec|special)(p|pio|pion|pioneer)?$/],
];
/** Words that do not make a pioneer. Appointments are among them, since Sheaf does not store those. */
const PUBLISHER_WORD =
  /^(pub|publ|publishers?|(un)?bapti[sz]ed|ubp|elder|ministerial|servant|ms|(in)?active|irregular|and)$/;
const NAME_WITH_SUFFIX = /^(.*\S) ?(?:\(| [-–—] )([^()]+)\)?$/;
/** Role abbreviations that are also first names. */
const NICKNAME = /^(reg|pio)$/;
const CHECKED_CELL = /^(x|y|yes|true|1|[✓✔✅]\ufe0f?)$/;
const UNCHECKED_CELL = /^(n|no|false|0|none|null|n\/?a|[-–—]*)$/;

function parseRoleText(text: string): Role | null {
  const words = splitWords(text.replace(/\b(\w)\./g, '$1'));
  const key = words.filter((word) => !PUBLISHER_WORD.test(word)).join('');
  if (words.length > 0 && (key === '' || key === 'p')) return 'publisher';
  if (key === 'regular' && words.includes('publisher')) return 'publisher';
  return PIONEER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

/** Splits "Ana Reis (RP)" and "Ana Reis - pioneer". Any other suffix stays part of the name. */
export function splitRoleSuffix(text: string): { name: string; roleText?: string } {
  const [, name, suffix = ''] = NAME_WITH_SUFFIX.exec(text) ?? [];
  const role = NICKNAME.test(normalizeText(suffix)) ? null : parseRoleText(suffix);
  return role && role !== 'publisher' ? { name, roleText: suffix } : { name: text };
}

/** Returns null when `cell` cannot be read as a value of a `kind` column. */
function parseRoleCell(cell: string, kind: ColumnKind): Role | null {
  const text = normalizeText(cell);
  if (UNCHECKED_CELL.test(text)) return 'publisher';
  switch (kind) {
    case 'role':
      return parseRoleText(text);
    case 'status':
      // As a status, "regular" can mean a regular pioneer or a publisher who shares every month.
      if (text === 'regular') return null;
      return parseRoleText(text) ?? (text.includes('pion') ? null : 'publisher');
    case 'auxiliary_pioneer':
    case 'regular_pioneer':
    case 'special_pioneer':
      return CHECKED_CELL.test(text) ? kind : parseRoleText(text);
    default:
      return 'publisher';
  }
}

/** Combines every column of `row` that can state a role. An unclear status is an error only when there is no role column. */
export function readRole(
  row: string[],
  columnKinds: (ColumnKind | undefined)[],
): { role: Role } | { errorMessage: string } {
  let role: Role = 'publisher';
  for (const [columnIndex, kind] of columnKinds.entries()) {
    if (!kind) continue;
    const value = cleanCell(row[columnIndex]).slice(0, MAX_ROLE_LENGTH);
    const cellRole = parseRoleCell(value, kind);
    if (!cellRole && kind === 'status' && columnKinds.includes('role')) continue;
    if (!cellRole) return { errorMessage: t('roster.errors.unknownRole', { value }) };
    if (cellRole === 'publisher') continue;
    if (role !== 'publisher' && role !== cellRole) return { errorMessage: t('roster.errors.twoRoles') };
    role = cellRole;
  }
  return { role };
}
