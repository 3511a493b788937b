import { feedEndpoints } from '@traffic/contract/feed';
import { trafficEndpoints } from '@traffic/contract/traffic';
import { isoOf, type Routes } from '../../../platform';
import type { NetworkView } from '../../network';
import type { Traffic } from '../domain/traffic-types';

export function trafficRoutes(routes: Routes<{ traffic: Traffic; network: NetworkView }>): void {
  routes.handle(feedEndpoints.deliver, ({ city, file }) => city.traffic.deliver(file));
  routes.handle(trafficEndpoints.feedHealth, ({ city }) => city.traffic.health());
  routes.handle(trafficEndpoints.segmentReadings, ({ city, context, params }) => ({
    now: isoOf(context.clock.now()),
    readings: city.traffic.lastHourOf(city.network.segmentNumber(params.id)),
  }));
}
