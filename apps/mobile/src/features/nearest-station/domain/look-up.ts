import { localities } from '@jodi/railway/bundled/localities';
import {
  createLocalityMatcher,
  isNameOf,
  type Locality,
} from '@jodi/railway/localities';

export type LookUp =
  | { state: 'blank'; examples: Locality[] }
  | { state: 'too-short' }
  | { state: 'not-found' }
  | { state: 'undecided'; suggestions: Locality[] }
  | { state: 'found'; locality: Locality; others: Locality[] };

export const MIN_LETTERS = 3;

const MAX_MATCHES = 8;

const EXAMPLES = new Set([
  'Birla Mandir',
  'Charminar',
  'Golconda Fort',
  'Mahatma Gandhi Bus Station',
  'Rajiv Gandhi International Airport',
]);

export const findLocalities = createLocalityMatcher(localities);

/**
 * What the text in the box leads to. It means the best match once it is that
 * place's name in full, or once the rider has finished typing.
 */
export function lookUp(
  text: string,
  { isFinished }: { isFinished: boolean },
): LookUp {
  const query = text.trim();
  if (query === '') {
    return {
      state: 'blank',
      examples: localities.filter(({ name }) => EXAMPLES.has(name)),
    };
  }
  if (query.length < MIN_LETTERS) return { state: 'too-short' };

  const matches = findLocalities(query).slice(0, MAX_MATCHES);
  const [best, ...others] = matches;
  if (!best) return { state: 'not-found' };
  return isFinished || isNameOf(best, query)
    ? { state: 'found', locality: best, others }
    : { state: 'undecided', suggestions: matches };
}
