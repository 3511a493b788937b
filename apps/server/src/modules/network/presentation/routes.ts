// The network's endpoints.
import { Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';
import { importEndpoints, junctionSiteEndpoints, networkEndpoints, segmentEndpoints } from '@traffic/contract/network';
import { findTexts, hasFlag, type RoadGraph } from '@traffic/core/graph';
import { geoJsonChunksOf, snapToRoad } from '@traffic/core/network';
import { Download, finishInSlices, found, type Routes } from '../../../platform';
import type { Network } from '../application/start-network';
import { searchRoads } from '../domain/road-search';
import { segmentView, siteView, summaryView, wholeRoadView } from './views';

type NetworkRoutes = Routes<{ network: Network }>;

/** A fast reader would otherwise keep the thread for the whole of a large export. */
async function* exportOf({ graph, junctions, fromOpenStreetMap }: Network) {
  for (const chunk of geoJsonChunksOf({ graph, junctions: junctions(), fromOpenStreetMap })) {
    yield chunk;
    await breathe();
  }
}

function pageOfSegments(graph: RoadGraph, from: number, limit: number) {
  const segments: number[] = [];
  for (let segment = from; segment < graph.segmentCount; segment++) {
    if (hasFlag(graph, segment, 'archived')) continue;
    if (segments.length === limit) return { segments, next: segment };
    segments.push(segment);
  }
  return { segments, next: null };
}

function roadRoutes(routes: NetworkRoutes) {
  routes.handle(networkEndpoints.summary, ({ city }) => summaryView(city.network));
  routes.handle(
    networkEndpoints.export,
    ({ city }) =>
      new Download(Readable.from(exportOf(city.network), { objectMode: false }), { fileName: 'network.geojson' }),
  );
  routes.handle(networkEndpoints.searchRoads, async ({ city: { network }, query }) =>
    (await finishInSlices(searchRoads(network.graph, query.search, query.limit))).map(({ segment, ...road }) => ({
      ...road,
      segmentId: network.segmentId(segment),
    })),
  );
  routes.handle(networkEndpoints.drawRoad, async ({ city: { network }, context, actor, body }) =>
    (await network.roads.draw(actor, body)).map((segment) => segmentView(network, context.tenant.id, segment)),
  );
  routes.handle(networkEndpoints.snap, ({ city: { network }, context, query: { lon, lat, radiusM } }) => {
    const snap = snapToRoad(network.graph, [lon, lat], radiusM);
    return {
      match: snap ? { point: snap.point, segment: segmentView(network, context.tenant.id, snap.segment) } : null,
    };
  });
}

function segmentRoutes(routes: NetworkRoutes) {
  routes.handle(segmentEndpoints.list, ({ city: { network }, context, query: { from, limit, providerId } }) => {
    const { graph } = network;
    const { segments, next } =
      providerId === undefined
        ? pageOfSegments(graph, from, limit)
        : { segments: [...findTexts(graph.providerIds, [providerId]).values()], next: null };
    return { items: segments.map((segment) => segmentView(network, context.tenant.id, segment)), next };
  });
  routes.handle(segmentEndpoints.get, ({ city: { network }, context, params }) =>
    segmentView(network, context.tenant.id, network.segmentNumber(params.id)),
  );
  routes.handle(segmentEndpoints.road, ({ city: { network }, context, params }) => {
    const segment = network.segmentNumber(params.id);
    return { segment: segmentView(network, context.tenant.id, segment), road: wholeRoadView(network.graph, segment) };
  });
  routes.handle(segmentEndpoints.edit, async ({ city: { network }, actor, params, body }) => ({
    segments: await network.roads.edit(actor, network.segmentNumber(params.id), body),
  }));
  routes.handle(segmentEndpoints.archive, async ({ city: { network }, actor, params, query }) => ({
    segments: await network.roads.archive(actor, network.segmentNumber(params.id), query.scope),
  }));
}

function junctionRoutes(routes: NetworkRoutes) {
  routes.handle(junctionSiteEndpoints.list, ({ city }) =>
    city.network
      .junctions()
      .map(({ nodes, approaches, ...junction }) => ({ ...junction, approachCount: approaches.length })),
  );
  routes.handle(junctionSiteEndpoints.get, ({ city: { network }, params }) =>
    siteView(network, found(network.junction(params.id))),
  );
  routes.handle(junctionSiteEndpoints.suggest, ({ city: { network }, query }) =>
    siteView(network, network.sites.suggest([query.lon, query.lat], query.junctionId)),
  );
  routes.handle(junctionSiteEndpoints.create, async ({ city: { network }, actor, body }) =>
    siteView(network, await network.sites.create(actor, body)),
  );
  routes.handle(junctionSiteEndpoints.update, async ({ city: { network }, actor, params, body }) =>
    siteView(network, await network.sites.update(actor, params.id, body)),
  );
  routes.handle(junctionSiteEndpoints.remove, ({ city, actor, params }) => city.network.sites.remove(actor, params.id));
}

function importRoutes(routes: NetworkRoutes) {
  routes.handle(importEndpoints.start, ({ city, file, query }) => city.network.imports.start(file, query.mode));
  routes.handle(importEndpoints.get, ({ city, params }) => city.network.imports.get(params.id));
  routes.handle(importEndpoints.confirm, ({ city, actor, params }) => city.network.imports.confirm(actor, params.id));
  routes.handle(importEndpoints.cancel, ({ city, params }) => city.network.imports.cancel(params.id));
}

export function networkRoutes(routes: NetworkRoutes): void {
  for (const register of [roadRoutes, segmentRoutes, junctionRoutes, importRoutes]) register(routes);
}
