import { useCallback, useRef } from 'react';

import { getErrorMessage } from '@/services/errors';

import { useShowToast } from './Toast';

/** Returns a function that runs `action`, ignores further calls until it settles, and shows its error in a toast. */
export function useActionRunner(): (action: () => Promise<unknown>) => Promise<void> {
  const showToast = useShowToast();
  const isRunningRef = useRef(false);
  return useCallback(
    async (action) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      try {
        await action();
      } catch (error) {
        showToast({ message: getErrorMessage(error) });
      } finally {
        isRunningRef.current = false;
      }
    },
    [showToast],
  );
}
