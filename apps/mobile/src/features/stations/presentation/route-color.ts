import type { ColorName } from '@/core/theme/tokens';

const ROUTE_COLORS = new Map<string, ColorName>([
  ['HYB-LPI', 'blue'],
  ['FM-LPI', 'purple'],
  ['FM-HYB', 'magenta'],
  ['LPI-MED', 'indigo'],
  ['HYB-MED', 'cyan'],
  ['FM-MED', 'violet'],
  ['GT-LPI', 'slate'],
]);

export function routeColor(routeId: string): ColorName {
  return ROUTE_COLORS.get(routeId) ?? 'slate';
}
