import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { useSecondHand } from '@/core/clock/use-now';
import { levelOf, overview, showing } from '../../domain/camera';
import { placeLabels, type LabelSizes } from '../../domain/labels';
import { layOut, placeOf } from '../../domain/scene';
import { trainMarks } from '../../domain/train-marks';
import type { MapHandle } from '../map-view';
import { LabelRuler } from '../marks/label-ruler';
import { StreetMap } from '../street-map/street-map';
import { VectorMap } from '../vector-map/vector-map';
import type { Arrangement } from './use-arrangement';
import type { Selection } from './use-selection';

interface Props {
  handle: RefObject<MapHandle | null>;
  selection: Selection;
  arrangement: Arrangement;
  hasStreets: boolean;
  onTilesFail: () => void;
}

/** Builds the scene, second by second, and keeps what is chosen in sight. */
export function LiveMap({
  handle,
  selection,
  arrangement: { size, covered },
  hasStreets,
  onTilesFail,
}: Props): ReactNode {
  const { runs, highlight, hasDetails, choose } = selection;
  const { stationId, run } = highlight;
  const [reported, setCamera] = useState(() =>
    showing(overview(size), placeOf(highlight, []), covered),
  );
  // Laying out must not hold up the zoom that asked for it.
  const camera = useDeferredValue(reported);
  const level = levelOf(camera.scale);
  const [sizes, setSizes] = useState<LabelSizes>(new Map());

  const layout = useMemo(() => layOut(level), [level]);
  const labels = useMemo(
    () =>
      placeLabels(layout, {
        camera,
        width: size.width,
        sizes,
        selectedId: stationId,
      }),
    [camera, layout, size.width, sizes, stationId],
  );
  const trains = trainMarks(layout.lines, runs, useSecondHand());

  const bringIntoSight = useEffectEvent(() => {
    const place = placeOf(highlight, trains);
    handle.current?.glide((camera) => showing(camera, place, covered));
  });
  useEffect(() => {
    if (hasDetails) bringIntoSight();
  }, [hasDetails, stationId, run?.trainNo]);

  const props = {
    ref: handle,
    scene: { layout, labels, trains, highlight },
    size,
    camera,
    onCamera: setCamera,
    onPress: choose,
  };
  return (
    <>
      <LabelRuler reach={highlight.reach} onMeasure={setSizes} />
      {hasStreets ? (
        <StreetMap {...props} onTilesFail={onTilesFail} />
      ) : (
        <VectorMap {...props} />
      )}
    </>
  );
}
