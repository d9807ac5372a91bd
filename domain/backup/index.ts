export * from './BackupError';
export * from './format';
export * from './header';
export * from './inputs';
export * from './limits';
export * from './status';
