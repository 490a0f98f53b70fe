import { network } from '@jodi/railway/bundled/network';
import type { StationId, StationPair } from '@jodi/railway/network';
import type { Locale } from '@/core/i18n/locale';

/** A station that this release does not know goes by its code. */
export function stationName({ local }: Locale, id: StationId): string {
  return local(network.station(id)?.names ?? { en: id });
}

/** "Begumpet to Secunderabad". */
export function pairName(
  locale: Locale,
  { fromId, toId }: StationPair,
): string {
  return locale.t('stations.pair', {
    from: stationName(locale, fromId),
    to: stationName(locale, toId),
  });
}
