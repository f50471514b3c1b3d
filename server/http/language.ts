import type { Translator } from '@vanity/core/locales/translator';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { TRANSLATORS } from '../translators.ts';

export function getRequestTranslator(request: FastifyRequest): Translator {
  return new Negotiator(request).language(['en', 'ar']) === 'ar' ? TRANSLATORS.ar : TRANSLATORS.en;
}
