import { getQuantile } from './quantile.ts';
import {
  encodeTerms,
  getFittedVariance,
  multiplyRow,
  solveRidge,
  type Regression,
  type SparseRow,
  type Term,
} from './regression.ts';

interface Sample {
  terms: Term[];
  target: number;
}

interface Observation<Item extends Sample = Sample> {
  sample: Item;
  row: SparseRow;
  /** From 1 for a typical observation to 0 for an outlier. */
  weight: number;
}

interface Residuals {
  residual: number;
  /** The residual and the fitted value's variance in a fit without this observation. */
  heldOutResidual: number;
  heldOutVariance: number;
}

/** Bounds the cost of a solve, which is cubic in the column count. */
const MAX_COLUMN_COUNT = 400;
const MIN_COLUMN_SUPPORT = 2;
/** The smallest count in which one outlier is a minority. */
const MIN_HEAVY_TAIL_SUPPORT = 3;
const INITIAL_HEAVY_TAIL_VARIANCE = 0.5 ** 2;
/** A heavy-tailed coefficient smaller than this gets its ordinary prior. */
const HEAVY_TAIL_THRESHOLD = 0.3;
const REWEIGHTING_COUNT = 4;
const PRIOR_NOISE = { variance: 0.2 ** 2, observationCount: 10 };
const MIN_NOISE_VARIANCE = 0.05 ** 2;
/** Converts a median absolute deviation to the standard deviation of a normal distribution. */
const MAD_SCALE = 1.4826;
/** The residual, in standard deviations, at which an observation's weight is one half. */
const OUTLIER_THRESHOLD = 2;
/** The most that one observation may shift its own fitted value. */
const MAX_INFLUENCE = 0.05;

/** Keeps the terms that can explain the most variance. */
function selectColumns(samples: Sample[]): Term[] {
  const usages = new Map<string, { term: Term; support: number; sumOfSquares: number }>();
  for (const term of samples.flatMap(({ terms }) => terms)) {
    const usage = usages.get(term.name) ?? { term, support: 0, sumOfSquares: 0 };
    usage.support += 1;
    usage.sumOfSquares += term.value ** 2;
    usages.set(term.name, usage);
  }
  return [...usages.values()]
    .filter(({ support }) => support >= Math.min(MIN_COLUMN_SUPPORT, samples.length))
    .map(({ term, support, sumOfSquares }) => {
      const column = support < MIN_HEAVY_TAIL_SUPPORT ? { ...term, hasHeavyTail: undefined } : term;
      return { ...column, importance: sumOfSquares * getInitialVariance(column) };
    })
    .sort((first, second) => second.importance - first.importance)
    .slice(0, MAX_COLUMN_COUNT);
}

function getInitialVariance({ hasHeavyTail, priorVariance }: Term): number {
  return hasHeavyTail ? INITIAL_HEAVY_TAIL_VARIANCE : priorVariance;
}

function estimatePriorVariance({ hasHeavyTail, priorVariance }: Term, coefficient = 0): number {
  if (!hasHeavyTail) return priorVariance;
  return Math.max(priorVariance, coefficient ** 2 - HEAVY_TAIL_THRESHOLD ** 2);
}

function estimateNoiseVariance(observations: Residuals[]): number {
  // The fitted residual understates the noise by the factor that the held-out one overstates it.
  const squaredErrors = observations.map(
    ({ residual, heldOutResidual }) => residual * heldOutResidual,
  );
  const sampleVariance = MAD_SCALE ** 2 * getQuantile(squaredErrors, 0.5);
  const sampleShare = observations.length / (observations.length + PRIOR_NOISE.observationCount);
  const variance = sampleShare * sampleVariance + (1 - sampleShare) * PRIOR_NOISE.variance;
  return Math.max(MIN_NOISE_VARIANCE, variance);
}

/** Returns the absolute held-out residual in standard deviations. */
function getErrorScore(observation: Observation & Residuals, noiseVariance: number): number {
  const { row, heldOutResidual, heldOutVariance } = observation;
  return (
    Math.abs(heldOutResidual) / Math.sqrt(heldOutVariance + noiseVariance + row.omittedVariance)
  );
}

function getOutlierWeight(observation: Observation & Residuals, noiseVariance: number): number {
  return 1 / (1 + (getErrorScore(observation, noiseVariance) / OUTLIER_THRESHOLD) ** 4);
}

/** Returns the outlier weight, lowered until the observation's influence is `MAX_INFLUENCE`. */
function getBoundedWeight(observation: Observation & Residuals, noiseVariance: number): number {
  const { row, heldOutResidual, heldOutVariance } = observation;
  const outlierWeight = getOutlierWeight(observation, noiseVariance);
  // An observation shifts its fitted value by its leverage times its held-out residual.
  const maxLeverage = MAX_INFLUENCE / Math.abs(heldOutResidual);
  if (maxLeverage >= 1) return outlierWeight;
  const varianceRatio = (noiseVariance + row.omittedVariance) / heldOutVariance;
  return Math.min(outlierWeight, (varianceRatio * maxLeverage) / (1 - maxLeverage));
}

function fitWeightedRidge<Item extends Sample>(
  observations: Observation<Item>[],
  priorVariances: number[],
  noiseVariance: number,
) {
  const equations = observations.map(({ sample, row, weight }) => ({
    sample,
    row,
    weight,
    target: sample.target,
    precision: weight / (noiseVariance + row.omittedVariance),
  }));
  const { coefficients, covariance } = solveRidge(equations, priorVariances);
  const fittedObservations = equations.map(({ sample, row, weight, target, precision }) => {
    const residual = target - multiplyRow(row, coefficients);
    const heldOutVariance = 1 / (1 / getFittedVariance(row, covariance) - precision);
    const heldOutResidual = residual * (1 + precision * heldOutVariance);
    return { sample, row, weight, residual, heldOutResidual, heldOutVariance };
  });
  return {
    coefficients,
    covariance,
    noiseVariance: estimateNoiseVariance(fittedObservations),
    observations: fittedObservations,
  };
}

/**
 * Iteratively reweighted ridge regression with bounded influence. Each observation is weighted by
 * its held-out residual, which its own leverage cannot reduce. `samples` must not be empty.
 */
export function fitRobustRegression<Item extends Sample>(
  samples: Item[],
): { regression: Regression; scoredSamples: { sample: Item; errorScore: number }[] } {
  const columns = selectColumns(samples);
  const columnByName = new Map(columns.map(({ name }, column) => [name, column]));
  let fit = fitWeightedRidge(
    samples.map((sample) => ({ sample, row: encodeTerms(columnByName, sample.terms), weight: 1 })),
    columns.map(getInitialVariance),
    PRIOR_NOISE.variance,
  );
  for (let iteration = 0; iteration <= REWEIGHTING_COUNT; iteration++) {
    // Bounding repeatedly would drive the weights of a small, consistent group to zero.
    const getWeight = iteration === REWEIGHTING_COUNT ? getBoundedWeight : getOutlierWeight;
    const { observations, coefficients, noiseVariance } = fit;
    fit = fitWeightedRidge(
      observations.map((observation) => ({
        ...observation,
        weight: getWeight(observation, noiseVariance),
      })),
      columns.map((term, column) => estimatePriorVariance(term, coefficients[column])),
      noiseVariance,
    );
  }

  const { observations, ...parameters } = fit;
  return {
    regression: { columnByName, ...parameters },
    scoredSamples: observations.map((observation) => ({
      sample: observation.sample,
      errorScore: getErrorScore(observation, parameters.noiseVariance),
    })),
  };
}
