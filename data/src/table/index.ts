export * as cell from './cells';
export * from './data-error';
export * from './folder';
export * from './read-table';
export * from './rows';
