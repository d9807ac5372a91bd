// The parts of an .xlsx package (ECMA-376) other than its worksheets.

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_NAMESPACE = `${SCHEMA_URL}/officeDocument/2006/relationships`;
export const SPREADSHEET_NAMESPACE = `${SCHEMA_URL}/spreadsheetml/2006/main`;

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Indexes into `cellXfs`. */
export const CELL_STYLES = { text: 1, wrappedText: 2, number: 3, textHeader: 4, numberHeader: 5 };

function buildCellFormat(numberFormatId: number, fontId: number, alignment: string): string {
  return `<xf numFmtId="${numberFormatId}" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment ${alignment}/></xf>`;
}

// Number format 49 is Text, which keeps `=1+1` from becoming a formula when the cell is edited.
const STYLES_XML = `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="6">
${buildCellFormat(0, 0, '')}
${buildCellFormat(49, 0, 'vertical="top"')}
${buildCellFormat(49, 0, 'vertical="top" wrapText="1"')}
${buildCellFormat(0, 0, 'horizontal="center" vertical="top"')}
${buildCellFormat(0, 1, 'horizontal="left"')}
${buildCellFormat(0, 1, 'horizontal="center"')}
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Removes the characters that XML forbids. `_x005F_` keeps Excel from decoding typed `_xHHHH_` as a character. */
function escapeText(text: string): string {
  return text
    .replace(/[^\t\n\r -\ufffd]/g, '')
    .replace(/[&<>"]/g, (character) => XML_ENTITIES[character])
    .replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');
}

function buildRelationshipsXml(parts: { type: string; path: string }[]): string {
  const elements = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

export function getWorksheetPath(sheetIndex: number): string {
  return `worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Returns the XML of each part that does not depend on the cells, keyed by its path in the ZIP. */
export function buildPackageParts(sheetNames: string[]): Record<string, string> {
  const parts = [
    ...sheetNames.map((_, index) => ({ type: 'worksheet', path: getWorksheetPath(index) })),
    { type: 'styles', path: 'styles.xml' },
    { type: 'sharedStrings', path: 'sharedStrings.xml' },
  ];
  const overrides = [{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMA_URL}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': buildRelationshipsXml([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/_rels/workbook.xml.rels': buildRelationshipsXml(parts),
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/styles.xml': STYLES_XML,
  };
}

export function* generateSharedStringsXml(texts: Iterable<string>): Generator<string> {
  yield `<sst xmlns="${SPREADSHEET_NAMESPACE}">`;
  for (const text of texts) yield `<si><t xml:space="preserve">${escapeText(text)}</t></si>`;
  yield '</sst>';
}
