// A two-segment road as the server would send it, for the screens that show a map.
import { fireEvent, screen } from '@testing-library/react-native';
import { mapEndpoints } from '@traffic/contract/map';
import { networkEndpoints } from '@traffic/contract/network';
import type { RoadColour } from '@traffic/core/display';
import { boundsOf } from '@traffic/core/geo';
import { colourCode, encodeColourTile, encodeRoadTile } from '@traffic/core/map';
import { networkFromGeoJson } from '@traffic/core/network';
import { samplePoint, straightRoad } from '@traffic/core/sample-networks';
import type { Answer } from './render-screen';

const { graph } = networkFromGeoJson(straightRoad(100, { oneway: 'yes', name: 'İnönü Caddesi' }));
const edition = 'first';

export const mapAnswers = (colourAt: (horizonMin: number) => RoadColour): Answer[] => [
  [networkEndpoints.summary, { segments: 2, junctions: 0, bounds: boundsOf([samplePoint(0, 0), samplePoint(100, 0)]) }],
  [mapEndpoints.roads, encodeRoadTile(graph, [0, 1], { z: 14, x: 0, y: 0 }, edition)],
  [
    mapEndpoints.colours,
    ({ query }) => {
      const codes = new Uint8Array(2).fill(colourCode(colourAt(Number(query.horizonMin))));
      return encodeColourTile({ edition, minute: Math.floor(Date.now() / 60_000), codes });
    },
  ],
];

/** Jest lays nothing out, and a map waits for its size. */
export const layOutMap = () =>
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 690 } } });
