export * from './header';
export * from './importPlan';
export * from './models';
export * from './table';
