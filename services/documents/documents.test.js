import { strFromU8, unzipSync } from 'fflate';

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

test('a workbook escapes typed text that looks like an Excel character escape', async () => {
  const entries = unzipSync(await buildWorkbook([{ name: 'Notes', header: ['Note'], rows: [['_x0041_']] }]));
  expect(strFromU8(entries['xl/sharedStrings.xml'])).toContain('>_x005F_x0041_<');
});

test('a printable document escapes its title and cells', () => {
  const markup = buildHtmlDocument('<script>', buildHtmlTable(table));
  expect(markup).not.toMatch(/<script>|<b>/);
  expect(markup).toContain('&#60;b&#62;Ana');
});
