// Travel times just before and after a strategy. They need minute readings, which are slow to read for a long list of
// strategies, so each finished comparison is remembered until late readings or an edit could change it.
import { AFTER_STRATEGY_MIN, BEFORE_STRATEGY_MIN } from '@traffic/contract/analytics';
import { isFresh } from '@traffic/core/readings';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../platform';
import type { NetworkView } from '../../network';
import type { Traffic } from '../../traffic';

const MAX_REMEMBERED_CHARS = 4_000_000;

export type TravelAround = (segments: number[], startMinute: number) => ReturnType<Traffic['travelAround']>;

export function rememberTravelAround(clock: Clock, traffic: Traffic, network: NetworkView): TravelAround {
  const remembered = new LRUCache<string, ReturnType<TravelAround>>({
    max: 5000,
    maxSize: MAX_REMEMBERED_CHARS,
    sizeCalculation: (_, key) => key.length,
  });
  traffic.events.on('stored', ({ fresh }) => {
    if (!fresh && remembered.size > 0) remembered.clear();
  });
  network.events.on('changed', () => remembered.clear());

  return (segments, startMinute) => {
    const key = `${startMinute} ${segments.join()}`;
    const known = remembered.get(key);
    if (known) return known;
    const range = { fromMinute: startMinute - BEFORE_STRATEGY_MIN, toMinute: startMinute + AFTER_STRATEGY_MIN };
    const measuring = traffic.travelAround(segments, range, startMinute);
    if (!isFresh(range.toMinute, clock.now())) remembered.set(key, measuring);
    measuring.catch(() => remembered.delete(key));
    return measuring;
  };
}
