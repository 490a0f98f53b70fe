export * from './models';
export * from './network';
