import { parseNumber } from '@vanity/core/rules/numbers';
import { unwrapResult } from '@vanity/core/rules/refusal';
import { getUaeDate } from '@vanity/core/rules/time';
import { defineRoute } from '../../define.ts';
import { estimatePrice } from './estimate-price.ts';
import { getModels } from './model-cache.ts';

export default defineRoute('GET /v1/price-guide', async (context, { query }) => {
  const number = unwrapResult(parseNumber(query));
  return estimatePrice(await getModels(context), number, getUaeDate(context.getNow()));
});
