// How incidents arrive and grow: from our own detection, an outside detector, or an operator's report.
import { randomUUID } from 'node:crypto';
import type { detectorPostSchema, reportSchema } from '@traffic/contract/incidents';
import { DRAINING_MIN, type TrackedQueue } from '@traffic/core/detection';
import { mainWay } from '@traffic/core/incidents';
import { Refusal, type Phrase } from '@traffic/core/text';
import { DAY_MS, MINUTE_MS } from '@traffic/core/time';
import { desc, eq, gte, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { isoOf, type Actor, type TenantContext, type Tx } from '../../../platform';
import type { Analysis } from '../../analysis';
import type { Network } from '../../network';
import { segmentInUse } from '../domain/place';
import { incidents, type IncidentRecord } from '../infrastructure/tables';
import { messages } from '../messages';
import type { IncidentEdit, Ledger, NewIncident } from './ledger';
import { severityJudge } from './severity';

const URGENT_FROM_SEVERITY = 3;
/** An unset clock says 1970, and the incident would count in every report since. */
const OLDEST_ONSET_MS = 366 * DAY_MS;

const newest = async (tx: Tx, where: SQL) =>
  (await tx.select().from(incidents).where(where).orderBy(desc(incidents.sequence)).limit(1))[0];

const sameSegments = (a: number[], b: number[]) => a.length === b.length && a.every((segment, at) => segment === b[at]);

/** The control room hears again only of a severity that is worse than any it has heard of. */
export async function alertIfWorse(edit: IncidentEdit): Promise<void> {
  const { type, severity, alertedSeverity } = edit.incident;
  if (severity <= alertedSeverity) return;
  edit.set({ alertedSeverity: severity });
  const urgent = severity >= URGENT_FROM_SEVERITY;
  await edit.alert('incident_worsened', messages.worsenedTitle(type, severity), { urgent });
}

async function announce(edit: IncidentEdit, text: Phrase, action: string, quote?: string): Promise<void> {
  const { type, severity } = edit.incident;
  await edit.log({ text, action, quote, minor: true });
  await edit.alert('incident_detected', messages.raisedTitle(type, severity), {
    urgent: severity >= URGENT_FROM_SEVERITY,
  });
}

async function update(edit: IncidentEdit, news: Pick<IncidentRecord, 'segments' | 'severity' | 'looksCleared'>) {
  const { segments, severity, looksCleared, type } = edit.incident;
  if (news.segments.length > 0 && !sameSegments(segments, news.segments)) edit.set({ segments: news.segments });
  if (news.severity !== severity) {
    edit.set({ severity: news.severity });
    await edit.log({ text: messages.severityMoved(severity, news.severity) });
    await alertIfWorse(edit);
  }
  if (news.looksCleared !== looksCleared) {
    edit.set({ looksCleared: news.looksCleared });
    await edit.log({ text: news.looksCleared ? messages.looksCleared : messages.queueReturned, minor: true });
    if (news.looksCleared) await edit.alert('incident_looks_cleared', messages.clearedTitle(type));
  }
}

export function openIntake(
  context: TenantContext,
  ledger: Ledger,
  { network, analysis }: { network: Network; analysis: Analysis },
) {
  const { clock } = context;
  const severityAfter = severityJudge(ledger);
  const openOnes = () => [...ledger.open.values()];

  function draft(
    source: NewIncident['source'],
    facts: Pick<NewIncident, 'type' | 'severity' | 'segments'>,
  ): NewIncident {
    const [id, now] = [randomUUID(), isoOf(clock.now())];
    const { type, severity, segments } = facts;
    const times = { onsetEstimateAt: now, detectedAt: now };
    const given = { type, severity, segments, reachedSegments: segments, alertedSeverity: severity };
    return { ...times, ...given, id, detectionId: id, source, status: 'detected', overruledSeverity: severity };
  }

  const track = ({ detectionId, segments, onsetEstimateAt }: IncidentRecord) =>
    analysis.follow(detectionId, segments, Date.parse(onsetEstimateAt));
  /** Has detection track the incident's queue from where it now lies. */
  const follow = ({ tx, incident }: IncidentEdit) => tx.afterCommit(() => track(incident));

  // The server may have stopped between storing a report and telling detection of it.
  const tracked = new Set(analysis.queues().map(({ id }) => id));
  for (const incident of openOnes())
    if (!tracked.has(incident.detectionId)) context.inBackground(() => track(incident));

  // Detection speaks of clearing only when it changes its own mind, or it would contradict an outside detector each minute.
  const clearedByDetection = new Set(
    openOnes().flatMap(({ id, looksCleared, source }) => (looksCleared && source !== 'detector' ? [id] : [])),
  );
  ledger.events.on('changed', ({ id, closedAt }) => closedAt && clearedByDetection.delete(id));

  async function takeQueue(queue: TrackedQueue): Promise<void> {
    const choose = async (tx: Tx) =>
      openOnes().find(({ detectionId }) => detectionId === queue.id) ??
      (await newest(tx, eq(incidents.detectionId, queue.id))) ?? {
        ...draft('detection', queue),
        detectionId: queue.id,
        typeConfidence: queue.typeConfidence,
        overruledSeverity: null,
        onsetEstimateAt: isoOf(queue.onsetAtMs),
        detectedAt: isoOf(queue.detectedAtMs),
      };
    await ledger.upsert(null, choose, async (edit, isNew) => {
      const { incident, tx } = edit;
      if (isNew) return announce(edit, messages.detected, 'incident.detected');
      if (incident.closedAt) {
        // The verdict was lost, as when the server stopped just after the incident was closed.
        return tx.afterCommit(() =>
          analysis.recordVerdict(queue.id, incident.status === 'resolved' ? 'resolved' : 'false_alarm'),
        );
      }
      if (incident.typeConfidence !== null) edit.set({ type: queue.type, typeConfidence: queue.typeConfidence });
      const { looksCleared } = queue.looksCleared === clearedByDetection.has(incident.id) ? incident : queue;
      tx.afterCommit(() => clearedByDetection[queue.looksCleared ? 'add' : 'delete'](incident.id));
      await update(edit, { segments: queue.segments, severity: severityAfter(edit, 'detection', queue), looksCleared });
    });
  }

  const takeQueues = (queues: readonly TrackedQueue[]) =>
    queues.forEach((queue) => context.inBackground(() => takeQueue(queue)));
  analysis.events.on('queues', takeQueues);

  return {
    follow,

    report(actor: Actor, report: z.output<typeof reportSchema>): Promise<string> {
      const head = segmentInUse(network, report.segmentId, 'segmentId');
      const choose = async () => {
        if (openOnes().some(({ segments }) => segments[0] === head))
          throw new Refusal('conflict', messages.alreadyOpenHere);
        const segments = mainWay(network.graph, head, 'upstream', report.queueM ?? 0);
        return {
          ...draft('operator', { ...report, segments }),
          status: 'acknowledged' as const,
          handledBy: actor.displayName,
        };
      };
      return ledger.upsert(actor, choose, async (edit) => {
        await announce(edit, messages.reported(actor.displayName), 'incident.reported', report.note || undefined);
        follow(edit);
        return edit.incident.id;
      });
    },

    post(post: z.output<typeof detectorPostSchema>): Promise<IncidentRecord> {
      const segments = [...new Set(post.segmentIds.map((id) => segmentInUse(network, id, 'segmentIds')))];
      const sameQueue = (other: IncidentRecord) =>
        other.segments.includes(segments[0]!) || segments.includes(other.segments[0]!);
      const onsetMs = Math.min(clock.now(), post.onsetEstimateAt ? Date.parse(post.onsetEstimateAt) : Infinity);
      if (clock.now() - onsetMs > OLDEST_ONSET_MS)
        throw new Refusal('invalid', messages.onsetTooOld, 'onsetEstimateAt');
      // With no id to tell by, the same queue just after it was closed is taken to be draining.
      async function draining(tx: Tx) {
        const since = isoOf(Math.max(clock.now() - DRAINING_MIN * MINUTE_MS, post.onsetEstimateAt ? onsetMs : 0));
        const closed = await tx
          .select()
          .from(incidents)
          .where(gte(incidents.closedAt, since))
          .orderBy(incidents.sequence);
        return closed.findLast((other) => sameQueue(other) && post.severity <= other.alertedSeverity);
      }
      const choose = async (tx: Tx) => {
        const known = post.externalId
          ? ((await newest(tx, eq(incidents.externalId, post.externalId))) ?? openOnes().find(sameQueue))
          : (openOnes().find(sameQueue) ?? (await draining(tx)));
        if (known) return known;
        if (post.cleared) throw new Refusal('not_found', messages.noSuchIncident);
        return {
          ...draft('detector', { ...post, segments }),
          externalId: post.externalId,
          onsetEstimateAt: isoOf(onsetMs),
        };
      };
      return ledger.upsert(null, choose, async (edit, isNew) => {
        const { incident } = edit;
        if (incident.closedAt) return incident;
        if (isNew) await announce(edit, messages.posted, 'incident.detected');
        else {
          const overruledSeverity = incident.overruledSeverity ?? incident.severity;
          edit.set({ overruledSeverity, externalId: incident.externalId ?? post.externalId ?? null });
          const severity = severityAfter(edit, 'detector', post);
          await update(edit, { segments, severity, looksCleared: post.cleared ?? false });
        }
        follow(edit);
        return edit.incident;
      });
    },
  };
}

export type Intake = ReturnType<typeof openIntake>;
