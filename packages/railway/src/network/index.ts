export * from './models';
export * from './network';
export * from './terminal-call';
