// Adding, editing and deleting junctions by hand.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { JunctionInput } from '@traffic/contract/network';
import type { JunctionSite, LonLat } from '@traffic/core/graph';
import { coincide, fitArms, siteAt } from '@traffic/core/network';
import { Refusal, searchKey } from '@traffic/core/text';
import { found } from '../../../platform';
import type { AuditedChange } from '../../audit';
import { auditSummaries, refusals } from '../domain/messages';
import type { NetworkState } from './network-state';

type Editor = AuditedChange['actor'];

const layoutOf = ({ nodes, approaches }: JunctionSite) => [nodes, approaches.map(({ bearingDeg }) => bearingDeg)];

export function junctionEditing(state: NetworkState) {
  const othersThan = (id?: string) => state.junctions().filter((junction) => junction.id !== id);

  function suggest(location: LonLat, ownId?: string): JunctionSite {
    const site = siteAt(state.graph, location, othersThan(ownId));
    const there = othersThan(ownId).find((other) => coincide(site, other));
    if (there) throw new Refusal('conflict', refusals.junctionThere(there.name), 'location');
    return site;
  }

  function refuseTakenName(name: string, ownId?: string) {
    if (othersThan(ownId).every((other) => searchKey(other.name) !== searchKey(name))) return;
    throw new Refusal('conflict', refusals.junctionNameTaken, 'name');
  }

  const withInput = (site: JunctionSite, { name, approaches }: JunctionInput): JunctionSite => ({
    ...site,
    name,
    approaches: approaches ? fitArms(state.graph, site.nodes, approaches).approaches : site.approaches,
  });

  return {
    suggest,

    create: (actor: Editor, input: JunctionInput) =>
      state.exclusively(async () => {
        refuseTakenName(input.name);
        const junction = { ...withInput(suggest(input.location), input), id: randomUUID(), version: 0 };
        const audit = {
          actor,
          action: 'junction.added',
          refId: junction.id,
          summary: auditSummaries.addedJunction(input.name),
        };
        await state.commit({ audit, junctions: [...state.junctions(), junction] });
        return junction;
      }),

    update: (actor: Editor, id: string, { version, ...input }: JunctionInput & { version: number }) =>
      state.exclusively(async () => {
        const before = found(state.junction(id));
        if (version !== before.version) throw new Refusal('conflict', refusals.junctionChanged);
        if (input.name !== before.name) refuseTakenName(input.name, id);
        const moved = !isDeepStrictEqual(input.location, before.location);
        const after = { ...before, ...withInput(moved ? suggest(input.location, id) : before, input) };
        if (!isDeepStrictEqual(layoutOf(after), layoutOf(before))) {
          await state.refuseIfUsed({ kind: 'rearrange', junctionId: id }, refusals.approachesInUse);
        }
        const audit = {
          actor,
          action: 'junction.edited',
          refId: id,
          summary: auditSummaries.editedJunction(input.name),
        };
        await state.commit({ audit, junctions: state.junctions().map((other) => (other === before ? after : other)) });
        return found(state.junction(id));
      }),

    remove: (actor: Editor, id: string) =>
      state.exclusively(async () => {
        const { name } = found(state.junction(id));
        await state.refuseIfUsed({ kind: 'junction', junctionId: id }, refusals.junctionInUse);
        const audit = { actor, action: 'junction.deleted', refId: id, summary: auditSummaries.deletedJunction(name) };
        await state.commit({ audit, junctions: othersThan(id) });
      }),
  };
}
