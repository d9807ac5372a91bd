export * from './delimitedText';
export * from './importRoster';
export * from './rosterFile';
