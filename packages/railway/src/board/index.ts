export * from './board-window';
