import type { Position } from '../geo';
import type { Localized } from '../language';

/** A `station` is on the railway, a `metro` is not, and a `stop` is for buses. */
export type LocalityKind = 'area' | 'landmark' | 'station' | 'metro' | 'stop';

/** A place that a rider may start from. */
export interface Locality extends Position {
  /** In English. No two localities share one. */
  name: string;
  kind: LocalityKind;
  /** Other names that people use for it, in any script. */
  aliases: readonly string[];
  /** Only well-known places have Hindi and Telugu spellings. */
  hi?: Localized['hi'];
  te?: Localized['te'];
}

/** A locality's name in each language that has a spelling for it. */
export function localityNames({ name, hi, te }: Locality): Localized {
  return { en: name, hi, te };
}
