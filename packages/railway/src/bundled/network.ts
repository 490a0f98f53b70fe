import routes from '../../assets/routes.json';
import schedule from '../../assets/schedule.json';
import stations from '../../assets/stations.json';
import { createNetwork } from '../network';

/** The MMTS network that this release ships with. */
export const network = createNetwork({
  stations,
  routes,
  ...schedule,
});
