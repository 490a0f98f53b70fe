export * from './india-time';
export * from './instant';
export * from './running-days';
export * from './service-time';
