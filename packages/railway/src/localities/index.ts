export * from './locality';
export * from './locality-matcher';
export * from './nearest-stations';
