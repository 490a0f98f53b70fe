import type { StationId, StationPair } from '../network';

/** A band of whole kilometres that includes both of its ends. */
export interface Slab {
  kmMin: number;
  kmMax: number;
}

/** Single fares in rupees. */
export interface FareSlab extends Slab {
  fareFirst: number;
  fareSecond: number;
}

/** Monthly passes in rupees. */
export interface PassSlab extends Slab {
  firstMonthly: number;
  secondMonthly: number;
}

/** The single fares between two stations, in rupees. */
export interface FareRow extends StationPair {
  km: number;
  fareFirst: number;
  fareSecond: number;
}

/** What a trip costs. There is no fare or pass beyond the last slab. */
export interface Quote {
  km: number;
  /** The distance was measured on a map, and is not the railway's figure. */
  isApproximate: boolean;
  fare: FareRow | undefined;
  pass: PassSlab | undefined;
}

/** A row of a triangular distance chart, like the one in a road atlas. */
export interface ChartRow {
  id: StationId;
  /** To each station above it: negative if approximate, 0 if unknown. */
  km: readonly number[];
}

/** The prices and distances, as `npm run data` writes them. */
export interface TariffTables {
  fareSlabs: readonly FareSlab[];
  passSlabs: readonly PassSlab[];
  chart: readonly ChartRow[];
}
