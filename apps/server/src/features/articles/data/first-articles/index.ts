import type { ArticleDraft } from '../../domain/article';
import { access } from './access';
import { fines } from './fines';
import { helplines } from './helplines';
import { luggage } from './luggage';
import { passes } from './passes';
import { refunds } from './refunds';
import { safety } from './safety';
import { ticketMachines } from './ticket-machines';

/** When these texts were last changed. Riders see the date. */
export const WRITTEN_AT = '2027-01-07T00:00:00+05:30';

/** What a new database starts with, by id. docs/articles.md gives the sources. */
export const FIRST_ARTICLES: Record<string, ArticleDraft> = {
  'ticket-machines': ticketMachines,
  helplines,
  passes,
  luggage,
  refunds,
  fines,
  safety,
  access,
};
