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
import { levelOf, overview, showing, type Margins } from '../../domain/camera';
import { placeLabels, type LabelSizes } from '../../domain/labels';
import type { Size } from '../../domain/plane';
import { layOut, placeOf } from '../../domain/scene';
import { trainMarks } from '../../domain/train-marks';
import type { MapHandle } from '../map-view';
import { LabelRuler } from '../marks/label-ruler';
import { StreetMap } from '../street-map/street-map';
import { VectorMap } from '../vector-map/vector-map';
import type { Selection } from './use-selection';
import type { ViewChoice } from './use-view-choice';

interface Props {
  handle: RefObject<MapHandle | null>;
  selection: Selection;
  viewChoice: ViewChoice;
  size: Size;
  covered: Margins;
}

/** Builds the scene, second by second, and keeps what is chosen in sight. */
export function LiveMap({
  handle,
  selection,
  viewChoice,
  size,
  covered,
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
      {viewChoice.view === 'streets' ? (
        <StreetMap {...props} onTilesFail={viewChoice.onTilesFail} />
      ) : (
        <VectorMap {...props} />
      )}
    </>
  );
}
