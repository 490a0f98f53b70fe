import rows from '../../assets/localities.json' with { type: 'json' };
import type { Locality } from '../localities';

/** The places near the network that this release ships with. */
export const localities = rows as readonly Locality[];
