import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves a reference at `/v1/docs`, and OpenAPI at `/v1/docs/json`, for routes registered later. */
export async function registerApiDocs(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      info: {
        title: 'Vanity Number Marketplace',
        version: '1',
        description:
          'A refusal is a 4xx with `{ error: { code, message } }`, worded in the `Accept-Language`. ' +
          'A write may carry `Idempotency-Key`. An upload is one multipart part named `file`.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await http.register(swaggerUi, { routePrefix: '/v1/docs' });
}
