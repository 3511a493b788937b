// What must hold of reading history wherever it is kept. Run against the embedded database, PostgreSQL and ClickHouse.
import { straightRoad } from '@traffic/core/sample-networks';
import { minuteAt } from '@traffic/core/time';
import { expect, test } from 'vitest';
import { importNetwork } from './network';
import { feedReadings } from './readings';
import type { StandIn, TestCity } from './stand-in';

export const HISTORY_START_MS = Date.parse('2027-01-06T09:00:30Z');
const DAY_MIN = 1440;

/** Every stored speed from so many minutes ago, as "minutes ago/segment=speed". */
export async function storedSpeeds(city: TestCity, fromMinutesAgo: number, toMinutesAgo = 0, segments?: number[]) {
  const { traffic } = (await city.inside()).city;
  const now = minuteAt(city.clock.now());
  const found = [];
  const range = { fromMinute: now - fromMinutesAgo, toMinute: now - toMinutesAgo + 1 };
  for await (const readings of traffic.minutesBetween(range, segments)) {
    readings.segments.forEach((segment, row) =>
      found.push(`${now - readings.minute}/${segment}=${readings.speedKmh[row]}`),
    );
  }
  return found;
}

/** The speed of one segment in the hour of so many minutes ago, from the roll-ups. */
export async function hourlySpeed(city: TestCity, segment: number, minutesAgo: number) {
  const hour = Math.floor((minuteAt(city.clock.now()) - minutesAgo) / 60);
  const [travel] = await (await city.inside()).city.traffic.hourlyTravel([segment], hour, hour + 1);
  return travel.measuredShare > 0 ? Math.round(travel.speedKmh) : undefined;
}

export const rollUp = async (city: TestCity) => (await city.inside()).city.traffic.rollUp();

export async function cityWithRoad(standIn: StandIn, lengthM = 500) {
  const city = await standIn.addTenant();
  await importNetwork(city, straightRoad(lengthM));
  return city;
}

export function historyChecks(standIn: () => StandIn) {
  test('history reads the same before and after it is rolled up, across blocks and days', async () => {
    const city = await cityWithRoad(standIn(), 210_000);
    await feedReadings(city, [
      { segment: 4100, speedKmh: 40, minutesAgo: 2 * DAY_MIN - 1 },
      { segment: 4100, speedKmh: 20, minutesAgo: 2 * DAY_MIN },
      { segment: 3, speedKmh: 0, minutesAgo: 2 * DAY_MIN },
      { segment: 3, speedKmh: 12.5, minutesAgo: 200 },
      { segment: 3, speedKmh: 50 },
    ]);
    for (const step of [() => {}, () => rollUp(city)]) {
      await step();
      expect(await storedSpeeds(city, 2880)).toEqual([
        '2880/3=0',
        '2880/4100=20',
        '2879/4100=40',
        '200/3=12.5',
        '1/3=50',
      ]);
      expect(await storedSpeeds(city, 2879, 2870, [4100, 7])).toEqual(['2879/4100=40']);
      expect(await hourlySpeed(city, 4100, 2880)).toBe(30);
      expect(await hourlySpeed(city, 4100, 200)).toBeUndefined();
      expect(await hourlySpeed(city, 3, 1)).toBe(50);
    }
  });

  test('a correction replaces one reading of a rolled-up hour, and keeps the rest of the hour and the day', async () => {
    const city = await cityWithRoad(standIn());
    const at = (segment, speedKmh, minutesAgo) => ({ segment, speedKmh, minutesAgo });
    await feedReadings(city, [at(0, 10, 290), at(1, 11, 290), at(0, 30, 289), at(0, 44, 170)]);
    await rollUp(city);
    await feedReadings(city, [at(0, 50, 290)]);
    for (const step of [() => {}, () => rollUp(city)]) {
      await step();
      expect(await storedSpeeds(city, 300)).toEqual(['290/0=50', '290/1=11', '289/0=30', '170/0=44']);
      expect([
        await hourlySpeed(city, 0, 290),
        await hourlySpeed(city, 1, 290),
        await hourlySpeed(city, 0, 170),
      ]).toEqual([40, 11, 44]);
    }
  });

  test("one tenant never reads another's history", async () => {
    const [first, second] = [await cityWithRoad(standIn()), await cityWithRoad(standIn())];
    await feedReadings(first, [{ segment: 0, speedKmh: 10, minutesAgo: 300 }]);
    await feedReadings(second, [{ segment: 1, speedKmh: 20, minutesAgo: 300 }]);
    await Promise.all([rollUp(first), rollUp(second)]);
    expect(await storedSpeeds(first, 300)).toEqual(['300/0=10']);
    expect(await storedSpeeds(second, 300)).toEqual(['300/1=20']);
    expect(await hourlySpeed(second, 0, 300)).toBeUndefined();
  });

  test('old minutes are dropped while their hourly speeds stay', async () => {
    const city = await cityWithRoad(standIn());
    const minutesAgo = 200 * DAY_MIN;
    await feedReadings(city, [{ segment: 0, speedKmh: 33, minutesAgo }]);
    await rollUp(city);
    expect(await storedSpeeds(city, minutesAgo, minutesAgo)).toEqual([]);
    expect(await hourlySpeed(city, 0, minutesAgo)).toBe(33);
  });
}
