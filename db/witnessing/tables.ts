export type WitnessingTables = Record<never, never>;
