import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { RefusalError } from '@vanity/core/rules/refusal';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { Route } from '../define.ts';
import { convertErrorToRefusal, convertIssueToRefusal, sendRefusal } from './refusals.ts';
import { registerRoute } from './register-route.ts';
import { registerWebApp } from './web-app.ts';

const MAX_BODY_BYTES = 1024 * 1024;

export async function createHttpServer(
  context: Context,
  routes: Route[],
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const http = Fastify({
    loggerInstance,
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: (_address, hop) => hop < context.settings.trustedProxyCount,
    frameworkErrors: (_error, request, reply) =>
      void sendRefusal(request, reply, { code: 'invalid_request' }),
  });
  http.decorateRequest('user', null);

  http.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const result = schema.safeParse(input ?? {}, { reportInput: true });
    if (result.success) return { value: result.data };
    if (httpPart === 'params') return { error: new RefusalError('not_found') };
    const refusal = convertIssueToRefusal(result.error.issues[0]);
    return { error: new RefusalError(refusal.code, refusal) };
  });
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
    if (!refusal) context.reportError(error, request.user?.id);
    return sendRefusal(request, reply, refusal ?? { code: 'internal_error' });
  });
  http.setNotFoundHandler((request, reply) => sendRefusal(request, reply, { code: 'not_found' }));

  await http.register(multipart);
  await http.register(swagger, {
    openapi: {
      info: { title: 'Vanity Number Marketplace', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  for (const route of routes) await registerRoute(http, context, route);
  await registerWebApp(http, context);
  return http;
}
