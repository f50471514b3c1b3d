import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { brotliCompress, constants, createGzip, gzip, gzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** A smaller reply fits in one packet, so compressing it saves no time. */
const MIN_COMPRESSED_LENGTH = 1400;
const COMPRESSED_CONTENT_TYPE = /^(image\/(png|jpeg|webp|gif|avif)|font\/woff)/;

const FILE_COMPRESSORS = {
  // The first request for a file waits for it, which rules out the much slower qualities 10 and 11.
  br: (content: Buffer) =>
    promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gzip: (content: Buffer) => promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
};

/** Returns the first of `encodings` that the client accepts, and declares it on the reply. */
function negotiateEncoding<Encoding extends string>(
  request: FastifyRequest,
  reply: FastifyReply,
  encodings: Encoding[],
): Encoding | undefined {
  const acceptedEncodings = new Negotiator(request).encodings(encodings);
  const encoding = encodings.find((candidate) => acceptedEncodings.includes(candidate));
  reply.header('vary', [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', '));
  if (encoding) reply.header('content-encoding', encoding).removeHeader('content-length');
  return encoding;
}

/** Compresses JSON and HTML replies. */
export function registerTextCompression(http: FastifyInstance): void {
  http.addHook('onSend', (request, reply, payload, done) => {
    // A stream in reply to GET is a static file, which has its own hook.
    const isJsonStream =
      payload instanceof Readable &&
      String(reply.getHeader('content-type')).startsWith('application/json') &&
      request.method === 'POST';
    if (isJsonStream && negotiateEncoding(request, reply, ['gzip']))
      return done(null, payload.pipe(createGzip({ level: constants.Z_BEST_SPEED })));
    const isLongText = typeof payload === 'string' && payload.length >= MIN_COMPRESSED_LENGTH;
    if (!isLongText || !negotiateEncoding(request, reply, ['gzip'])) return done(null, payload);
    // On the thread pool, replies would queue behind photo resizing and password hashing.
    done(null, gzipSync(payload, { level: constants.Z_BEST_SPEED }));
  });
}

/** Returns an `onSend` hook that compresses each static file once and keeps the result in memory. */
export function createFileCompressionHook() {
  const cache = new Map<string, Promise<Buffer>>();
  return async (
    request: FastifyRequest<{ Params: { '*': string } }>,
    reply: FastifyReply,
    payload: unknown,
  ): Promise<unknown> => {
    const isFile = payload instanceof Readable && reply.statusCode === 200;
    if (!isFile || request.method !== 'GET') return payload;
    if (COMPRESSED_CONTENT_TYPE.test(String(reply.getHeader('content-type')))) return payload;
    const encoding = negotiateEncoding(request, reply, ['br', 'gzip']);
    if (!encoding) return payload;

    const key = [encoding, path.normalize(request.params['*']), reply.getHeader('etag')].join();
    if (!cache.has(key)) {
      const content = await buffer(payload);
      // A concurrent request may have started compressing while this one was reading.
      if (!cache.has(key)) cache.set(key, FILE_COMPRESSORS[encoding](content));
    }
    payload.destroy();
    return cache.get(key);
  };
}
