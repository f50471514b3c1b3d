import type { Translator } from '@vanity/core/locales/translator';
import escapeHtml from 'escape-html';
import type { Context } from '../context.ts';

interface PageRequest {
  page: string;
  relativePath: string;
  translator: Translator;
}

/** Returns the browser app's page with the metadata that link previews read. */
export async function addLinkPreview(
  _context: Context,
  { page, translator }: PageRequest,
): Promise<string> {
  const title = escapeHtml(translator.translate('number.appName'));
  return page.replace('</head>', () => `<meta property="og:title" content="${title}"></head>`);
}
