import { NUMBER_TYPES, type TypedNumber } from '@vanity/core/rules/numbers';
import { REGIONS } from '@vanity/core/rules/regions';
import { EMPTY_NUMBER, type NumberFields } from '../state/drafts.ts';
import { findOption, type NumberParams } from './routes.ts';

export function toNumberParams({ type, value, plateCode, region }: TypedNumber): NumberParams {
  return type === 'plate'
    ? { type, value, plateCode: plateCode ?? '', region: region ?? EMPTY_NUMBER.region }
    : { type, value };
}

export function parseNumberParams({
  type,
  region,
  plateCode = '',
  value = '',
}: NumberParams = {}): NumberFields {
  return {
    type: findOption(NUMBER_TYPES, type) ?? EMPTY_NUMBER.type,
    region: findOption(REGIONS, region) ?? EMPTY_NUMBER.region,
    plateCode,
    value,
  };
}
