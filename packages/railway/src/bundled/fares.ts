import tables from '../../assets/fares.json';
import { createTariff } from '../fares';
import { network } from './network';

/** The fares and passes that this release ships with. */
export const tariff = createTariff(tables, network.routes);
