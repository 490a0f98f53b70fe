import type { Position } from '../geo';
import type { Localized } from '../language';

/** A neighbourhood, landmark or bus stop. */
export interface Locality extends Position {
  /** In English. No two localities share one. */
  name: string;
  aliases: readonly string[];
  hi?: string;
  te?: string;
}

/** A locality's name in each language that has a spelling for it. */
export function localityNames({ name, hi, te }: Locality): Localized {
  return { en: name, hi, te };
}
