const MAX_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 2.5, 5, 10];

/** Returns whole, evenly spaced ticks from 0 to the one nearest to `maxValue`. */
export function calculateAxisTicks(maxValue: number): number[] {
  const upperBound = Math.max(maxValue, 2);
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(upperBound / MAX_INTERVAL_COUNT)));
  const step = STEP_FACTORS.map((factor) => factor * magnitude).find(
    (candidate) => Number.isInteger(candidate) && candidate * MAX_INTERVAL_COUNT >= upperBound,
  )!;
  return Array.from({ length: Math.round(upperBound / step) + 1 }, (_, index) => index * step);
}
