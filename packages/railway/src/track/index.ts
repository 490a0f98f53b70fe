export * from './along-path';
export * from './track-path';
