import { segmentsNear } from '@traffic/core/graph';
import { networkFromGeoJson } from '@traffic/core/network';
import { samplePoint, signalGrid, straightRoad } from '@traffic/core/sample-networks';
import { expect, test } from 'vitest';
import { stopLines, TrafficModel, type Mishap } from '.';

const minuteAtHour = (hour: number) => Date.UTC(2026, 9, 5, hour) / 60_000;
const modelOf = (geoJson: unknown, seed = 1) =>
  new TrafficModel(networkFromGeoJson(geoJson).graph, { seed, timezone: 'UTC', probeShare: 1 });
const boulevard = straightRoad(2000, { lanes: 2 });

/** Runs some minutes, and gives the readings of the whole stretch by segment. */
function run(model: TrafficModel, minutes: number, mishaps: Mishap[] = [], hour = 8) {
  model.beginMinute(minuteAtHour(hour), mishaps);
  for (let second = 0; second < 60 * minutes; second++) model.step();
  const { segments, speedKmh, sampleCount } = model.closeMinute(0);
  return (segment: number) => ({
    speedKmh: speedKmh[segments.indexOf(segment)]!,
    cars: sampleCount[segments.indexOf(segment)] ?? 0,
  });
}

test('the same seed gives the same readings', () => {
  const [one, same, other] = [1, 1, 2].map((seed) => run(modelOf(boulevard, seed), 5)(20));
  expect(same).toEqual(one);
  expect(other).not.toEqual(one);
});

test('the peak is busier and slower than the night', () => {
  const [night, peak] = [3, 8].map((hour) => run(modelOf(boulevard), 10, [], hour)(15));
  expect(night!.cars).toBeGreaterThan(20);
  expect(peak!.cars).toBeGreaterThan(1.5 * night!.cars);
  expect(peak!.speedKmh).toBeLessThan(night!.speedKmh);
});

test('an accident builds a queue behind it and starves the road past it, and both end when it is cleared', () => {
  const model = modelOf(boulevard);
  const accident: Mishap[] = [{ cause: 'accident', segments: [20] }];
  run(model, 5);
  const before = run(model, 5);
  run(model, 7, accident);
  const during = run(model, 5, accident);
  expect(during(15).speedKmh).toBeLessThan(0.2 * before(15).speedKmh);
  expect(during(23).cars).toBeLessThan(0.4 * before(23).cars);
  run(model, 15);
  expect(run(model, 5)(15).speedKmh).toBeGreaterThan(0.8 * before(15).speedKmh);
});

test('nobody passes a red light, and the cars behind it keep their distance', () => {
  const model = modelOf(boulevard);
  model.roads.stopLine[20] = stopLines.closed;
  const { roads } = model;
  const crossed: number[] = [];
  roads.onEnter = (car) => car.segment === 21 && crossed.push(car.id);
  run(model, 6);
  expect(crossed).toEqual([]);
  const queue = roads.carsOn(20);
  expect(queue.length).toBeGreaterThanOrEqual(14);
  for (const { ahead, offsetM } of queue) expect((ahead?.offsetM ?? Infinity) - offsetM).toBeGreaterThan(6.9);
});

test('drivers slow down past a speed sign', () => {
  const [free, signed] = [undefined, 30].map((limitKmh) => {
    const model = modelOf(straightRoad(2000, { lanes: 2, highway: 'trunk', maxspeed: 80 }));
    if (limitKmh) model.signedLimitsKmh.set(10, limitKmh);
    return run(model, 8)(14).speedKmh;
  });
  expect(signed).toBeLessThan(0.6 * free!);
});

test('a message sign keeps drivers out of the queue', () => {
  const [unsigned, signed] = [false, true].map((showing) => {
    const model = modelOf(signalGrid({ rows: 3, columns: 3, blockM: 400 }));
    const eastboundAt = (eastM: number) =>
      segmentsNear(model.graph, samplePoint(eastM, 400), 5).find(({ bearingDeg }) => Math.abs(bearingDeg - 90) < 5)!;
    const blocked = eastboundAt(375).segment;
    if (showing) model.detourSigns.add(eastboundAt(-125).segment);
    run(model, 20, [{ cause: 'accident', segments: [blocked] }]);
    return model.roads.cars.filter((car) => car.speedMps < 1).length;
  });
  expect(signed).toBeLessThan(unsigned!);
});
