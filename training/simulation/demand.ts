// The routes that a city's drivers usually take, and how many of them the peak hour brings.
import type { Random } from '@traffic/core/random';
import TinyQueue from 'tinyqueue';
import type { Layout, Street } from './layout';
import type { SumoStreet } from './sumo-network';

export interface Demand {
  routes: number[][];
  peakTripsPerHour: number;
  /** Vehicles an hour on each street at the peak. */
  peakFlows: number[];
}

const ROUTE_COUNT = 2500;
const MAX_TRIPS_PER_HOUR = 11_000;

function capacityPerHour(street: Street, { crossings, streets }: Layout): number {
  const rivals = streets.filter((other) => other.to === street.to && other !== street && other.from !== street.to);
  const givesWay =
    rivals.length > 1 && rivals.some((other) => other.lanes * other.limitKmh > street.lanes * street.limitKmh);
  const share = crossings[street.to]!.signalled ? 0.36 : givesWay ? 0.28 : rivals.length > 1 ? 0.55 : 0.85;
  return street.lanes * 1800 * share;
}

function fastestRoute(from: number, to: number, network: SumoStreet[], costOf: (street: number) => number): number[] {
  const cameFrom = new Map<number, number>();
  const queue = new TinyQueue([{ street: from, before: -1, cost: 0 }], (a, b) => a.cost - b.cost);
  for (let step = queue.pop(); step && !cameFrom.has(to); step = queue.pop()) {
    const { street, before, cost } = step;
    if (cameFrom.has(street)) continue;
    cameFrom.set(street, before);
    for (const next of network[street]!.next) queue.push({ street: next, before: street, cost: cost + costOf(next) });
  }
  const route: number[] = [];
  for (let street = cameFrom.has(to) ? to : -1; street >= 0; street = cameFrom.get(street)!) route.unshift(street);
  return route;
}

export function inventDemand(layout: Layout, network: SumoStreet[], random: Random): Demand {
  const { streets } = layout;
  const capacities = streets.map((street) => capacityPerHour(street, layout));
  const hasFeeder = new Set(network.flatMap(({ next }) => next));
  const endsOfTrips = (isGate: (index: number) => boolean) =>
    streets.flatMap(({ lanes, kind, limitKmh }, index) => {
      if (isGate(index)) return Array<number>(limitKmh >= 70 ? 40 * lanes : 2).fill(index);
      const usable = kind !== 'link' && kind !== 'roundabout' && limitKmh <= 70 && network[index]!.laneLengthM > 50;
      return Array<number>(usable ? Math.ceil(lanes * Math.exp(random.normal(0, 0.8))) : 0).fill(index);
    });
  const origins = endsOfTrips((index) => !hasFeeder.has(index));
  const destinations = endsOfTrips((index) => network[index]!.next.length === 0);

  // Each route avoids the streets that earlier ones have filled, as commuters learn to.
  const uses = streets.map(() => 0);
  const routes: number[][] = [];
  const costOf = (street: number) =>
    (network[street]!.laneLengthM / streets[street]!.limitKmh) * random.between(1, 1.3) +
    2 * ((uses[street]! * 2.5) / capacities[street]!) ** 3;
  while (routes.length < ROUTE_COUNT) {
    const route = fastestRoute(random.pick(origins), random.pick(destinations), network, costOf);
    if (route.length < 4) continue;
    routes.push(route);
    for (const street of route) uses[street]!++;
  }

  const loads = uses.map((count, street) => count / ROUTE_COUNT / capacities[street]!).sort((a, b) => a - b);
  const busyLoad = loads[Math.floor(0.96 * loads.length)]!;
  const peakTripsPerHour = Math.min(MAX_TRIPS_PER_HOUR, random.between(0.55, 0.95) / busyLoad);
  return { routes, peakTripsPerHour, peakFlows: uses.map((count) => (count / ROUTE_COUNT) * peakTripsPerHour) };
}
