import type { ColorName, Colors } from '@/core/theme/tokens';
import { routeColor } from '@/features/stations';
import type { ReachBand } from '../../domain/reach';
import type { Highlight } from '../../domain/scene';

const FADED = '52';

export function bandColor(band: ReachBand | undefined): ColorName {
  return band ? `within${band}` : 'beyondReach';
}

/** Lines step back for the reach colours, all but a chosen train's own. */
export function lineColor(
  colors: Colors,
  routeId: string,
  { reach, run }: Highlight,
): string {
  const isFaded = run ? run.routeId !== routeId : reach !== undefined;
  return colors[routeColor(routeId)] + (isFaded ? FADED : '');
}
