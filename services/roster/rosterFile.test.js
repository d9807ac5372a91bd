import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/universal-single-thread';

import { t } from '@/constants/text';
import { ROLES } from '@/domain/roles';
import { hasGroupBlocks } from '@/domain/roster';
import { buildWorkbook } from '@/services/documents/workbook';
import expectedMembers from '@/tests/fixtures/roster/expected.json';

import { parseRosterFile, parseRosterText } from '.';

// Hermes has no Worker, which fflate's asynchronous calls need for a large entry.
jest.mock('worker_threads', () => ({}));

const FIXTURE_DIRECTORY = path.join(__dirname, '../../tests/fixtures/roster');
const readFixture = (fileName) => new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));
const listNames = (count) => Array.from({ length: count }, (_, index) => `Ana Reis ${index}`);

function editWorkbook(partName, editPart) {
  const parts = unzipSync(readFixture('clean.xlsx'));
  return zipSync({ ...parts, [partName]: editPart(parts[partName]) }, { level: 1 });
}

function appendSheetXml(xml) {
  return editWorkbook('xl/worksheets/sheet1.xml', (part) =>
    strToU8(strFromU8(part).replace('</sheetData>', `${xml}</sheetData>`)),
  );
}

describe('parseRosterFile', () => {
  const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) =>
    /^(?!two-lists|windows-1252).*\.(csv|txt|xlsx)$/.test(name),
  );

  test.each(fileNames)('reads the expected members from %s', async (fileName) => {
    const members = fileName.startsWith('pasted-names')
      ? expectedMembers.map(({ displayName }) => ({ displayName, group: '', role: 'publisher' }))
      : expectedMembers;
    expect(await parseRosterFile({ fileName, bytes: readFixture(fileName) })).toStrictEqual({
      members,
      validationErrors: [],
    });
  });

  test('reads a workbook whose name has no extension', async () => {
    expect((await parseRosterFile({ fileName: 'Roster', bytes: readFixture('clean.xlsx') })).members).toEqual(
      expectedMembers,
    );
  });

  test('reads a workbook of 5000 rows without a Worker', async () => {
    const bytes = await buildWorkbook([
      {
        name: 'Roster',
        header: ['Name', 'Group', 'Role'],
        rows: listNames(5000).map((name) => [name, 3, 'RP']),
      },
    ]);
    expect(unzipSync(bytes)['xl/worksheets/sheet1.xml'].length).toBeGreaterThan(512 * 1024);
    const { members } = await parseRosterFile({ fileName: 'large.xlsx', bytes });
    expect(members).toHaveLength(5000);
    expect(members[4999]).toEqual({ displayName: 'Ana Reis 4999', group: '3', role: 'regular_pioneer' });
  });

  test('applies merged groups and surnames to the named rows of their ranges', async () => {
    const createMergedCell = (value, rowSpan) => ({ value, rowSpan });
    const data = [
      [null, null, null, null, null],
      [null, 'Group', 'Surname', 'First name', 'Notes'],
      [null, createMergedCell('North', 4), createMergedCell('Reis', 2), 'Ana', null],
      [null, null, null, 'Rui', null],
      [null, null, createMergedCell('Chen', 2), createMergedCell('Mei', 2), 'first line'],
      [null, null, null, null, 'second line'],
      [null, null, 'Voss', 'Ida', null],
    ];
    const sheets = [
      { sheet: 'Cover', data: [['2027']] },
      { sheet: 'Roster', data },
    ];
    const bytes = new Uint8Array(await writeExcelFile(sheets).toArrayBuffer());
    const { members, validationErrors } = await parseRosterFile({ fileName: 'a.xlsx', bytes });
    expect(validationErrors).toEqual([]);
    expect(members.map(({ displayName, group }) => [displayName, group])).toEqual([
      ['Ana Reis', 'North'],
      ['Rui Reis', 'North'],
      ['Mei Chen', 'North'],
      ['Ida Voss', ''],
    ]);
  });

  test('ignores formatting that reaches the last row and column', async () => {
    const bytes = appendSheetXml('<row r="1048576"><c r="XFD1048576" s="0"/></row>');
    expect((await parseRosterFile({ fileName: 'a.xlsx', bytes })).members).toEqual(expectedMembers);
  });

  test.each([
    ['Windows-1252', 'a.csv', () => readFixture('windows-1252.csv'), /not UTF-8.*CSV UTF-8/],
    ['UTF-16 with a BOM', 'a.txt', () => Buffer.from('\ufeffName\nAna', 'utf16le'), /not UTF-8/],
    ['UTF-16 without a BOM', 'a.txt', () => Buffer.from('Name\nAna', 'utf16le'), /not UTF-8/],
    [
      'groups that are each named once',
      'a.csv',
      () => strToU8('Group,Name\nNorth,Ana\n,Rui\n,Mei\nSouth,Ida\n,Tom\n,Eva'),
      /named only once/,
    ],
    ['an empty file', 'a.csv', () => new Uint8Array(), /no names/],
    ['the legacy Excel format', 'a.XLS', () => new Uint8Array(8), /cannot read \.XLS/],
    ['a truncated workbook', 'a.xlsx', () => readFixture('clean.xlsx').slice(0, 2000), /damaged/],
    ['two sheets with names', 'a.xlsx', () => readFixture('two-lists.xlsx'), /North, South/],
    ['more than 5 MB', 'a.csv', () => new Uint8Array(5 * 2 ** 20 + 1), /larger than 5 MB/],
    [
      'more than 50 MB unpacked',
      'a.xlsx',
      () => editWorkbook('xl/a.xml', () => new Uint8Array(50 * 2 ** 20)),
      /50 MB/,
    ],
    ['more than 5000 rows', 'a.csv', () => strToU8(listNames(5001).join('\n')), /more than 5,000 rows/],
    [
      'a value in the last cell',
      'a.xlsx',
      () => appendSheetXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
      /far outside/,
    ],
    ['a row number out of range', 'a.xlsx', () => appendSheetXml('<row r="1e12"/>'), /far outside/],
  ])('refuses %s', async (_, fileName, createBytes, messagePattern) => {
    expect(await parseRosterFile({ fileName, bytes: createBytes() })).toEqual({
      members: [],
      validationErrors: [{ rowNumber: null, message: expect.stringMatching(messagePattern) }],
    });
  });
});

describe('parseRosterText', () => {
  test.each([
    ['Name\nReis, Ana', 'Reis, Ana', 'publisher'],
    ['1. Ana Reis', 'Ana Reis', 'publisher'],
    ['Ana Reis (RP)', 'Ana Reis', 'regular_pioneer'],
    ['Ana Reis-Lima - aux pioneer', 'Ana Reis-Lima', 'auxiliary_pioneer'],
    ['Reginald Stone (Reg)', 'Reginald Stone (Reg)', 'publisher'],
    ['John Smith (Jr)', 'John Smith (Jr)', 'publisher'],
    ['Name,Role\nAna Reis,RP\nNAME, role', 'Ana Reis', 'regular_pioneer'],
    ['RP,Name\nx,Ana Reis\n1,Total: 1', 'Ana Reis', 'regular_pioneer'],
    ['=1+1', '=1+1', 'publisher'],
    ['<b>Ana</b>', '<b>Ana</b>', 'publisher'],
    ['Name,Surname\nAna Reis,Reis', 'Ana Reis', 'publisher'],
    ['Name,First name\nReis,Ana', 'Ana Reis', 'publisher'],
    ['No.,Name\n1,Ana Reis\n2,\n3,', 'Ana Reis', 'publisher'],
    ['Name,Status\nAna Reis,Moved in', 'Ana Reis', 'publisher'],
    ['Name,Role,Status\nAna Reis,AP,Regular', 'Ana Reis', 'auxiliary_pioneer'],
    ['Name,Role,Status\nAna Reis,Elder,Regular pioneer', 'Ana Reis', 'regular_pioneer'],
    ['Name,Role\nAna Reis,Regular publisher', 'Ana Reis', 'publisher'],
    ['Name,Role\nAna Reis,Regular auxiliary pioneer', 'Ana Reis', 'auxiliary_pioneer'],
    ['```\n| Name | Role |\n| --- | --- |\n| Ana Reis | R.P. |\n```', 'Ana Reis', 'regular_pioneer'],
  ])('reads %j', (text, displayName, role) => {
    expect(parseRosterText(text)).toEqual({
      members: [{ displayName, group: '', role }],
      validationErrors: [],
    });
  });

  test.each([
    ['Ana Reis,North,Publisher\nMei Chen,South,Publisher', null, /Add a first row/],
    ['Reis, Ana\nChen, Mei', null, /Add a first row/],
    ['Title\nName,Group,Name,Group\nAna,1,Mei,2', 2, /More than one column holds names/],
    ['Vorname,Surname\nAna,Reis', 1, /one part of the name/],
    ['Name,Group\n\n"Ana Reis,North\nMei Chen,South', 3, /quotation mark/],
    ['Name,Group\nReis, Ana,North', 2, /more cells than the header/],
    ['Name,Group\nAna Reis;North', 2, /same separator/],
    ['Name,Group\n\n\n,North', 4, /name is missing/],
    ['Name,Role\nAna Reis,Former pioneer', 2, /“Former pioneer”/],
    ['Name,Pioneer\nAna Reis,Yes', 2, /which role “Yes” means/],
    ['Name,Status\nAna Reis,Regular', 2, /which role “Regular” means/],
    ['Ana Reis +44 7700 900123', 1, /phone number/],
    ['Name,Group\nAna Reis,ana@example.org', 2, /e-mail address/],
    ['Riverside congregation\nAna Reis', 1, /heading/],
    ['Ana Reis\nPublishers\nMei Chen', 2, /heading/],
    ['Members\nAna Reis,North', 2, /more cells than the header/],
    ['Name\n#REF!', 2, /not a name/],
    [`Name\n${'a'.repeat(101)}`, 2, /longer than 100/],
  ])('reports the cause and row for %j', (text, rowNumber, messagePattern) => {
    expect(parseRosterText(text).validationErrors).toEqual([
      { rowNumber, message: expect.stringMatching(messagePattern) },
    ]);
  });

  test('the members do not depend on the delimiter, column order, quoting, line ending or title', () => {
    const memberArbitrary = fc.record({
      displayName: fc.constantFrom(
        'Reis, Ana',
        'Tom "TJ" Baker',
        '陈美',
        'Zoë; Li|Wu',
        ...expectedMembers.map(({ displayName }) => displayName),
      ),
      group: fc.constantFrom('', '3', 'North, upper', 'Group 12'),
      role: fc.constantFrom(...ROLES),
    });
    const formatArbitrary = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.array(memberArbitrary, { minLength: 1 }).filter((members) => !hasGroupBlocks(members)),
        fc.shuffledSubarray(['NAME', 'group', 'Role', 'Phone'], { minLength: 4 }),
        formatArbitrary,
        fc.constantFrom('', '\ufeff', 'Members\n\n', 'Riverside, 2026; all groups\n'),
        (members, columns, format, prefix) => {
          const rows = members.map(({ displayName, group, role }) => ({
            NAME: displayName,
            group,
            Role: t(`common.roles.${role}`),
            Phone: '555-0100',
          }));
          expect(parseRosterText(prefix + Papa.unparse(rows, { ...format, columns }))).toEqual({
            members,
            validationErrors: [],
          });
        },
      ),
    );
  });
});
