import type { z } from 'zod';

import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import { settingsSchema } from '@/domain/settings';
import { parseInput } from '@/domain/validation';

import type { SettingTables } from './tables';

/**
 * Returns the repository of one group of settings, stored as JSON under `key`.
 * Every field of `schema` needs a default. Backups include `settings` and omit `deviceSettings`.
 */
export function createSettingStore<Schema extends z.ZodObject>(
  table: keyof SettingTables,
  key: string,
  schema: Schema,
) {
  const selectValue = prepareQuery()((builder) =>
    builder.selectFrom(table).select('value').where('key', '=', key),
  );

  async function read(database: Database): Promise<z.output<Schema>> {
    const [row] = await selectValue(database);
    return schema.parse(row ? JSON.parse(row.value) : {});
  }

  async function update(database: Database, changes: Partial<z.input<Schema>>): Promise<void> {
    const value = JSON.stringify(
      parseInput(schema, { ...(await read(database)), ...changes } as z.input<Schema>),
    );
    await database
      .insertInto(table)
      .values({ key, value })
      .onConflict((conflict) => conflict.doUpdateSet({ value }))
      .execute();
  }

  return { read, update };
}

export const generalSettings = createSettingStore('settings', 'general', settingsSchema);
