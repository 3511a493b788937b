// Puts the feed, the live state and history together.
import { EventEmitter } from 'node:events';
import { unpackMinute, type PackedMinute } from '@traffic/core/readings';
import { MINUTE_MS, minuteAt } from '@traffic/core/time';
import { finishInSlices, type TenantContext } from '../../../platform';
import type { NetworkView } from '../../network';
import { LiveState, oldestLiveMinute } from '../domain/live-state';
import type { Traffic, TrafficEvents } from '../domain/traffic-types';
import { routeOf, pooledSpeedKmh, travelTimeOver } from '../domain/travel-time';
import { readingsThread } from '../infrastructure/readings-thread';
import { openFeed } from './feed';
import { openHistory } from './history';

const RECENT_WINDOW_MIN = 5;

export async function startTraffic(context: TenantContext, { network }: { network: NetworkView }): Promise<Traffic> {
  const nowMinute = () => minuteAt(context.clock.now());
  const events = new EventEmitter<TrafficEvents>();
  const live = new LiveState();
  const onThread = readingsThread(context);
  const history = openHistory(context, onThread);
  const feed = await openFeed(context, { network, live, events, onThread });

  const lastHour = { fromMinute: oldestLiveMinute(nowMinute()), toMinute: nowMinute() + 1 };
  for await (const minute of history.minutesBetween(lastHour)) await finishInSlices(live.add(minute, nowMinute()));
  context.every(MINUTE_MS, history.rollUp);

  // Counted back from the newest minute delivered, so that the window is as long however late the provider runs.
  function recentMinutes(windowMin = RECENT_WINDOW_MIN): PackedMinute[] {
    const newest = live.newestFreshMinute(context.clock.now());
    return newest === undefined ? [] : live.between(newest - windowMin + 1, newest);
  }
  function travelIn(minutes: PackedMinute[], segments: Iterable<number>) {
    const route = routeOf(network.graph, segments);
    return travelTimeOver(
      route,
      Float64Array.from(route.segments, (segment) => pooledSpeedKmh(minutes, segment) ?? NaN),
    );
  }

  return {
    events,
    ...feed,
    rollUp: history.rollUp,
    latest: () => live.latest(network.graph.segmentCount),
    lastHourOf: (segment) => live.lastHourOf(segment, nowMinute()),
    recentSpeedKmh: (segment, windowMin) => pooledSpeedKmh(recentMinutes(windowMin), segment),
    travelTime: (segments, windowMin) => travelIn(recentMinutes(windowMin), segments),
    hourlyTravel: (segments, fromHour, toHour) =>
      history.hourlyTravel(routeOf(network.graph, segments), fromHour, toHour),
    async *minutesBetween(range, segments) {
      for await (const minute of history.minutesBetween(range, segments)) yield unpackMinute(minute);
    },
    async travelAround(segments, range, splitMinute) {
      const minutes: PackedMinute[] = [];
      for await (const minute of history.minutesBetween(range, segments)) minutes.push(minute);
      const before = minutes.filter(({ minute }) => minute < splitMinute);
      return { before: travelIn(before, segments), after: travelIn(minutes.slice(before.length), segments) };
    },
  };
}
