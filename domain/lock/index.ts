const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/**
 * Returns true if the app must lock after being in the background from `start` to `end`. Both clocks count:
 * the monotonic clock pauses while the device sleeps, and the user can set the wall clock.
 */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) > LOCK_TIMEOUT_MS;
}
