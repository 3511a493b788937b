import { fireEvent, screen } from '@testing-library/react-native';
import { boundsOfView, positionAt } from '@traffic/core/map';
import { View } from 'react-native';
import { renderScreen } from '@/testing/render-screen';
import { useMapCamera } from './use-map-camera';

const startAt = { centre: [29, 41], zoom: 15 };
const size = { width: 1000, height: 800 };

/** The view after an incident has been opened this far east of the middle. */
function viewAfterOpening(eastPx: number) {
  const place = positionAt(size.width / 2 + eastPx, size.height / 2, startAt, size);
  let camera;
  function Map() {
    camera = useMapCamera({ startAt, focus: [place], focusId: 'incident-1' });
    return <View testID="map" onLayout={camera.onLayout} />;
  }
  renderScreen(<Map />);
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: size } });
  expect(place[0]).toBeLessThan(boundsOfView(startAt, size)[2]);
  return { place, view: camera.view };
}

test('an incident near the middle leaves the map still', () => {
  expect(viewAfterOpening(100).view).toEqual(startAt);
});

test('an incident that is in view but near the edge comes to the middle', () => {
  const { place, view } = viewAfterOpening(350);
  expect(view.centre[0]).toBeCloseTo(place[0], 6);
});
