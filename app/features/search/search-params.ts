import { PLATE_DIGIT_COUNTS } from '@vanity/core/locales/numbers';
import { SALE_MODES } from '@vanity/core/rules/listings';
import { parseAmount } from '@vanity/core/rules/money';
import { NUMBER_TYPES, parsePlateCode } from '@vanity/core/rules/numbers';
import { PATTERNS } from '@vanity/core/rules/patterns';
import { REGIONS } from '@vanity/core/rules/regions';
import { parsePhonePrefix, SEARCH_SORTS, type SearchQuery } from '@vanity/core/rules/search';
import { findOption, type SearchParams } from '../../navigation/routes.ts';

function parseParam(parse: (text: string) => unknown, param = ''): string | undefined {
  const result = parse(param);
  return typeof result === 'string' ? result : undefined;
}

/** Drops the parameters that are not valid. */
export function parseSearchParams(params: SearchParams = {}): SearchQuery {
  return {
    q: params.q?.trim() || undefined,
    type: findOption(NUMBER_TYPES, params.type),
    pattern: findOption(PATTERNS, params.pattern),
    saleMode: findOption(SALE_MODES, params.saleMode),
    region: findOption(REGIONS, params.region),
    plateCode: parseParam(parsePlateCode, params.plateCode),
    digitCount: findOption(PLATE_DIGIT_COUNTS, params.digitCount),
    prefix: parseParam(parsePhonePrefix, params.prefix),
    minPrice: parseParam(parseAmount, params.minPrice),
    maxPrice: parseParam(parseAmount, params.maxPrice),
    ownerVerified: params.ownerVerified === 'true' || undefined,
    status: params.status === 'sold' ? 'sold' : undefined,
    sort: findOption(SEARCH_SORTS, params.sort),
  };
}

export function toSearchParams(query: SearchQuery): SearchParams {
  return Object.fromEntries(
    Object.entries(query).flatMap(([name, value]) => (value ? [[name, String(value)]] : [])),
  );
}
