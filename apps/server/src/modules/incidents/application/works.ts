// Planned works. They are not incidents: detection expects their queues, and detours keep away from them.
import { EventEmitter } from 'node:events';
import { crc32 } from 'node:zlib';
import type { PlannedWorks, worksDraftSchema } from '@traffic/contract/incidents';
import { mainWay } from '@traffic/core/incidents';
import { Refusal, type Phrase } from '@traffic/core/text';
import { eq, gt } from 'drizzle-orm';
import type { z } from 'zod';
import { isoOf, type Actor, type TenantContext, type Tx } from '../../../platform';
import type { Analysis } from '../../analysis';
import type { Audit } from '../../audit';
import type { Network } from '../../network';
import { placeOf, segmentInUse } from '../domain/place';
import { plannedWorks, type WorksRecord } from '../infrastructure/tables';
import { messages } from '../messages';

type WorksDraft = z.output<typeof worksDraftSchema>;

/** Follows from what an operator can change, so it needs no storing. */
const versionOf = ({ title, segments, lengthM, startsAt, endsAt }: WorksRecord) =>
  crc32(JSON.stringify([title, segments, lengthM, startsAt, endsAt]));

export async function openWorks(
  context: TenantContext,
  { audit, network, analysis }: { audit: Audit; network: Network; analysis: Analysis },
) {
  const now = () => isoOf(context.clock.now());
  const rows = await context.transaction((tx) => tx.select().from(plannedWorks).where(gt(plannedWorks.endsAt, now())));
  const known = new Map(rows.map((row) => [row.id, row]));
  const events = new EventEmitter<{ changed: [] }>();
  const notOver = () => [...known.values()].filter(({ endsAt }) => endsAt > now());
  const viewOf = (works: WorksRecord): PlannedWorks => ({
    ...works,
    ...placeOf(network, works.segments),
    version: versionOf(works),
  });

  const tellDetection = () =>
    analysis.setKnownCauses(
      'works',
      notOver().map(({ segments, startsAt, endsAt }) => ({
        kind: 'works',
        segments,
        fromMs: Date.parse(startsAt),
        toMs: Date.parse(endsAt),
      })),
    );
  tellDetection();

  function valuesOf(actor: Actor, { title, segmentId, lengthM, ...times }: WorksDraft) {
    const [startsAt, endsAt] = [isoOf(Date.parse(times.startsAt)), isoOf(Date.parse(times.endsAt))];
    if (endsAt <= startsAt || endsAt <= now()) throw new Refusal('invalid', messages.worksEndTooEarly, 'endsAt');
    const segments = mainWay(network.graph, segmentInUse(network, segmentId, 'segmentId'), 'downstream', lengthM);
    return { title, segments, lengthM, startsAt, endsAt, enteredBy: actor.displayName };
  }

  const change = (
    actor: Actor,
    action: string,
    summaryOf: (title: string) => Phrase,
    write: (tx: Tx) => Promise<WorksRecord[]>,
  ) =>
    context.transaction(async (tx) => {
      const [works] = await write(tx);
      if (!works) throw new Refusal('not_found', messages.noSuchWorks);
      await audit.record(tx, { actor, action, refId: works.id, summary: summaryOf(works.title) });
      tx.afterCommit(() => {
        if (action === 'works.removed') known.delete(works.id);
        else known.set(works.id, works);
        tellDetection();
        events.emit('changed');
      });
      tx.changed('works');
      return viewOf(works);
    });

  return {
    events,
    notOver,
    underWay: () => notOver().filter(({ startsAt }) => startsAt <= now()),
    list: () =>
      notOver()
        .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
        .map(viewOf),
    create: (actor: Actor, draft: WorksDraft) =>
      change(actor, 'works.entered', messages.worksEntered, (tx) =>
        tx.insert(plannedWorks).values(valuesOf(actor, draft)).returning(),
      ),
    update: (actor: Actor, id: string, { version, ...draft }: WorksDraft & { version?: number }) =>
      change(actor, 'works.changed', messages.worksChanged, async (tx) => {
        const [before] = await tx.select().from(plannedWorks).where(eq(plannedWorks.id, id)).for('update');
        if (before && version !== undefined && version !== versionOf(before))
          throw new Refusal('conflict', messages.worksChangedMeanwhile(before.enteredBy));
        return tx.update(plannedWorks).set(valuesOf(actor, draft)).where(eq(plannedWorks.id, id)).returning();
      }),
    remove: (actor: Actor, id: string) =>
      change(actor, 'works.removed', messages.worksRemoved, (tx) =>
        tx.delete(plannedWorks).where(eq(plannedWorks.id, id)).returning(),
      ),
  };
}
