import geography from '../../assets/track.json' with { type: 'json' };
import type { Point } from '../geo';
import type { TrackSection } from '../network';

interface Geography {
  trackSections: readonly TrackSection[];
  /** The outline of Hussain Sagar. */
  lake: readonly Point[];
}

// TypeScript reads a JSON pair as `number[]`, never as a tuple.
export const { trackSections, lake } = geography as unknown as Geography;
