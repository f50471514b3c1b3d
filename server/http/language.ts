import type { Translator } from '@vanity/core/locales/translator';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { TRANSLATORS } from '../translators.ts';

/** Negotiator's own matching ranks an exact tag above an earlier one, so `ar-AE,en` would be English. */
export function getRequestTranslator(request: FastifyRequest): Translator {
  for (const tag of new Negotiator(request).languages()) {
    const [language] = tag.toLowerCase().split(/[-_]/);
    if (language === 'ar' || language === 'en') return TRANSLATORS[language];
  }
  return TRANSLATORS.en;
}
