import type { Readable } from 'node:stream';
import type {
  EndpointKey,
  Endpoints,
  ParsedBody,
  ParsedQuery,
  Reply,
} from '@vanity/core/api/endpoints';
import type { Translator } from '@vanity/core/locales/translator';
import type { Context } from './context.ts';
import { runIdempotentTransaction, type Idempotency } from './db/idempotency.ts';
import type { SessionUser } from './db/sessions.ts';
import type { Transaction } from './db/transaction.ts';

export interface FileReply {
  content: Buffer | Readable;
  contentType: string;
  /** Makes browsers save the file under this ASCII name. */
  fileName?: string;
  cacheControl?: string;
}

/** A large reply that its handler has already filtered with the endpoint's schema and serialized. */
export interface SerializedJsonReply {
  content: Readable;
  contentType: 'application/json; charset=utf-8';
}

export interface Upload {
  fileName: string;
  content: Buffer;
}

export interface RouteRequest<Key extends EndpointKey> {
  /** The value of `:id` in the path. */
  id: string;
  query: ParsedQuery<Key>;
  body: Endpoints[Key] extends { maxUploadBytes: number }
    ? Upload
    : Endpoints[Key] extends { hasRawBody: true }
      ? Buffer
      : ParsedBody<Key>;
  user: Endpoints[Key]['access'] extends 'public' ? SessionUser | null : SessionUser;
  translator: Translator;
  idempotency: Idempotency | null;
  headers: Record<string, string | string[] | undefined>;
  ip: string;
}

type Handler<Key extends EndpointKey, Scope> = (
  scope: Scope,
  request: RouteRequest<Key>,
) => Promise<Reply<Key, FileReply> | SerializedJsonReply>;

export interface Route<Key extends EndpointKey = EndpointKey> {
  key: Key;
  handle: Handler<Key, Context>;
}

export interface Job {
  intervalMs: number;
  /** Processes one bounded batch and returns its size. */
  runBatch: (context: Context) => Promise<number>;
  /** After a batch of at least this size, the job repeats without waiting for `intervalMs`. */
  repeatThreshold: number;
}

/** The default export of a `*.route.ts` file under `features/`. */
export function defineRoute<Key extends EndpointKey>(
  key: Key,
  handle: Handler<Key, Context>,
): Route<Key> {
  return { key, handle };
}

/** A route that is one transaction and honours `Idempotency-Key`. */
export function defineTransactionRoute<Key extends EndpointKey>(
  key: Key,
  handle: Handler<Key, Transaction>,
): Route<Key> {
  return defineRoute(key, (context, request) =>
    runIdempotentTransaction(context, request.idempotency, (tx) => handle(tx, request)),
  );
}

/** The default export of a `*.job.ts` file under `features/`. */
export function defineJob(intervalMs: number, runBatch: Job['runBatch'], repeatThreshold = 1): Job {
  return { intervalMs, runBatch, repeatThreshold };
}
