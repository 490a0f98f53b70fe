import type { Localized } from '@jodi/railway/language';
import * as v from 'valibot';
import { cell, indexRows, readTable, type Folder, type Warn } from '../table';

const lowerCase = v.pipe(cell.text, v.toLowerCase());

/** Adds the Hindi and Telugu to the English name of a station or a route. */
export type Translate = (
  table: 'stops' | 'routes',
  id: string,
  en: string,
) => Localized;

export function readTranslations(tables: Folder, warn: Warn): Translate {
  const translations = indexRows(
    readTable(tables('gtfs/translations.txt'), {
      table_name: lowerCase,
      record_id: cell.code,
      language: lowerCase,
      translation: cell.text,
    }),
    (row) => `${row.table_name} ${row.record_id} in ${row.language}`,
  );

  return (table, id, en) => {
    const [hi, te] = ['hi', 'te'].map((language) => {
      const key = `${table} ${id} in ${language}`;
      const row = translations.get(key);
      if (!row) warn(`translations.txt lacks ${key}, so it shows as "${en}".`);
      return row?.translation;
    });
    return { en, hi, te };
  };
}
