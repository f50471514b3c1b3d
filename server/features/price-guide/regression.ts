import { inverse, Matrix } from 'ml-matrix';

/** One feature of a Bayesian linear regression, with the prior variance of its coefficient. */
export interface Term {
  name: string;
  value: number;
  priorVariance: number;
  /** The coefficient is usually within its prior, but occasionally far outside. */
  hasHeavyTail?: true;
}

export interface SparseRow {
  entries: { column: number; value: number }[];
  /** The prior variance of the terms that have no column. */
  omittedVariance: number;
}

/** Plain data, so that a worker thread can post it. */
export interface Regression {
  columnByName: Map<string, number>;
  coefficients: number[];
  covariance: Float64Array[];
  noiseVariance: number;
}

export function encodeTerms(columnByName: Map<string, number>, terms: Term[]): SparseRow {
  const row: SparseRow = { entries: [], omittedVariance: 0 };
  for (const { name, value, priorVariance } of terms) {
    const column = columnByName.get(name);
    if (column === undefined) row.omittedVariance += priorVariance * value ** 2;
    else row.entries.push({ column, value });
  }
  return row;
}

export function multiplyRow({ entries }: SparseRow, vector: ArrayLike<number> = []): number {
  let sum = 0;
  for (const { column, value } of entries) sum += value * (vector[column] ?? 0);
  return sum;
}

/** Returns the variance of the row's fitted value that comes from uncertain coefficients. */
export function getFittedVariance(row: SparseRow, covariance: Float64Array[]): number {
  let sum = 0;
  for (const { column, value } of row.entries) sum += value * multiplyRow(row, covariance[column]);
  return sum;
}

/** Solves the normal equations. `precision` is the inverse of an observation's noise variance. */
export function solveRidge(
  observations: { row: SparseRow; target: number; precision: number }[],
  priorVariances: number[],
) {
  const normalMatrix = Matrix.diag(priorVariances.map((variance) => 1 / variance));
  const rightSide = Matrix.zeros(priorVariances.length, 1);
  for (const { row, target, precision } of observations) {
    for (const { column, value } of row.entries) {
      rightSide.set(column, 0, rightSide.get(column, 0) + precision * value * target);
      for (const other of row.entries) {
        const product = precision * value * other.value;
        normalMatrix.set(column, other.column, normalMatrix.get(column, other.column) + product);
      }
    }
  }
  const covariance = inverse(normalMatrix);
  return {
    coefficients: covariance.mmul(rightSide).to1DArray(),
    covariance: covariance.to2DArray().map((row) => Float64Array.from(row)),
  };
}
