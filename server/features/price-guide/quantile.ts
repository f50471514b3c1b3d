/** Interpolates between the two nearest ranks. Returns 0 for an empty `values`. */
export function getQuantile(values: number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const rank = fraction * (values.length - 1);
  const lower = sortedValues[Math.floor(rank)] ?? 0;
  const upper = sortedValues[Math.ceil(rank)] ?? 0;
  return lower + (upper - lower) * (rank % 1);
}
