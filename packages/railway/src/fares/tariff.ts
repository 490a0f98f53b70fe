import type { Route, StationPair } from '../network';
import { kmAlongRoutes } from './km-along-routes';
import type { PassSlab, Quote, Slab, TariffTables } from './models';

export interface Tariff {
  /**
   * The same either way. A pair that the chart lacks gets its distance along
   * the routes and no fare; two stations that nothing joins get `undefined`.
   */
  quote: (pair: StationPair) => Quote | undefined;
  passSlabs: readonly PassSlab[];
}

export function createTariff(
  { fareSlabs, passSlabs, chart }: TariffTables,
  routes: readonly Route[],
): Tariff {
  function quote({ fromId, toId }: StationPair): Quote | undefined {
    const from = chart.findIndex(({ id }) => id === fromId);
    const to = chart.findIndex(({ id }) => id === toId);
    const charted = chart[Math.max(from, to)]?.km[Math.min(from, to)] ?? 0;
    const km = Math.abs(charted) || kmAlongRoutes(routes, { fromId, toId });
    if (!km) return undefined;

    const covers = ({ kmMin, kmMax }: Slab): boolean =>
      kmMin <= km && km <= kmMax;
    const slab = charted === 0 ? undefined : fareSlabs.find(covers);
    return {
      km,
      isApproximate: charted <= 0,
      fare: slab && {
        fromId,
        toId,
        km,
        fareFirst: slab.fareFirst,
        fareSecond: slab.fareSecond,
      },
      pass: passSlabs.find(covers),
    };
  }

  return { quote, passSlabs };
}
