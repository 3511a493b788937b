import { angleBetweenDeg } from '@traffic/core/geo';
import { DIAGRAM, layOutJunction, pointOn } from './junction-layout';

test('northbound traffic comes up from the bottom, on the right-hand side', () => {
  const [northbound, eastbound] = layOutJunction([0, 90], []).arms;
  expect(pointOn(northbound, 10, 50)).toEqual({ x: 10, y: 50 });
  expect(pointOn(eastbound, 10, 50)).toEqual({ x: expect.closeTo(-50), y: expect.closeTo(10) });
});

test('roads that nearly coincide are eased apart, inside the picture, at any bearing', () => {
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 7) {
    const { arms, stopLine } = layOutJunction(
      [0, 0, 9].map((turnDeg) => bearingDeg + turnDeg),
      [bearingDeg + 180],
    );
    for (const arm of arms) {
      const { x, y } = pointOn(arm, arm.halfWidth, arm.length);
      expect(Math.abs(x) <= DIAGRAM.width / 2 && Math.abs(y) <= DIAGRAM.height / 2).toBe(true);
      expect(arm.length).toBeGreaterThan(stopLine + 40);
      expect(arms.filter((other) => angleBetweenDeg(arm.bearingDeg, other.bearingDeg) < 40)).toEqual([arm]);
    }
  }
});

test('an exit beside an approach makes one two-way road', () => {
  expect(layOutJunction([0, 90], [185, 90]).arms).toMatchObject([
    { bearingDeg: 0, leadsIn: true, leadsOut: true },
    { bearingDeg: 90, leadsIn: true, leadsOut: false },
    { bearingDeg: 270, leadsIn: false, leadsOut: true },
  ]);
});
