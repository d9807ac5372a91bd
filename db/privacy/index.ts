export * from './allRecords';
export * from './recordCounts';
export * from './stalePeople';
