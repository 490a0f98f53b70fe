import AdmZip from 'adm-zip';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import {
  DataError,
  fileOnDisk,
  reading,
  sizedFile,
  type Folder,
  type TableFile,
} from '../table';

interface Entry {
  name: string;
  open: (path: string) => TableFile;
}

function entriesOf(path: string): Entry[] {
  if (statSync(path).isDirectory()) {
    return readdirSync(path).map((name) => ({ name, open: fileOnDisk }));
  }
  return new AdmZip(path).getEntries().map((entry) => ({
    name: entry.entryName,
    open: (shown) => sizedFile(shown, entry.header.size, () => entry.getData()),
  }));
}

/**
 * A GTFS zip or folder. Its tables may be named in any case, end in `.csv` as
 * a spreadsheet saves them, and lie in a folder within the zip.
 */
export function openFeed(path: string): Folder {
  const entries = reading(path, () => entriesOf(path));

  return (table) => {
    const stem = table.replace('.txt', '');
    const pattern = RegExp(String.raw`(^|[/\\])${stem}\.(txt|csv)$`, 'i');
    const [entry, rival] = entries.filter(({ name }) => pattern.test(name));
    if (!entry) return { path: join(path, table), content: undefined };
    if (rival) {
      throw new DataError(
        { file: path },
        `it holds both ${entry.name} and ${rival.name}: remove one`,
      );
    }
    return entry.open(join(path, entry.name));
  };
}
