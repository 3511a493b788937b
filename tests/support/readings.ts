// Feeds readings to a test city through the real route.
import { feedEndpoints, type FeedReceipt } from '@traffic/contract/feed';
import { providerIdOf } from '@traffic/core/graph';
import { minuteAt, minuteToIso } from '@traffic/core/time';
import type { TestCity } from './stand-in';

export interface TestReading {
  /** A segment number, or a segment's id. */
  segment: number | string;
  speedKmh: number | null;
  coverage?: number;
  sampleCount?: number;
  /** 1, the minute that has just ended, unless given. */
  minutesAgo?: number;
}

type FedCity = Pick<TestCity, 'feed' | 'clock' | 'inside'>;

export async function feedReadings(city: FedCity, readings: TestReading[]): Promise<FeedReceipt> {
  const { graph } = (await city.inside()).city.network;
  const nowMinute = minuteAt(city.clock.now());
  const rows = readings.map(({ segment, speedKmh, coverage = 1, sampleCount = 5, minutesAgo = 1 }) => ({
    segment_id: typeof segment === 'number' ? providerIdOf(graph, segment) : segment,
    minute: minuteToIso(nowMinute - minutesAgo),
    speed_kmh: speedKmh,
    coverage,
    sample_count: sampleCount,
  }));
  return city.feed(feedEndpoints.deliver, { file: JSON.stringify(rows) });
}

/** Every segment, for each of the last `minutes` minutes, in one delivery. Undefined leaves a reading out. */
export async function feedSpeeds(
  city: FedCity,
  speedKmh: number | ((segment: number, minutesAgo: number) => number | undefined),
  minutes = 1,
): Promise<FeedReceipt> {
  const { segmentCount } = (await city.inside()).city.network.graph;
  const readings: TestReading[] = [];
  for (let minutesAgo = minutes; minutesAgo >= 1; minutesAgo--) {
    for (let segment = 0; segment < segmentCount; segment++) {
      const speed = typeof speedKmh === 'number' ? speedKmh : speedKmh(segment, minutesAgo);
      if (speed !== undefined) readings.push({ segment, speedKmh: speed, minutesAgo });
    }
  }
  return feedReadings(city, readings);
}
