export * from './locality';
export * from './nearest-stations';
