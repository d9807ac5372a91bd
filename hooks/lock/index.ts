import { createContext, use } from 'react';

export const IsLockedContext = createContext(false);

/** True while the lock hides the app's content. */
export const useIsLocked = () => use(IsLockedContext);
