export * as cell from './cells';
export * from './data-error';
export * from './folder';
export { formatTable } from './grid';
export * from './read-table';
export * from './rows';
