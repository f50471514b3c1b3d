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

interface Observation {
  row: SparseRow;
  target: number;
  precision: number;
  /** From 1 for a typical observation to 0 for an outlier. */
  weight: number;
  residual: number;
  /** The residual and the fitted value's variance in a fit without this observation. */
  heldOutResidual: number;
  heldOutVariance: number;
}

/** Bounds the cost of a solve, which is cubic in the column count. */
const MAX_COLUMN_COUNT = 500;
const MIN_COLUMN_SUPPORT = 2;
/** The smallest count whose median is immune to one outlier. */
const MIN_HEAVY_TAIL_SUPPORT = 3;
const INITIAL_HEAVY_TAIL_VARIANCE = 0.5 ** 2;
const HEAVY_TAIL_AGREEMENT = 0.6;
const ITERATION_COUNT = 10;
const COVARIANCE_UPDATE_INTERVAL = 3;
const PRIOR_NOISE = { variance: 0.2 ** 2, observationCount: 10 };
const MIN_NOISE_VARIANCE = 0.1 ** 2;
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

/** Widens each heavy-tailed prior to the effect that most of its observations agree on. */
function estimatePriorVariances(
  columns: Term[],
  observations: Observation[],
  coefficients: number[],
): number[] {
  const residualsByColumn = columns.map((): number[] => []);
  for (const { row, residual } of observations)
    for (const { column } of row.entries) residualsByColumn[column]?.push(residual);
  return columns.map(({ hasHeavyTail, priorVariance }, column) => {
    if (!hasHeavyTail) return priorVariance;
    const getEffect = (fraction: number) =>
      (coefficients[column] ?? 0) + getQuantile(residualsByColumn[column] ?? [], fraction);
    const agreedEffectSize = Math.max(
      0,
      getEffect(1 - HEAVY_TAIL_AGREEMENT),
      -getEffect(HEAVY_TAIL_AGREEMENT),
    );
    return Math.max(priorVariance, agreedEffectSize ** 2 - 0.3 ** 2);
  });
}

function estimateNoiseVariance(observations: Observation[]): number {
  // The fitted residual understates the noise by the factor that the held-out one overstates it.
  const squaredErrors = observations.map(
    ({ residual, heldOutResidual }) => residual * heldOutResidual,
  );
  const sampleVariance = MAD_SCALE ** 2 * getQuantile(squaredErrors, 0.5);
  const sampleShare = observations.length / (observations.length + PRIOR_NOISE.observationCount);
  const variance = sampleShare * sampleVariance + (1 - sampleShare) * PRIOR_NOISE.variance;
  return Math.max(MIN_NOISE_VARIANCE, variance);
}

function calculateWeight(observation: Observation, noiseVariance: number): number {
  const { row, heldOutResidual, heldOutVariance } = observation;
  const ownVariance = noiseVariance + row.omittedVariance;
  const zScore = heldOutResidual / Math.sqrt(heldOutVariance + ownVariance);
  const outlierWeight = 1 / (1 + (zScore / OUTLIER_THRESHOLD) ** 4);
  // An observation shifts its fitted value by its leverage times its held-out residual.
  const maxLeverage = MAX_INFLUENCE / Math.abs(heldOutResidual);
  if (maxLeverage >= 1) return outlierWeight;
  return Math.min(
    outlierWeight,
    (ownVariance / heldOutVariance) * (maxLeverage / (1 - maxLeverage)),
  );
}

/**
 * Iteratively reweighted ridge regression with bounded influence. Each observation is weighted by
 * how well the others predict it, so it cannot vouch for itself. `samples` must not be empty.
 */
export function fitRobustRegression<Item extends Sample>(
  samples: Item[],
): { regression: Regression; observations: (Observation & { sample: Item })[] } {
  const columns = selectColumns(samples);
  const columnByName = new Map(columns.map(({ name }, column) => [name, column]));
  const observations = samples.map((sample) => ({
    sample,
    row: encodeTerms(columnByName, sample.terms),
    target: sample.target,
    precision: 0,
    weight: 1,
    residual: 0,
    heldOutResidual: 0,
    heldOutVariance: 0,
  }));
  let priorVariances = columns.map(getInitialVariance);
  let noiseVariance = PRIOR_NOISE.variance;
  let coefficients: number[] = [];
  let covariance: Float64Array[] = [];

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const observation of observations)
      observation.precision =
        observation.weight / (noiseVariance + observation.row.omittedVariance);
    const solution = solveRidge(observations, priorVariances);
    const updatesCovariance = iteration % COVARIANCE_UPDATE_INTERVAL === 0;
    coefficients = solution.coefficients;
    if (updatesCovariance) covariance = solution.calculateCovariance();

    for (const observation of observations) {
      const { row, target, precision } = observation;
      if (updatesCovariance)
        observation.heldOutVariance = 1 / (1 / getFittedVariance(row, covariance) - precision);
      observation.residual = target - multiplyRow(row, coefficients);
      observation.heldOutResidual =
        observation.residual * (1 + precision * observation.heldOutVariance);
    }
    noiseVariance = estimateNoiseVariance(observations);
    priorVariances = estimatePriorVariances(columns, observations, coefficients);
    for (const observation of observations)
      observation.weight = calculateWeight(observation, noiseVariance);
  }
  return { regression: { columnByName, coefficients, covariance, noiseVariance }, observations };
}
