export * from './awards';
export * from './badgeSvg';
export * from './overview';
