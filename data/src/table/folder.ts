import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export interface TableFile {
  /** What messages call it. */
  path: string;
  /** Absent if there is no such file. */
  content: Buffer | undefined;
}

/** Gives files by name, whether they are on disk, in a zip or in memory. */
export type Folder = (name: string) => TableFile;

export function fileOnDisk(path: string): TableFile {
  const exists = statSync(path, { throwIfNoEntry: false })?.isFile();
  return { path, content: exists ? readFileSync(path) : undefined };
}

export function folderOnDisk(path: string): Folder {
  return (name) => fileOnDisk(join(path, name));
}

export function subfolder(folder: Folder, path: string): Folder {
  return (name) => folder(`${path}/${name}`);
}
