/** A file, and the line in it where that is known. */
export interface Location {
  file: string;
  line?: number;
}

/** Hears of something odd that does not stop the build. */
export type Warn = (message: string) => void;

/** A fault in a table, which whoever supplied it can put right. */
export class DataError extends Error {
  constructor({ file, line }: Location, cause: string) {
    super(`${file}${line === undefined ? '' : `, line ${line}`}: ${cause}`);
  }
}
