import { expandMaskLetters, type SearchQuery } from '@vanity/core/rules/search';
import { EQUALITY_FILTERS } from '@vanity/core/rules/search-match';
import type { DigitsTerm, SearchText } from '@vanity/core/rules/search-text';
import { sql, type RawBuilder } from 'kysely';

export type Condition = RawBuilder<boolean>;

export function joinConditions(conditions: Condition[]): Condition {
  return conditions.length > 0 ? sql`${sql.join(conditions, sql` AND `)}` : sql`true`;
}

function toLikePattern(mask: string): string {
  return mask.replace(/[?XYZ]/g, '_').replaceAll('*', '%');
}

/** `mask` covers the whole number. */
function buildLetterConditions(mask: string): Condition[] {
  // A letter between two stars has no fixed position.
  if (/\*.*[XYZ].*\*/.test(mask))
    return [sql`value LIKE ANY(${expandMaskLetters(mask).map(toLikePattern)})`];

  const digitByLetter = new Map<string, RawBuilder<string>>();
  const equalities: Condition[] = [];
  const inequalities: Condition[] = [];
  for (const { 0: letter, index } of mask.matchAll(/[XYZ]/g)) {
    const digit = mask.includes('*', index)
      ? sql<string>`substr(value, ${index + 1}, 1)`
      : sql<string>`substr(value, octet_length(value) - ${mask.length - 1 - index}, 1)`;
    const boundDigit = digitByLetter.get(letter);
    if (boundDigit) {
      equalities.push(sql`${digit} = ${boundDigit}`);
    } else {
      for (const otherDigit of digitByLetter.values())
        inequalities.push(sql`${digit} <> ${otherDigit}`);
      digitByLetter.set(letter, digit);
    }
  }
  return [...equalities, ...inequalities];
}

function buildMaskConditions(mask: string): Condition[] {
  if (mask.includes('*'))
    return [sql`value LIKE ${toLikePattern(mask)}`, ...buildLetterConditions(mask)];
  return [
    sql`(type <> 'plate' OR octet_length(value) = ${mask.length})`,
    ...buildMaskConditions(`*${mask}`),
  ];
}

export function buildNumericCodeCondition({ numericCodePlate: plate }: DigitsTerm): Condition {
  return plate
    ? sql`(value = ${plate.value} AND plate_code IS NOT DISTINCT FROM ${plate.plateCode})`
    : sql`false`;
}

export function buildExactCondition(term: DigitsTerm): Condition {
  return sql`(value IN (${term.digits}, ${term.exactValue}) OR ${buildNumericCodeCondition(term)})`;
}

/** Tests everything but the status. It reads only columns that the sort indexes include. */
export function buildSearchCondition(query: SearchQuery, text: SearchText): Condition {
  const { term } = text;
  const conditions = EQUALITY_FILTERS.filter((name) => query[name]).map(
    (name): Condition => sql`${sql.ref(name)} = ${query[name]}`,
  );
  if (text.region) conditions.push(sql`region = ${text.region}`);
  if (text.plateCode) conditions.push(sql`plate_code = ${text.plateCode}`);
  if (query.pattern) conditions.push(sql`patterns @> ${[query.pattern]}`);
  if (query.digitCount) conditions.push(sql`octet_length(value) = ${query.digitCount}`);
  if (query.prefix) conditions.push(sql`value LIKE ${`${query.prefix}%`}`);
  if (query.minPrice) conditions.push(sql`shown_price >= ${query.minPrice}`);
  if (query.maxPrice) conditions.push(sql`shown_price <= ${query.maxPrice}`);
  if (term?.kind === 'mask') conditions.push(...buildMaskConditions(term.mask));
  if (term?.kind === 'digits')
    conditions.push(sql`(value LIKE ${`%${term.digits}%`} OR ${buildNumericCodeCondition(term)})`);
  return joinConditions(conditions);
}
