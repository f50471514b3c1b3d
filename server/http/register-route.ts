import { uuidInput, type EndpointDefinition } from '@vanity/core/api/definition';
import { ENDPOINTS, type EndpointKey } from '@vanity/core/api/endpoints';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { getErrorCode } from '../db/connection-errors.ts';
import { readIdempotencyKey, type Idempotency } from '../db/idempotency.ts';
import { consumeRateLimit } from '../db/rate-limits.ts';
import { authenticateToken, type SessionUser } from '../db/sessions.ts';
import type { FileReply, Route, RouteRequest, Upload } from '../define.ts';
import { createKeyedHash } from '../signing.ts';
import { getRequestTranslator } from './language.ts';

declare module 'fastify' {
  interface FastifyRequest {
    user: SessionUser | null;
  }
}

const BYTES_PER_MEGABYTE = 1024 * 1024;

async function authorizeRequest(
  context: Context,
  { access, rateLimit }: EndpointDefinition,
  request: FastifyRequest,
): Promise<void> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const user = token ? await authenticateToken(context, token) : null;
  request.user = user;
  if (access !== 'public') {
    if (!user) throw new RefusalError('unauthenticated');
    if (access === 'moderator' && user.role !== 'moderator') throw new RefusalError('forbidden');
    if (access !== 'signed_in' && user.status === 'suspended')
      throw new RefusalError('account_suspended');
  }
  if (rateLimit)
    await consumeRateLimit(context, rateLimit, user && access !== 'public' ? user.id : request.ip);
}

function readIdempotency(
  context: Context,
  { headers, user, method, url, body }: FastifyRequest,
): Idempotency | null {
  const key = readIdempotencyKey(headers);
  if (!user || !key) return null;
  // The hash is keyed because a body can hold a password.
  const requestHash = createKeyedHash(context, 'request', JSON.stringify([method, url, body]));
  return { userId: user.id, key, requestHash };
}

async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  try {
    const file = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (file) return { fileName: file.filename, content: await file.toBuffer() };
  } catch (error) {
    if (getErrorCode(error) === 'FST_REQ_FILE_TOO_LARGE') {
      throw new RefusalError('file_too_large', {
        field: 'file',
        megabytes: maxBytes / BYTES_PER_MEGABYTE,
      });
    }
  }
  throw new RefusalError('file_required', { field: 'file' });
}

function isFileReply(result: object): result is FileReply {
  return 'contentType' in result;
}

function sendFile(
  reply: FastifyReply,
  { content, contentType, fileName, cacheControl }: FileReply,
): FastifyReply {
  if (fileName) reply.header('content-disposition', `attachment; filename="${fileName}"`);
  if (cacheControl) reply.header('cache-control', cacheControl);
  return reply.type(contentType).send(content);
}

function buildSchema(endpoint: EndpointDefinition, path: string): FastifySchema {
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}${endpoint.isOwnerOnly ? ', owner only' : ''}.`,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    ...(path.includes(':id') && { params: z.object({ id: endpoint.id ?? uuidInput }) }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.maxUploadBytes !== undefined && { consumes: ['multipart/form-data'] }),
    ...(endpoint.reply !== 'file' && { response: { 200: endpoint.reply } }),
  };
}

interface ValidatedRequest {
  Params: { id?: string };
  Querystring: RouteRequest<EndpointKey>['query'];
  Body: RouteRequest<EndpointKey>['body'];
}

/** Registers `route` with the access check, validation and reply filter of its endpoint. */
export async function registerRoute(
  http: FastifyInstance,
  context: Context,
  route: Route,
): Promise<void> {
  const endpoint: EndpointDefinition = ENDPOINTS[route.key];
  const [method = '', path = ''] = route.key.split(' ');
  // Each route has its own scope, so that a raw body parser applies to that route alone.
  await http.register(async (scope) => {
    if (endpoint.hasRawBody) {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
        done(null, body),
      );
    }
    scope.route<ValidatedRequest>({
      method,
      url: path,
      schema: buildSchema(endpoint, path),
      onRequest: (request, reply) => {
        reply.headers({ 'cache-control': 'no-store', 'x-server-time': context.getNow() });
        return authorizeRequest(context, endpoint, request);
      },
      handler: async (request, reply) => {
        const routeRequest = {
          id: request.params.id ?? '',
          query: request.query,
          body: endpoint.maxUploadBytes
            ? await readUpload(request, endpoint.maxUploadBytes)
            : request.body,
          user: request.user,
          translator: getRequestTranslator(request),
          idempotency: readIdempotency(context, request),
          headers: request.headers,
          ip: request.ip,
        };
        // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the endpoint's schemas and access check establish this type.
        const result = await route.handle(context, routeRequest as RouteRequest<EndpointKey>);
        return isFileReply(result) ? sendFile(reply, result) : result;
      },
    });
  });
}
