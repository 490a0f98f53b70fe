export * from './matcher';
export { soundsIn } from './sound';
export * from './station-matcher';
