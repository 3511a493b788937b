// The one way in which an incident changes: one change at a time, with its timeline, audit entry and alerts in the
// same commit. Open incidents are also kept in memory.
import { EventEmitter } from 'node:events';
import type { OperatorAlert } from '@traffic/contract/alerts';
import { incidentStatusAfter, isClosed, type IncidentStep } from '@traffic/core/incidents';
import { Refusal, type Phrase } from '@traffic/core/text';
import { Mutex } from 'async-mutex';
import { eq, isNull } from 'drizzle-orm';
import { isoOf, type Actor, type TenantContext, type Tx } from '../../../platform';
import type { Alerts } from '../../alerts';
import type { Audit } from '../../audit';
import type { Network } from '../../network';
import { placeLabelOf } from '../domain/place';
import { incidents, timelineEntries, type IncidentRecord } from '../infrastructure/tables';
import { messages } from '../messages';

export interface LogEntry {
  text: Phrase;
  quote?: string;
  /** Names the audit entry. Without it, only the timeline tells. */
  action?: string;
  /** It would not change what anybody decides, so the version stays and nobody's action is refused for it. */
  minor?: boolean;
}

export interface IncidentEdit {
  tx: Tx;
  /** With the changes so far. */
  readonly incident: IncidentRecord;
  set(changes: Partial<IncidentRecord>): void;
  step(step: IncidentStep): void;
  log(entry: LogEntry): Promise<void>;
  /** The detail is the incident's place, after `cause` if that is given. */
  alert(kind: OperatorAlert['kind'], title: Phrase, options?: { urgent?: boolean; cause?: Phrase }): Promise<void>;
}

export interface Editor {
  /** Null when the system acts by itself. */
  actor: Actor | null;
  /** The version that the actor saw. Given, it also requires the incident to be open. */
  version?: number;
}

export type NewIncident = typeof incidents.$inferInsert;
type Work<Result> = (edit: IncidentEdit) => Promise<Result>;
/** Runs inside every change of an existing incident, after the change's own work. */
export type EditHook = (edit: IncidentEdit, before: IncidentRecord) => Promise<void>;

export const bySystem: Editor = { actor: null };

export async function openLedger(
  context: TenantContext,
  { audit, alerts, network }: { audit: Audit; alerts: Alerts; network: Network },
) {
  const events = new EventEmitter<{ changed: [incident: IncidentRecord] }>();
  const hooks: EditHook[] = [];
  const turn = new Mutex();
  const rows = await context.transaction((tx) => tx.select().from(incidents).where(isNull(incidents.closedAt)));
  const open = new Map(rows.map((row) => [row.id, row]));

  async function read(tx: Tx, id: string): Promise<IncidentRecord> {
    const incident = open.get(id) ?? (await tx.select().from(incidents).where(eq(incidents.id, id)))[0];
    if (!incident) throw new Refusal('not_found', messages.noSuchIncident);
    return incident;
  }

  async function run<Result>(tx: Tx, before: IncidentRecord, actor: Actor | null, work: Work<Result>) {
    const at = isoOf(context.clock.now());
    let incident = before;
    const set = (changes: Partial<IncidentRecord>) => void (incident = { ...incident, ...changes });
    const place = () => placeLabelOf(network.graph, incident.segments);
    const edit: IncidentEdit = {
      tx,
      get incident() {
        return incident;
      },
      set,
      step(step) {
        const status = incidentStatusAfter(incident.status, step);
        if (status) set({ status, closedAt: isClosed(status) ? at : null });
      },
      async log({ text, quote, action, minor }) {
        await tx.insert(timelineEntries).values({ incidentId: incident.id, at, text, quote });
        if (action)
          await audit.record(tx, { actor, action, refId: incident.id, summary: messages.atPlace(text, place()) });
        set(minor ? {} : { version: before.version + 1, lastChange: text });
        if (actor && !minor) set({ handledBy: actor.displayName });
      },
      alert(kind, title, { urgent, cause } = {}) {
        const detail = cause ? messages.atPlace(cause, place()) : place();
        return alerts.raise(tx, { kind, refKind: 'incident', refId: incident.id, title, detail, urgent });
      },
    };
    const result = await work(edit);
    for (const hook of hooks) await hook(edit, before);
    if (incident === before) return result;

    set({ reachedSegments: [...new Set([...incident.reachedSegments, ...incident.segments])] });
    const { id, sequence, tenantId, ...changeable } = incident;
    await tx.update(incidents).set(changeable).where(eq(incidents.id, id));
    tx.afterCommit(() => {
      if (incident.closedAt) open.delete(id);
      else open.set(id, incident);
      events.emit('changed', incident);
    });
    tx.changed('incidents', 'strategies');
    return result;
  }

  return {
    events,
    open: open as ReadonlyMap<string, IncidentRecord>,
    read,
    onEdit: (hook: EditHook) => void hooks.push(hook),

    /** `choose` runs once no other change can interfere, so it can tell a new incident from a known one. */
    upsert: <Result>(
      actor: Actor | null,
      choose: (tx: Tx) => Promise<IncidentRecord | NewIncident>,
      work: (edit: IncidentEdit, isNew: boolean) => Promise<Result>,
    ) =>
      turn.runExclusive(() =>
        context.transaction(async (tx) => {
          const chosen = await choose(tx);
          const known = chosen.sequence !== undefined;
          const incident = known
            ? (chosen as IncidentRecord)
            : (await tx.insert(incidents).values(chosen).returning())[0]!;
          return run(tx, incident, actor, (edit) => work(edit, !known));
        }),
      ),

    edit: <Result>(id: string, { actor, version }: Editor, work: Work<Result>) =>
      turn.runExclusive(() =>
        context.transaction(async (tx) => {
          const incident = await read(tx, id);
          const last = incident.lastChange ?? messages.detected;
          if (version !== undefined && incident.closedAt) throw new Refusal('conflict', messages.alreadyClosed(last));
          if (version !== undefined && version !== incident.version) {
            throw new Refusal('conflict', messages.changedMeanwhile(last));
          }
          return run(tx, incident, actor, work);
        }),
      ),
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
