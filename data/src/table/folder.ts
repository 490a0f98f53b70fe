import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DataError } from './data-error';

export interface TableFile {
  /** What messages call it. */
  path: string;
  /** Absent if there is no such file. */
  content: Buffer | undefined;
}

/** Gives files by name, whether they are on disk, in a zip or in memory. */
export type Folder = (name: string) => TableFile;

/** The text of some files, by name. */
export type Files = Record<string, string>;

// The calls of every train in India take 10 MB.
const LARGEST_TABLE_MB = 100;

/** Gives any failure to read a file as a fault in that file. */
export function reading<Result>(file: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    const { message } = error as Error;
    throw new DataError({ file }, `it cannot be read: ${message}`);
  }
}

/** Reads a file, unless its size shows that it would exhaust the memory. */
export function sizedFile(
  path: string,
  bytes: number,
  read: () => Buffer,
): TableFile {
  if (bytes > LARGEST_TABLE_MB * 1e6) {
    throw new DataError({ file: path }, `it is over ${LARGEST_TABLE_MB} MB`);
  }
  return { path, content: reading(path, read) };
}

export function fileOnDisk(path: string): TableFile {
  const stats = reading(path, () => statSync(path, { throwIfNoEntry: false }));
  return stats
    ? sizedFile(path, stats.size, () => readFileSync(path))
    : { path, content: undefined };
}

export function folderOnDisk(path: string): Folder {
  return (name) => fileOnDisk(join(path, name));
}

export function subfolder(folder: Folder, path: string): Folder {
  return (name) => folder(`${path}/${name}`);
}

/** A folder as it would be once some files were written to it. */
export function withFiles(folder: Folder, files: Files): Folder {
  return (name) => {
    const text = files[name];
    return text ? { path: name, content: Buffer.from(text) } : folder(name);
  };
}
