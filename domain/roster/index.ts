export * from './header';
export * from './importPlan';
export * from './mergedCells';
export * from './models';
export * from './table';
