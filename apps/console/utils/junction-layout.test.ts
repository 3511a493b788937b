import { DIAGRAM, layOutJunction, pointOn } from './junction-layout';

test('northbound traffic comes up from the bottom, on the right-hand side', () => {
  const [northbound, eastbound] = layOutJunction([0, 90], []).approaches;
  expect(pointOn(northbound, 10, 50)).toEqual({ x: 10, y: 50 });
  expect(pointOn(eastbound, 10, 50)).toEqual({ x: expect.closeTo(-50), y: expect.closeTo(10) });
});

test('an arm at any bearing stays inside the picture and reaches past its stop line', () => {
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 7) {
    const {
      approaches: [arm],
      stopLine,
    } = layOutJunction([bearingDeg, bearingDeg + 20], []);
    const { x, y } = pointOn(arm, DIAGRAM.laneWidth, arm.length);
    expect(Math.abs(x) <= DIAGRAM.width / 2 && Math.abs(y) <= DIAGRAM.height / 2).toBe(true);
    expect(arm.length).toBeGreaterThan(stopLine + 40);
  }
});

test('only an approach with an exit beside it is two-way', () => {
  expect(layOutJunction([0, 90], [185, 90]).approaches.map(({ twoWay }) => twoWay)).toEqual([true, false]);
});
