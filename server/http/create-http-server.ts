import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { MINUTE_MS } from '@vanity/core/rules/time';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { isDatabaseUnavailable } from '../db/connection-errors.ts';
import type { Route } from '../define.ts';
import { registerApiDocs } from './api-docs.ts';
import { registerAppLinks } from './app-links.ts';
import { registerTextCompression } from './compression.ts';
import { registerConnectionDraining } from './connection-draining.ts';
import { convertErrorToRefusal, sendRefusal } from './refusals.ts';
import { registerRoute } from './register-route.ts';
import { registerSecurityHeaders } from './security-headers.ts';
import { registerRequestValidation } from './validation.ts';
import { registerWebApp } from './web-app.ts';

const MAX_BODY_BYTES = 1024 * 1024;
/** Long enough to receive the largest photo over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

export async function createHttpServer(
  context: Context,
  routes: Route[],
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const http = Fastify({
    loggerInstance,
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: (_address, hop) => hop < context.settings.trustedProxyCount,
    frameworkErrors: (_error, request, reply) =>
      void sendRefusal(request, reply, { code: 'invalid_request' }),
  });
  http.decorateRequest('user', null);
  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  registerSecurityHeaders(http, context.settings);
  registerTextCompression(http);
  registerConnectionDraining(http);

  registerRequestValidation(http);
  // Parsing drops every field that the endpoint's reply does not declare.
  http.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );

  // HTTP clients often send a Content-Type with no body, which Fastify would refuse.
  http.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding'])
      delete headers['content-type'];
    done();
  });
  http.setErrorHandler((error, request, reply) => {
    const refusal = convertErrorToRefusal(error);
    if (refusal) return sendRefusal(request, reply, refusal);
    context.reportError(error, request.user?.id, request.id);
    const code = isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error';
    return sendRefusal(request, reply, { code });
  });
  http.setNotFoundHandler((request, reply) => sendRefusal(request, reply, { code: 'not_found' }));

  await http.register(multipart);
  await registerApiDocs(http);
  for (const route of routes) await registerRoute(http, context, route);
  registerAppLinks(http, context.settings);
  await registerWebApp(http, context);
  return http;
}
