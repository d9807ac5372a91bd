export type TerritoryTables = Record<never, never>;
