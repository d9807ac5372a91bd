import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { buildHtmlDocument, buildHtmlTable } from './html';
import { buildWorkbook } from './workbook';

const table = {
  header: ['Name', 'Hours'],
  rows: [
    ['=1+1', 5],
    ['<b>Ana</b>\u0001', null],
  ],
};

test('a workbook stores formula-like and markup text as plain text', async () => {
  const entries = unzipSync(await buildWorkbook([{ name: 'Members', ...table }]));
  expect(strFromU8(entries['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  expect(strFromU8(entries['xl/sharedStrings.xml'])).toMatch(/>=1\+1<.*>&lt;b&gt;Ana&lt;\/b&gt;</);
});

test('a workbook omits the characters that XML forbids, and escapes typed _xHHHH_', async () => {
  const entries = unzipSync(
    await buildWorkbook([{ name: 'Notes', header: ['\u0000\uffff _x0041_'], rows: [] }]),
  );
  expect(strFromU8(entries['xl/sharedStrings.xml'])).toContain('> _x005F_x0041_<');
});

test('a workbook of several chunks yields to the event loop and reads back unchanged', async () => {
  const header = Array.from({ length: 28 }, (_, columnIndex) => `Column ${columnIndex}`);
  const rows = Array.from({ length: 300 }, (_, rowIndex) =>
    header.map(
      (_, columnIndex) =>
        [`𠮷 & "${rowIndex}"\n<${columnIndex}>`, null, rowIndex / 4 - 9, '007'][(rowIndex + columnIndex) % 4],
    ),
  );
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  const bytes = await buildWorkbook([
    { name: 'Q & A', header, rows },
    { name: 'Empty', header, rows: [] },
  ]);
  expect(onTimeout).toHaveBeenCalled();
  expect(await readExcelFile(bytes.buffer)).toEqual([
    { sheet: 'Q & A', data: [header, ...rows] },
    { sheet: 'Empty', data: [header] },
  ]);
});

test('a printable document escapes its title and cells', () => {
  const markup = buildHtmlDocument('<script>', buildHtmlTable(table));
  expect(markup).not.toMatch(/<script>|<b>/);
  expect(markup).toContain('&#60;b&#62;Ana');
});
