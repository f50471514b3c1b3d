import { sql, type RawBuilder } from 'kysely';
import type { DB } from './row-types.ts';

/** `column = ANY(values)`. Unlike `IN`, it accepts an empty array and uses one parameter. */
export function isAnyOf(column: string, values: readonly (string | number)[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = ANY(${values})`;
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** A set of `table` rows sent as one JSON parameter, for statements of any row count. */
export function toRecordSet(
  table: keyof DB,
  columns: string[],
  rows: Record<string, unknown>[],
): RawBuilder<unknown> {
  const names = columns.map((column) => [toSnakeCase(column), column] as const);
  const records = rows.map((row) =>
    Object.fromEntries(names.map(([sqlName, column]) => [sqlName, row[column]])),
  );
  return sql`json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})`;
}

export function getIds(rows: { id: string }[]): string[] {
  return rows.map((row) => row.id);
}

export function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns an entry whose presence a foreign key or an earlier query guarantees. */
export function getEntry<Key extends string, Value>(map: Map<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`Expected an entry for key ${key}`);
  return value;
}
