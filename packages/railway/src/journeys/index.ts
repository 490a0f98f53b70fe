export * from './change-over';
export * from './journey';
export * from './planner';
