import { z } from 'zod';

import type { TableInfo, TableRow } from '@/db/backup';
import type { ImageRow } from '@/db/images/tables';
import { BackupError } from '@/domain/backup';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const PREFERENCES_ENTRY_NAME = 'preferences.json';

export const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  rowCounts: z.record(z.string(), z.int()),
});
export type Manifest = z.output<typeof manifestSchema>;

export function getTableEntryName(table: TableInfo): string {
  return `tables/${table.name}.jsonl`;
}

export function getImageEntryName({ id, mimeType }: ImageRow): string {
  return `images/${id}.${mimeType.replace('image/', '')}`;
}

/** Returns null if `entryName` does not name an image. The id is a row's key, never part of a path. */
export function parseImageId(entryName: string): string | null {
  return /^images\/(.+)\.\w+$/.exec(entryName)?.[1] ?? null;
}

export function serializeRows({ columnNames }: TableInfo, rows: TableRow[]): string {
  return rows.map((row) => `${JSON.stringify(row, columnNames)}\n`).join('');
}

function parseJson<Schema extends z.ZodType>(schema: Schema, text: string): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The cause is omitted because its message can quote a record.
    throw new BackupError('invalidContent', 'An entry is not JSON of the expected shape');
  }
}

export async function parseJsonEntry<Schema extends z.ZodType>(
  schema: Schema,
  chunks: AsyncIterable<Uint8Array>,
): Promise<z.output<Schema>> {
  const decoder = new TextDecoder();
  let text = '';
  for await (const chunk of chunks) text += decoder.decode(chunk, { stream: true });
  return parseJson(schema, text);
}

const sqlValueSchema = z.custom<TableRow[string]>(
  (value) => value === null || typeof value === 'string' || typeof value === 'number',
);

/** Yields the rows of a table's entry. Every row must have exactly the table's columns. */
export async function* parseRowBatches(
  { columnNames }: TableInfo,
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<TableRow[]> {
  const rowSchema = z.strictObject(Object.fromEntries(columnNames.map((name) => [name, sqlValueSchema])));
  const decoder = new TextDecoder();
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = decoder.decode(chunk, { stream: true }).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop()!;
    yield lines.map((line) => parseJson(rowSchema, line));
  }
  if (partialLine !== '') yield [parseJson(rowSchema, partialLine)];
}
