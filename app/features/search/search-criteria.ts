import { PLATE_DIGIT_COUNTS } from '@vanity/core/locales/numbers';
import type { Translator } from '@vanity/core/locales/translator';
import { isRefusal } from '@vanity/core/rules/refusal';
import type { SearchQuery } from '@vanity/core/rules/search';
import { formatSearchTerm, parseSearchText, type SearchText } from '@vanity/core/rules/search-text';
import { findOption } from '../../navigation/routes.ts';

export interface Criterion {
  label: string;
  /** The change to the query that removes this criterion. */
  removal: SearchQuery;
}

function describeTerm({ translate }: Translator, term: NonNullable<SearchText['term']>): string {
  if (term.kind === 'mask') return translate('search.maskCriterion', { mask: term.mask });
  if (term.numericCodePlate)
    return translate('search.plateOrDigitsCriterion', {
      ...term.numericCodePlate,
      digits: term.digits,
    });
  return translate('search.digitsCriterion', { digits: term.digits });
}

function listTextCriteria(translator: Translator, q: string): Criterion[] {
  const text = parseSearchText(q);
  if (isRefusal(text)) return [];
  const { region, plateCode, term } = text;
  const regionName = region && translator.translate(`number.${region}`);
  const parts = [
    ...(regionName ? [{ label: regionName, text: regionName }] : []),
    ...(plateCode
      ? [{ label: translator.translate('search.codeCriterion', { plateCode }), text: plateCode }]
      : []),
    ...(term ? [{ label: describeTerm(translator, term), text: formatSearchTerm(term) }] : []),
  ];
  return parts.map((part) => {
    // Without digits beside it, a code such as X would be read as a mask, so it becomes a filter.
    const isTermBesideCode = term && plateCode && part === parts.at(-1);
    if (isTermBesideCode) return { label: part.label, removal: { q: regionName ?? '', plateCode } };
    return {
      label: part.label,
      removal: { q: parts.flatMap((other) => (other === part ? [] : other.text)).join(' ') },
    };
  });
}

/** Describes how a query was read: first its text, then its filters. */
export function listCriteria(translator: Translator, query: SearchQuery): Criterion[] {
  const { translate } = translator;
  const digitCount = findOption(PLATE_DIGIT_COUNTS, String(query.digitCount));
  const filterLabels = {
    type: query.type && translate(`number.${query.type}`),
    region: query.region && translate(`number.${query.region}`),
    plateCode: query.plateCode && translate('search.codeCriterion', { plateCode: query.plateCode }),
    digitCount: digitCount && translate(`number.digits${digitCount}`),
    prefix: query.prefix && translate('search.prefixCriterion', { prefix: query.prefix }),
    pattern: query.pattern && translate(`number.${query.pattern}`),
    saleMode: query.saleMode && translate(`number.${query.saleMode}`),
    minPrice: query.minPrice && translate('search.minPriceCriterion', { amount: query.minPrice }),
    maxPrice: query.maxPrice && translate('search.maxPriceCriterion', { amount: query.maxPrice }),
    ownerVerified: query.ownerVerified && translate('listing.ownerVerified'),
    status: query.status === 'sold' && translate('search.soldNumbers'),
  };
  const filterCriteria = Object.entries(filterLabels).flatMap(([name, label]) =>
    label ? [{ label, removal: { [name]: undefined } }] : [],
  );
  return [...listTextCriteria(translator, query.q ?? ''), ...filterCriteria];
}
