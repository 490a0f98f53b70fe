import AdmZip from 'adm-zip';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { PATHS } from '../paths';
import type { Files } from '../table';
import { updateData, type Request } from '../update';

/** A copy of the tables and assets, which is removed when the test ends. */
export function aProject() {
  const root = mkdtempSync(join(tmpdir(), 'jodi-data-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const paths = { tables: join(root, 'tables'), assets: join(root, 'assets') };
  cpSync(PATHS.tables, paths.tables, { recursive: true });
  cpSync(PATHS.assets, paths.assets, { recursive: true });

  const read = (...path: string[]) => readFileSync(join(...path), 'utf8');

  function folder(files: Record<string, string | Buffer>) {
    const path = mkdtempSync(join(root, 'given-'));
    for (const [name, content] of Object.entries(files)) {
      writeFileSync(join(path, name), content);
    }
    return path;
  }

  return {
    folder,
    file: (name: string, content: string | Buffer) =>
      join(folder({ [name]: content }), name),

    /** Runs `npm run data`, and gives the lines that it prints. */
    run(request: Request = {}) {
      const warnings: string[] = [];
      const summary = updateData(request, {
        paths,
        today: '2027-01-13',
        warn: (line) => warnings.push(line),
      });
      return [...warnings, ...summary].map((line) => line.trim());
    },

    table: (name: string) => read(paths.tables, name),
    asset: (name: string) => JSON.parse(read(paths.assets, name)),

    edit(name: string, from: string | RegExp, to: string) {
      const path = join(paths.tables, name);
      writeFileSync(path, read(path).replace(from, to));
    },

    /** The text of every table and asset, by name. */
    contents: () =>
      Object.fromEntries(
        Object.values(paths)
          .flatMap((path) =>
            readdirSync(path, { recursive: true, withFileTypes: true }),
          )
          .filter((entry) => entry.isFile())
          .map(({ parentPath, name }) => [name, read(parentPath, name)]),
      ),
  };
}

export function zipOf(files: Files, prefix = '') {
  const zip = new AdmZip();
  for (const [name, text] of Object.entries(files)) {
    zip.addFile(prefix + name, Buffer.from(text));
  }
  return zip.toBuffer();
}
