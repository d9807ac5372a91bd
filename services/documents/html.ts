import { THEMES_BY_NAME } from '@/constants/theme';

import type { CellValue, Table } from './workbook';

/** Markup in which all text is already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = CellValue | false | Html | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value except nested `Html`. */
export function buildHtml(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}

/** Columns that contain a number are aligned right. */
export function buildHtmlTable({ header, rows }: Table): Html {
  const classNames = header.map((_, index) =>
    rows.some((row) => typeof row[index] === 'number') ? 'number' : '',
  );
  const headerCells = header.map((label, index) => buildHtml`<th class="${classNames[index]}">${label}</th>`);
  const bodyRows = rows.map(
    (row) =>
      buildHtml`<tr>${row.map((value, index) => buildHtml`<td class="${classNames[index]}">${value}</td>`)}</tr>`,
  );
  return buildHtml`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

const { colors } = THEMES_BY_NAME.light;

const PRINT_CSS = `
  @page { margin: 14mm; }
  body { margin: 0; font: 13px/1.4 system-ui, sans-serif; color: ${colors.text}; -webkit-print-color-adjust: exact; }
  h1 { margin: 0 0 16px; padding-bottom: 8px; border-bottom: 3px solid ${colors.gold}; font-size: 24px; }
  h1, h2 { color: ${colors.accent}; break-after: avoid; }
  h2 { margin: 20px 0 8px; font-size: 17px; }
  h1, h2, p, td { overflow-wrap: anywhere; }
  section, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4px 8px; border-bottom: 1px solid ${colors.divider}; text-align: left; }
  th { background: ${colors.raisedSurface}; }
  .number { text-align: right; }`;

/** Returns a self-contained printable document. Its content security policy forbids every request. */
export function buildHtmlDocument(title: string, body: Html): string {
  return buildHtml`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${title}</title><style>${{ markup: PRINT_CSS }}</style></head><body><h1>${title}</h1>${body}</body></html>`
    .markup;
}
