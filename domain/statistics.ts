/** Returns NaN when `values` is empty. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middleIndex)] ?? NaN) + (sortedValues[Math.ceil(middleIndex)] ?? NaN)) / 2;
}
