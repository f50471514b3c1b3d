import type { FastifyRequest } from 'fastify';
import { getErrorCode } from '../db/connection-errors.ts';

export const LOG_SERIALIZERS = {
  // The query string can hold a photo URL's signature.
  req: (request: FastifyRequest) => ({ method: request.method, path: request.url.split('?')[0] }),
  // The other properties of a database error can hold row values.
  err: (error: Error) => ({
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack,
  }),
};
