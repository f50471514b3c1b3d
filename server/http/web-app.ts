import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { addLinkPreview } from '../views/link-preview.ts';
import { getRequestTranslator } from './language.ts';

/** Serves the browser app's files, and its page for every screen's address. */
export async function registerWebApp(http: FastifyInstance, context: Context): Promise<void> {
  const root = context.settings.webAppDirectory;
  if (root === null) return;
  await http.register(fastifyStatic, { root, serve: false });
  http.get<{ Params: { '*': string } }>(
    '/*',
    { schema: { hide: true } },
    async (request, reply) => {
      const relativePath = request.params['*'];
      if (/^(v1|dev)\//.test(relativePath)) return reply.callNotFound();
      if (path.extname(relativePath) !== '') return reply.sendFile(relativePath);
      const page = await readFile(path.join(root, 'index.html'), 'utf8');
      const translator = getRequestTranslator(request);
      return reply
        .type('text/html; charset=utf-8')
        .send(await addLinkPreview(context, { page, relativePath, translator }));
    },
  );
}
