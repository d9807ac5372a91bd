export type SqlBoolean = 0 | 1;

/** The stored form of `Model`: SQLite has no boolean type. */
export type Row<Model> = { [Key in keyof Model]: Model[Key] extends boolean ? SqlBoolean : Model[Key] };

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}
