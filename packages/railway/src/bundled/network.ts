import routes from '../../assets/routes.json' with { type: 'json' };
import schedule from '../../assets/schedule.json' with { type: 'json' };
import stations from '../../assets/stations.json' with { type: 'json' };
import { createNetwork } from '../network';

/** The MMTS network that this release ships with. */
export const network = createNetwork({
  stations,
  routes,
  ...schedule,
});
