import tables from '../../assets/fares.json' with { type: 'json' };
import { createTariff } from '../fares';
import { network } from './network';

/** The fares and passes that this release ships with. */
export const tariff = createTariff(tables, network.routes);
