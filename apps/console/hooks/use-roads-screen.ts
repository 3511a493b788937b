// What the Roads screen is doing (choosing, editing or drawing), and what its map shows for that.
import { junctionSiteEndpoints, segmentEndpoints, type EditScope, type RoadMatch } from '@traffic/contract/network';
import type { LonLat } from '@traffic/core/geo';
import { useState } from 'react';
import type { MapOverlay } from '@/components/map/map-props';
import { useRead } from './use-read';
import { useRoadSketch } from './use-road-sketch';

/** A new city's junctions are shown, to draw roads through. More would only hide the roads that they already have. */
const MOST_JUNCTION_MARKERS = 12;

const useSegmentOnRoad = (id?: string) =>
  useRead(segmentEndpoints.road, { params: { id: id ?? '' } }, { enabled: id !== undefined, transient: true });

export function useRoadsScreen(openedOn?: string) {
  const sketch = useRoadSketch();
  const [drawing, setDrawing] = useState(false);
  const [chosenId, setChosenId] = useState(openedOn);
  const [scope, setScope] = useState<EditScope>('segment');
  const [focus, setFocus] = useState<LonLat[]>();
  const chosen = useSegmentOnRoad(chosenId);
  const openedOnLine = useSegmentOnRoad(openedOn).data?.segment.geometry.coordinates;
  const junctions = useRead(junctionSiteEndpoints.list).data ?? [];

  const marked = scope === 'road' ? chosen.data?.road.line : chosen.data?.segment.geometry.coordinates;
  const overlay: MapOverlay = {
    focus: focus ?? openedOnLine,
    lines: chosenId && marked ? [{ points: marked, tone: 'accent' }] : [],
    draft: sketch.points,
    markers: (junctions.length <= MOST_JUNCTION_MARKERS ? junctions : []).map(({ id, name, location }) => ({
      id,
      position: location,
      label: name,
      tone: 'info',
      icon: 'git-network-outline',
      onPress: drawing ? () => sketch.add(location) : undefined,
    })),
    onTap: (tap) => (drawing ? void sketch.addTap(tap) : tap.segment && setChosenId(tap.segment.id)),
  };

  return {
    overlay,
    sketch,
    drawing,
    chosen: chosenId === undefined ? undefined : chosen,
    scope,
    setScope,
    startDrawing: () => setDrawing(true),
    addTypedPoint(point: LonLat) {
      sketch.add(point);
      setFocus([...sketch.points, point]);
    },
    chooseRoad({ segmentId, bounds: [west, south, east, north] }: RoadMatch) {
      setChosenId(segmentId);
      setScope('road');
      setFocus([
        [west, south],
        [east, north],
      ]);
    },
    finish() {
      sketch.clear();
      setDrawing(false);
      setChosenId(undefined);
    },
  };
}
