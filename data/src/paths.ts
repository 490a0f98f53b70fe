import { resolve } from 'node:path';

/** Where the project keeps its tables, and the assets written from them. */
export const PATHS = {
  tables: resolve(import.meta.dirname, '../tables'),
  assets: resolve(import.meta.dirname, '../../packages/railway/assets'),
};
