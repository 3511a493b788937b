// The supervisor's decisions. The public addresses follow the last one, and are served from memory.
import { isForecastStale } from '@traffic/contract/analysis';
import {
  publishedHorizonsMin,
  type PublicationRecord,
  type PublicationReview,
  type PublicEstimate,
} from '@traffic/contract/publication';
import { Refusal } from '@traffic/core/text';
import { MINUTE_MS } from '@traffic/core/time';
import { Mutex } from 'async-mutex';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { beforeCursor, isoOf, toPage, type Actor, type TenantContext } from '../../../platform';
import type { Audit } from '../../audit';
import type { Snapshot, Stretch } from '../domain/summarise';
import { publications } from '../infrastructure/tables';
import { auditSummaries, messages } from '../messages';
import { keepDrafts, type DraftSources } from './drafts';

const HORIZON_MIN = Math.max(...publishedHorizonsMin);

interface Decision {
  status: PublicationRecord['status'];
  issuedAt?: string;
}

export type Publication = Awaited<ReturnType<typeof startPublication>>;

export async function startPublication(context: TenantContext, { audit, ...sources }: DraftSources & { audit: Audit }) {
  const { clock, tenant, transaction } = context;
  const drafts = keepDrafts(sources);
  const oneAtATime = new Mutex();
  const isStale = (issuedAt: string) => isForecastStale(Date.parse(issuedAt), clock.now());
  let [latest] = await transaction((tx) =>
    tx.select().from(publications).orderBy(desc(publications.sequence)).limit(1),
  );

  sources.analysis.events.on('forecast', () => context.stream.changed('publications'));

  async function reviewedSnapshot({ status, issuedAt }: Decision): Promise<Snapshot | undefined> {
    const snapshot = await (issuedAt ? drafts.issuedAt(issuedAt) : drafts.newest());
    if (status === 'withheld') return snapshot;
    const reviewedAt = issuedAt ?? snapshot?.summary.issuedAt;
    if (!reviewedAt) throw new Refusal('conflict', messages.noForecast);
    if (isStale(reviewedAt)) throw new Refusal('conflict', messages.stale);
    if (!snapshot) throw new Refusal('conflict', messages.notReviewed);
    return snapshot;
  }

  async function record(actor: Actor, decision: Decision): Promise<PublicationRecord> {
    const { status } = decision;
    const snapshot = await reviewedSnapshot(decision);
    latest = await transaction(async (tx) => {
      if (latest) await tx.update(publications).set({ stretches: null }).where(eq(publications.id, latest.id));
      const [row] = await tx
        .insert(publications)
        .values({
          status,
          issuedAt: snapshot?.summary.issuedAt,
          horizonMin: HORIZON_MIN,
          summary: snapshot?.summary,
          stretches: status === 'published' ? snapshot?.stretches : null,
          userId: actor.id,
          userName: actor.displayName,
          decidedAt: isoOf(clock.now()),
        })
        .returning();
      await audit.record(tx, {
        actor,
        action: `publication.${status}`,
        refId: row!.id,
        summary: auditSummaries[status],
      });
      tx.changed('publications');
      return row!;
    });
    return latest;
  }

  return {
    async review(): Promise<PublicationReview> {
      const summary = (await drafts.newest())?.summary ?? null;
      return { summary, stale: summary !== null && isStale(summary.issuedAt), latest: latest ?? null };
    },

    decide: (actor: Actor, decision: Decision) => oneAtATime.runExclusive(() => record(actor, decision)),

    async list({ before, limit }: { before?: number; limit: number }) {
      const { stretches, ...columns } = getTableColumns(publications);
      const rows = await transaction((tx) =>
        tx
          .select(columns)
          .from(publications)
          .where(beforeCursor(publications.sequence, before))
          .orderBy(desc(publications.sequence))
          .limit(limit + 1),
      );
      return toPage(rows, limit);
    },

    /** Undefined until something is published, and again after a withholding. */
    published(): { estimate: PublicEstimate; stretches: Stretch[] } | undefined {
      if (latest?.status !== 'published' || !latest.summary) return undefined;
      const outOfDate = clock.now() > Date.parse(latest.summary.issuedAt) + HORIZON_MIN * MINUTE_MS;
      return {
        estimate: { ...latest.summary, city: tenant.name, publishedAt: latest.decidedAt, outOfDate },
        stretches: latest.stretches ?? [],
      };
    },
  };
}
