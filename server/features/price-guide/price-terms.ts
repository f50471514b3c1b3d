import type { VanityNumber } from '@vanity/core/rules/numbers';
import { USUAL_PLATE_CODES } from '@vanity/core/rules/regions';
import type { NumberTraits } from './number-traits.ts';
import type { Term } from './regression.ts';

const TYPICAL_DIGIT_COUNTS = { plate: 4, mobile: 7, landline: 7 };
/** The sum of the shape scores of a moderately patterned number. */
const TOTAL_SCORE_SCALE = 10;

function createTerm(name: string, priorDeviation: number, value = 1): Term {
  return { name, priorVariance: priorDeviation ** 2, value };
}

/** Replaces each digit by the index of its first occurrence: 7117 and 5225 both give `0110`. */
function getDigitMask(digits: string): string {
  return digits.replace(/\d/g, (digit) => digits.indexOf(digit).toString(36));
}

function getCodeTerms({ region, plateCode }: VanityNumber): Term[] {
  if (region === null || plateCode === null) return [];
  // Numeric codes outside an emirate's usual ones belong to motorcycles and classic cars.
  const isOtherVehicleClass =
    /^\d+$/.test(plateCode) && !USUAL_PLATE_CODES[region].includes(plateCode);
  return [
    { ...createTerm(`code:${region}:${plateCode}`, 0.07), hasHeavyTail: true },
    createTerm('other vehicle class', 1, Number(isOtherVehicleClass)),
  ];
}

function getShapeTerms({ series, digits, shapeClass, shapeScores }: NumberTraits): Term[] {
  // Every sale informs the terms of the total, so they extrapolate to shapes that rarely sell.
  const totalScore = shapeScores.reduce((sum, score) => sum + score, 0) / TOTAL_SCORE_SCALE;
  return [
    createTerm('total score', 0.5, totalScore),
    createTerm('squared total score', 0.3, totalScore ** 2),
    createTerm(`series total score:${series}`, 0.2, totalScore),
    createTerm(`digit count total score:${digits.length}`, 0.2, totalScore),
    createTerm(`shape class:${shapeClass}`, 0.15),
    createTerm(`roundness:${digits.length}:${digits.search(/0*$/)}`, 0.15),
    createTerm(`mask:${getDigitMask(digits)}`, 0.1),
    ...shapeScores.flatMap((score, index) => [
      createTerm(`shape score:${index}`, 0.1, score),
      createTerm(`series shape score:${series}:${index}`, 0.04, score),
    ]),
  ];
}

/**
 * Returns the terms that add up to a number's log price. Specific terms have narrower priors than
 * general ones, so a series or shape with few sales stays close to the rest of the market.
 */
export function getPriceTerms(number: VanityNumber, traits: NumberTraits): Term[] {
  const { series, digits, segment } = traits;
  const extraDigitCount = digits.length - TYPICAL_DIGIT_COUNTS[number.type];
  return [
    createTerm('intercept', 2),
    createTerm(`series:${series}`, 0.6),
    createTerm('extra digits', 1, extraDigitCount),
    createTerm(`series extra digits:${series}`, 0.25, extraDigitCount),
    createTerm(`digit count:${digits.length}`, 0.4),
    createTerm(`segment:${segment}`, 0.2),
    ...getShapeTerms(traits),
    ...getCodeTerms(number),
  ].filter(({ value }) => value !== 0);
}
