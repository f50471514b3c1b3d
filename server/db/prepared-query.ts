import { hash } from 'node:crypto';
import type { CompiledQuery } from 'kysely';
import type { PoolClient } from 'pg';
import type { Context } from '../context.ts';

/** A transaction has a `client`. Outside one, queries use the pool. */
type QueryScope = Context & { client?: PoolClient };

function toCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

function toStatement({ sql: text, parameters }: CompiledQuery): { name: string; text: string } {
  if (parameters.length > 0) throw new Error(`A prepared query must bind no values: ${text}`);
  return { name: hash('sha256', text, 'base64url'), text };
}

/**
 * Defines a hot query that is compiled once, and parsed once per connection. It refers to its
 * arguments as `$1`, `$2` and so on, and lists its columns: a migration would invalidate `*`.
 *
 * In a transaction, a call sends its statement before it returns, so the calls in one
 * `Promise.all` share a round trip and PostgreSQL executes them in order.
 */
export function definePreparedQuery<Row>(
  compileQuery: (context: Context) => CompiledQuery<Row>,
): (scope: QueryScope, ...values: unknown[]) => Promise<Row[]> {
  let statement: ReturnType<typeof toStatement> | undefined;
  return async (scope, ...values) => {
    statement ??= toStatement(compileQuery(scope));
    const connection = scope.client ?? scope.pool;
    const { fields, rows } = await connection.query({ ...statement, values, rowMode: 'array' });
    const columns = fields.map(({ name }) => toCamelCase(name));
    return rows.map((cells) => {
      const row: Record<string, unknown> = {};
      for (const [index, column] of columns.entries()) row[column] = cells[index];
      // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- Kysely infers `Row` from the selected columns.
      return row as Row;
    });
  };
}
