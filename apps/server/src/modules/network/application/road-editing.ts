// Drawing, editing and deleting roads.
import type { DrawnRoad, EditScope, SegmentEdit } from '@traffic/contract/network';
import { boundsAround, boundsOf, boundsOverlap } from '@traffic/core/geo';
import {
  boundsOfSegment,
  draftOf,
  hasFlag,
  inheritIndex,
  reverseOf,
  reviseInSteps,
  roadNameOf,
  segmentFlags,
  type Revision,
  type SegmentDraft,
} from '@traffic/core/graph';
import { drawRoad, refitJunctions, wholeRoadOf } from '@traffic/core/network';
import { Refusal } from '@traffic/core/text';
import { finishInSlices } from '../../../platform';
import type { AuditedChange } from '../../audit';
import { auditSummaries, junctionNamed, refusals } from '../domain/messages';
import { packBlocks } from '../infrastructure/blocks';
import type { NetworkState } from './network-state';

type Editor = AuditedChange['actor'];

/** Further than any approach reaches. */
const JUNCTION_REACH_M = 600;

export function roadEditing(state: NetworkState) {
  async function save(revision: Revision, audit: AuditedChange) {
    const previous = state.graph;
    const graph = await finishInSlices(reviseInSteps(previous, revision));
    inheritIndex(graph, previous, revision.keys());
    const area = boundsOf([]);
    for (const segment of revision.keys()) boundsOfSegment(graph, segment, area);
    const junctions = refitJunctions(graph, previous, state.junctions(), ({ location }) =>
      boundsOverlap(area, boundsAround(location, JUNCTION_REACH_M)),
    );
    await state.commit({ audit, junctions, roads: { graph, changedBlocks: packBlocks(graph, revision.keys()) } });
  }

  function segmentsIn(scope: EditScope, segment: number): number[] {
    if (hasFlag(state.graph, segment, 'archived')) throw new Refusal('conflict', refusals.segmentDeleted);
    return scope === 'road' ? wholeRoadOf(state.graph, segment).segments : [segment];
  }

  const revised = (segments: number[], change: (draft: SegmentDraft) => Partial<SegmentDraft>) =>
    segments.map((segment) => {
      const draft = draftOf(state.graph, segment);
      return [segment, { ...draft, ...change(draft) }] as const;
    });

  const audited = (actor: Editor, action: string, segment: number, summary: AuditedChange['summary']) => ({
    actor,
    action,
    summary,
    refId: state.segmentId(segment),
  });

  return {
    /** Gives the numbers of the new segments. */
    draw: (actor: Editor, road: DrawnRoad) =>
      state.exclusively(async () => {
        // Splitting a segment would leave a gap in the corridor or incident that lists it.
        const inUse = new Set<number | undefined>();
        const unhindered = drawRoad(state.graph, road);
        for (const segment of unhindered.split) {
          const users = await state.usersOf({ kind: 'segments', segments: new Set([segment]) });
          if (users.length > 0) inUse.add(segment).add(reverseOf(state.graph, segment));
        }
        const { revision, drawn } =
          inUse.size === 0 ? unhindered : drawRoad(state.graph, road, (segment) => !inUse.has(segment));
        await save(revision, audited(actor, 'road.drawn', drawn[0]!, auditSummaries.drew(drawn.length, road.roadName)));
        return drawn;
      }),

    edit: (actor: Editor, segment: number, { scope, ...facts }: SegmentEdit) =>
      state.exclusively(async () => {
        const segments = segmentsIn(scope, segment);
        const summary = auditSummaries.edited(segments.length, facts.roadName ?? roadNameOf(state.graph, segment));
        // A free-flow speed that was only ever the limit follows the limit.
        const change = ({ freeFlowKmh, limitKmh }: SegmentDraft) => ({
          freeFlowKmh: freeFlowKmh === limitKmh ? (facts.limitKmh ?? limitKmh) : freeFlowKmh,
          ...facts,
        });
        await save(new Map(revised(segments, change)), audited(actor, 'road.edited', segment, summary));
        return segments.length;
      }),

    archive: (actor: Editor, segment: number, scope: EditScope) =>
      state.exclusively(async () => {
        const segments = segmentsIn(scope, segment);
        const going = new Set(segments);
        const junctions = state
          .junctions()
          .filter(({ approaches }) => approaches.some((arm) => going.has(arm.segments[0]!)));
        const named = junctions.map(({ name }) => junctionNamed(name));
        await state.refuseIfUsed({ kind: 'segments', segments: going }, refusals.roadInUse, named);

        const otherSide = segments.flatMap((member) => reverseOf(state.graph, member) ?? []);
        const revision = new Map([
          ...revised(otherSide, ({ flags }) => ({ flags: flags & ~segmentFlags.twoWay })),
          ...revised(segments, ({ flags }) => ({ flags: flags | segmentFlags.archived })),
        ]);
        const summary = auditSummaries.deleted(segments.length, roadNameOf(state.graph, segment));
        await save(revision, audited(actor, 'road.deleted', segment, summary));
        return segments.length;
      }),
  };
}
