export * from './change-over';
export { changesOf, type Change, type Journey } from './journey';
export * from './planner';
