export * from './board-window';
export * from './call-times';
export * from './standing';
