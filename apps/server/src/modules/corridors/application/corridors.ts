// Corridors, in memory, kept in step with the road network and retimed from live traffic.
import type { Timing } from '@traffic/core/plans';
import { Refusal } from '@traffic/core/text';
import { inSlices, type TenantContext } from '../../../platform';
import type { Audit } from '../../audit';
import { corridorOn, type Corridor, type CorridorRecord } from '../domain/corridor';
import { routeThrough } from '../domain/corridor-route';
import { corridors } from '../infrastructure/tables';
import { messages } from '../messages';
import { coordinationOf, RETIME_EVERY_MS, type Lower } from './coordination';
import { corridorEdits } from './corridor-edits';
import { corridorViews } from './corridor-views';

export type Corridors = Awaited<ReturnType<typeof startCorridors>>;

export async function startCorridors(context: TenantContext, lower: Lower & { audit: Audit }) {
  const { network, traffic, signals } = lower;
  const byId = new Map<string, Corridor>();
  const coordination = coordinationOf(context, lower);
  const views = corridorViews(lower, coordination);
  const all = () => [...byId.values()].sort((one, other) => one.name.localeCompare(other.name, 'tr'));
  const through = (junctionId: string) =>
    [...byId.values()].filter(({ junctionIds }) => junctionIds.includes(junctionId));

  function find(id: string): Corridor {
    const corridor = byId.get(id);
    if (!corridor) throw new Refusal('not_found', messages.notFound);
    return corridor;
  }

  function layOut(record: CorridorRecord): void {
    const sites = record.junctionIds.flatMap((junctionId) => network.junction(junctionId) ?? []);
    // Deleting a corridor's junction is refused, but the two changes can cross.
    if (sites.length < 2) return void byId.delete(record.id);
    const route = routeThrough(network.graph, sites, byId.get(record.id)?.route);
    const corridor = corridorOn({ ...record, junctionIds: sites.map(({ id }) => id) }, route);
    byId.set(record.id, corridor);
    coordination.retime(corridor);
  }

  function adopt(id: string, record?: CorridorRecord): void {
    const before = byId.get(id);
    if (before) coordination.release(before, record?.coordinationOn ? record.junctionIds : []);
    if (record) layOut(record);
    else byId.delete(id);
  }

  /** Each is looked up when its turn comes, since it may have been edited meanwhile. */
  const forEachCorridor = (work: (corridor: Corridor) => void) =>
    inSlices([...byId.keys()], (id) => byId.has(id) && work(byId.get(id)!)).then(() =>
      context.stream.changed('corridors'),
    );

  await inSlices(await context.transaction((tx) => tx.select().from(corridors)), ({ tenantId, ...record }) =>
    layOut(record),
  );

  context.every(RETIME_EVERY_MS, () => forEachCorridor(coordination.retime));
  network.events.on('changed', () => context.inBackground(() => forEachCorridor(layOut)));
  network.events.on('junctionsChanged', ({ updated, removed }) => {
    new Set([...updated, ...removed].flatMap(({ id }) => through(id))).forEach(layOut);
  });
  signals.events.on('plan', (junctionId) => through(junctionId).forEach(coordination.retime));
  signals.events.on('mode', (junctionId) => through(junctionId).length > 0 && context.stream.changed('corridors'));
  traffic.events.on('delivered', () => byId.size > 0 && context.stream.changed('corridors'));

  network.guardRemovals((removal) =>
    all()
      .filter(({ junctionIds, segments, reverseSegments }) =>
        removal.kind === 'segments'
          ? [...segments, ...reverseSegments].some((segment) => removal.segments.has(segment))
          : removal.kind === 'junction' && junctionIds.includes(removal.junctionId),
      )
      .map(({ name }) => messages.usedBy(name)),
  );

  return {
    ...corridorEdits(context, { all, find, adopt, canFollow: coordination.canFollow }, lower),
    all,
    get: (id: string) => byId.get(id),
    summaries: () => all().map(views.summaryOf),
    detailOf: (id: string) => views.detailOf(find(id)),

    /** The corridor that a segment is on, in either direction; one that is coordinating comes first. */
    containing: (segment: number): Corridor | undefined =>
      [...byId.values()]
        .filter(({ segments, reverseSegments }) => segments.includes(segment) || reverseSegments.includes(segment))
        .sort((one, other) => Number(other.coordinationOn) - Number(one.coordinationOn))[0],

    /** The whole corridor retimed on a common cycle, with approach weights by junction id. Nothing is placed. */
    timingsFor: (id: string, weights: ReadonlyMap<string, number[]>): Map<string, Timing> =>
      coordination.timingsFor(find(id), weights),
  };
}
