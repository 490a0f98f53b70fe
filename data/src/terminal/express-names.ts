import type { Localized } from '@jodi/railway/language';
import * as v from 'valibot';
import { cell, indexRows, readTable, type Folder, type Warn } from '../table';
import type { CallRow } from './call-table';
import { tidyPlace, tidyTrainName } from './shorthand';

const NAMES = {
  en: cell.text,
  hi: v.optional(cell.text),
  te: v.optional(cell.text),
};

type CallNames = Record<'trainName' | 'origin' | 'destination', Localized>;

/** Names a call's train and its two ends as people say them. */
export function readExpressNames(
  tables: Folder,
  warn: Warn,
): (call: CallRow) => CallNames {
  const trains = indexRows(
    readTable(tables('express-names.csv'), {
      train_no: cell.trainNo,
      ...NAMES,
    }),
    (train) => train.train_no,
  );
  const places = indexRows(
    readTable(tables('express-places.csv'), { code: cell.code, ...NAMES }),
    (place) => place.code,
  );

  function placeNamed(code: string, shorthand: string): Localized {
    const place = places.get(code);
    if (place) return namesOf(place);
    const en = tidyPlace(shorthand);
    warn(`express-places.csv lacks ${code}, so it shows as "${en}".`);
    return { en };
  }

  return (call) => {
    const origin = placeNamed(call.origin_code, call.origin);
    const destination = placeNamed(call.destination_code, call.destination);
    const train = trains.get(call.train_no);
    if (train) return { trainName: namesOf(train), origin, destination };

    const known = new Map<string, Localized>(places)
      .set(call.origin_code, origin)
      .set(call.destination_code, destination);
    const en = tidyTrainName(call.name, (code) => known.get(code)?.en);
    warn(`express-names.csv lacks ${call.train_no}, so it shows as "${en}".`);
    return { trainName: { en }, origin, destination };
  };
}

function namesOf({ en, hi, te }: Localized): Localized {
  return { en, hi, te };
}
