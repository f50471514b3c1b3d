import type { Timestamp } from '@vanity/core/rules/time';
import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { DB } from './db/row-types.ts';
import type { Ports } from './ports.ts';
import type { ServerSettings } from './settings.ts';

export interface Context {
  db: Kysely<DB>;
  pool: Pool;
  settings: ServerSettings;
  ports: Ports;
  log: Logger;
  getNow: () => Timestamp;
  /** Logs an unexpected error and sends it to the `ErrorReporter`. */
  reportError: (error: unknown, userId?: string | null, requestId?: string) => void;
}

/** Returns a getter for in-memory state that is created once for each server instance. */
export function defineServerState<State>(
  createState: (context: Context) => State,
): (context: Context) => State {
  const states = new WeakMap<Pool, State>();
  return (context) => {
    const state = states.get(context.pool) ?? createState(context);
    states.set(context.pool, state);
    return state;
  };
}
