export * from './boarding';
export * from './freshness';
export * from './live-runs';
export * from './ride';
export * from './run';
export * from './scheduled-runs';
