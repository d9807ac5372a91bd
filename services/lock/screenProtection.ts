import type { Platform } from '@/platform';

/** Enables the system's app switcher protection. Returns the function that stops further attempts. */
export function startScreenProtection({ appState, screenCover }: Platform): () => void {
  // Android rejects while it has no current activity, so each `active` event retries until one succeeds.
  const attemptProtection = () => void screenCover.enableProtection().then(unsubscribe, () => {});
  const unsubscribe = appState.subscribe((state) => state === 'active' && attemptProtection());
  attemptProtection();
  return unsubscribe;
}
