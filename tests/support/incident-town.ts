// A small town in which an accident has a detour, and the calls that handle it.
import type { Caller } from '@traffic/contract/client';
import { incidentEndpoints, type IncidentType } from '@traffic/contract/incidents';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { bearingOf, segmentsNear } from '@traffic/core/graph';
import { samplePoint, signalGrid } from '@traffic/core/sample-networks';
import { addSign } from './field';
import { importNetwork } from './network';
import type { TestCity } from './stand-in';

/** The strategy calls for one incident, each with the version and proposal that the caller has just read. */
export function deskOf(call: Caller, id: string) {
  const params = { id };
  const board = () => call(strategyEndpoints.board, { params });
  async function offer() {
    const { version, offered, options } = await board();
    const proposal = options.find(({ type }) => type === offered)!.proposal!;
    return { proposal, body: { version, fingerprint: proposal.fingerprint } };
  }
  const version = async () => (await board()).version;
  return {
    params,
    board,
    offer,
    version,
    detail: () => call(incidentEndpoints.get, { params }),
    latest: async () => (await board()).actions[0]!,
    apply: async () => call(strategyEndpoints.apply, { params, body: (await offer()).body }),
    change: async (type: 'vsl' | 'alt_route' | 'bottleneck' | 'corridor', settings = {}) =>
      call(strategyEndpoints.change, { params, body: { version: await version(), type, params: settings } }),
    end: async () => call(strategyEndpoints.end, { params, body: { version: await version() } }),
    resolve: async () => call(incidentEndpoints.resolve, { params, body: { version: await version() } }),
  };
}

/** Two parallel avenues with junctions every 400 m from the origin. Places are in metres east along "1. Cadde". */
export async function buildIncidentTown(city: TestCity) {
  const { segments, junctions } = await importNetwork(city, signalGrid({ rows: 2, columns: 4, blockM: 400 }));
  const { graph } = (await city.inside()).city.network;
  const numberAt = (eastM: number) =>
    segmentsNear(graph, samplePoint(eastM, 0), 5).find(({ segment }) => bearingOf(graph, segment) < 180)!.segment;
  const eastboundAt = (eastM: number) => segments[numberAt(eastM)]!.id;

  return {
    numberAt,
    eastboundAt,
    junctionAt: (eastM: number) =>
      junctions.find(({ location }) =>
        location.every((degrees, axis) => Math.abs(degrees - samplePoint(eastM, 0)[axis]!) < 1e-4),
      )!,
    addMessageSigns: async () =>
      [
        await addSign(city, 'message_sign', eastboundAt(275), 'Near sign'),
        await addSign(city, 'message_sign', eastboundAt(-125), 'Far sign'),
      ] as const,
    /** The stand-in detector posts an incident with a 100 m queue. */
    async raise({ severity = 2, type = 'accident' as IncidentType, eastM = 725 } = {}) {
      const segmentIds = [eastboundAt(eastM), eastboundAt(eastM - 50)];
      const incident = await city.detector(incidentEndpoints.detect, { body: { type, severity, segmentIds } });
      return { incident, ...deskOf(city.operator, incident.id) };
    },
  };
}
