import { INITIAL_MIGRATION } from './initial';

/** SQL scripts. The script at index `n` takes `PRAGMA user_version` from `n` to `n + 1`. */
export const MIGRATIONS: readonly string[] = [INITIAL_MIGRATION];
