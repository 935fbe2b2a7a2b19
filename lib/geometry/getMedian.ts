/** Returns the lower of the two middle values where the count is even. */
export function getMedian(values: readonly number[]): number {
  const sorted = values.slice().sort((first, second) => first - second);
  return sorted[Math.floor((sorted.length - 1) / 2)];
}
