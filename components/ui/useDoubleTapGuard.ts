import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 400;

/**
 * For an action that moves another control under the finger. Disable that control while `isGuardActive`,
 * so that the second press of a double tap does not activate it.
 */
export function useDoubleTapGuard({ isInitiallyActive = false } = {}) {
  const [isGuardActive, setIsGuardActive] = useState(isInitiallyActive);

  useEffect(() => {
    if (!isGuardActive) return;
    const timeoutId = setTimeout(() => setIsGuardActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isGuardActive]);

  return { isGuardActive, activateGuard: () => setIsGuardActive(true) };
}
