import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { getErrorCode } from '../db/connection-errors.ts';
import { addLinkPreview } from '../views/link-preview.ts';
import { createFileCompressionHook } from './compression.ts';
import { getRequestTranslator } from './language.ts';

const SERVER_PATH = /^(v1|dev|metrics|\.well-known)(\/|$)/;
/** Expo puts the MD5 of a file's content in its name, as in `main-HASH.js` and `icon.HASH@2x.png`. */
const HASHED_FILE_NAME = /[.-][\da-f]{32}[.@][^/]+$/;

async function readPage(root: string): Promise<string> {
  try {
    return await readFile(path.join(root, 'index.html'), 'utf8');
  } catch (error) {
    // A build in progress has emptied the directory.
    throw getErrorCode(error) === 'ENOENT' ? new RefusalError('service_unavailable') : error;
  }
}

/** Serves the browser app's files, and its page for every screen's address. */
export async function registerWebApp(http: FastifyInstance, context: Context): Promise<void> {
  const root = context.settings.webAppDirectory;
  if (root === null) return;
  await http.register(fastifyStatic, {
    root,
    serve: false,
    acceptRanges: false,
    dotfiles: 'ignore',
  });
  http.get<{ Params: { '*': string } }>(
    '/*',
    { schema: { hide: true }, onSend: createFileCompressionHook() },
    async (request, reply) => {
      const relativePath = request.params['*'];
      if (SERVER_PATH.test(relativePath)) return reply.callNotFound();
      if (HASHED_FILE_NAME.test(relativePath))
        return reply.sendFile(relativePath, { maxAge: '1y', immutable: true });
      if (path.extname(relativePath) !== '') return reply.sendFile(relativePath);
      const page = await readPage(root);
      const translator = getRequestTranslator(request);
      return reply
        .type('text/html; charset=utf-8')
        .headers({ 'cache-control': 'no-cache', vary: 'accept-language' })
        .send(await addLinkPreview(context, { page, relativePath, translator }));
    },
  );
}
