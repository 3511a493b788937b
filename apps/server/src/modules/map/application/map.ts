// Keeps tiles for as long as what they show is unchanged, and tells consoles when there are new colours.
import type { MapLevel } from '@traffic/contract/map';
import type { HorizonMin } from '@traffic/core/forecasting';
import type { TileId } from '@traffic/core/map';
import { minuteAt } from '@traffic/core/time';
import type { TenantContext } from '../../../platform';
import type { Analysis } from '../../analysis';
import type { Corridors } from '../../corridors';
import type { Incidents } from '../../incidents';
import type { Network } from '../../network';
import type { Traffic } from '../../traffic';
import { forecastPainter, measuredPainter } from '../domain/painters';
import { colourTilesOf } from './colour-tiles';
import { roadTilesOf, type RoadTiles } from './road-tiles';

/** A feed that delivers its minute in many parts must not make every console download its view as many times. */
const LEAST_BETWEEN_NEWS_MS = 10_000;

interface Lower {
  network: Network;
  traffic: Traffic;
  analysis: Analysis;
  incidents: Incidents;
  corridors: Corridors;
}

export type CityMap = ReturnType<typeof startMap>;

export function startMap(context: TenantContext, { network, traffic, analysis, incidents, corridors }: Lower) {
  let roadTiles: RoadTiles | undefined;
  const roads = () => (roadTiles = roadTiles?.graph === network.graph ? roadTiles : roadTilesOf(network.graph));
  const layers = new Map<string, { basis: unknown[]; tileOf(tile: TileId): Uint8Array }>();

  function segmentsAt(level: MapLevel): Set<number> | undefined {
    if (level === 'meso') return undefined;
    if (level === 'macro')
      return new Set(corridors.all().flatMap(({ segments, reverseSegments }) => [...segments, ...reverseSegments]));
    return new Set(network.junctions().flatMap(({ approaches }) => approaches.flatMap(({ segments }) => segments)));
  }

  function paint(horizonMin: HorizonMin, level: MapLevel) {
    const forecast = analysis.forecast();
    const estimate = forecast && { issuedAtMs: forecast.issuedAtMs, speedKmh: forecast.layers[horizonMin].speedKmh };
    const painter =
      horizonMin === 0
        ? measuredPainter(network.graph, traffic.latest(), context.clock.now())
        : forecastPainter(network.graph, traffic.latest(), estimate);
    return colourTilesOf(roads(), painter, {
      incidents: new Set(incidents.open().flatMap(({ segments }) => segments)),
      level: segmentsAt(level),
    });
  }

  function colours(tile: TileId, horizonMin: HorizonMin, level: MapLevel): Uint8Array {
    const key = `${horizonMin} ${level}`;
    const speeds = horizonMin === 0 ? traffic.latest().revision : analysis.forecast();
    const corridorVersions =
      level === 'macro' &&
      corridors
        .all()
        .map(({ id, version }) => id + version)
        .join();
    const basis = [roads(), network.version, speeds, corridorVersions, minuteAt(context.clock.now())];
    const known = layers.get(key);
    const layer = known?.basis.every((part, index) => part === basis[index])
      ? known
      : { basis, tileOf: paint(horizonMin, level) };
    layers.set(key, layer);
    return layer.tileOf(tile);
  }

  let [resting, owed] = [false, false];
  function announceColours(): void {
    owed = resting;
    if (resting) return;
    resting = true;
    context.stream.changed('map');
    context.after(LEAST_BETWEEN_NEWS_MS, () => {
      resting = false;
      if (owed) announceColours();
    });
  }

  traffic.events.on('delivered', announceColours);
  analysis.events.on('forecast', () => context.stream.changed('map-forecast'));
  incidents.events.on('changed', () => layers.clear());
  network.events.on('changed', () => ['map', 'map-forecast'].forEach((topic) => context.stream.changed(topic)));

  return { roads, colours };
}
