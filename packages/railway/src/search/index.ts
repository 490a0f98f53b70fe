export * from './matcher';
export * from './station-matcher';
