// Stores what has to outlive a restart about each device, and raises one alert on trouble and one on recovery.
import type { Phrase } from '@traffic/core/text';
import { eq, inArray, sql } from 'drizzle-orm';
import { isoOf, type TenantContext, type Tx } from '../../../platform';
import type { Alerts, NewAlert } from '../../alerts';
import type { FieldDevice, News } from '../domain/field-device';
import { devices } from '../infrastructure/tables';
import { describeFaults, messages } from '../messages';
import type { Fleet } from './fleet';

/** More at once than this is one outage, such as a broker or a mobile network, and makes one alert. */
const MOST_SEPARATE_ALERTS = 5;
const LAST_SEEN_EVERY_MS = 60_000;

export interface KeepingNeeds {
  alerts: Alerts;
  /** False for a device whose secret was revoked, so that its silence is no news. */
  isExpected(device: FieldDevice): boolean;
  /** A controller goes by the name of its junction. */
  subjectOf(device: FieldDevice): Pick<NewAlert, 'refKind' | 'refId'> & { name: string };
}

function detailOf({ record, faults }: FieldDevice, news: News): Phrase {
  if (news === 'fault' || news === 'major_fault') return describeFaults(faults);
  if (news === 'recovered') return messages.backInContact;
  return record.kind === 'controller' ? messages.fallsBack : messages.stoppedReporting;
}

export function startHealthKeeping(
  context: TenantContext,
  fleet: Fleet,
  { alerts, isExpected, subjectOf }: KeepingNeeds,
) {
  const { clock } = context;
  const unsaved = new Set<string>();
  fleet.events.on('health', (deviceId) => unsaved.add(deviceId));

  function alertsFor(news: News, concerned: FieldDevice[]): NewAlert[] {
    const alertFor = (device: FieldDevice): NewAlert => {
      const { name, ...ref } = subjectOf(device);
      const kind = news === 'recovered' ? 'device_recovered' : 'device_fault';
      const urgent = device.record.kind === 'controller' && news === 'major_fault';
      return { kind, ...ref, urgent, title: messages.title[news](name), detail: detailOf(device, news) };
    };
    if (concerned.length <= MOST_SEPARATE_ALERTS) return concerned.map(alertFor);
    const names = concerned.slice(0, MOST_SEPARATE_ALERTS).map((device) => subjectOf(device).name);
    const [title, detail] = [messages.titleOfMany[news](concerned.length), messages.andMore(names)];
    return [{ ...alertFor(concerned[0]!), title, detail, urgent: news !== 'recovered' }];
  }

  async function raise(tx: Tx, news: News, concerned: FieldDevice[]): Promise<void> {
    const deviceIds = concerned.map(({ record }) => record.id);
    const alerted = news === 'recovered' ? null : news;
    await tx.update(devices).set({ alerted }).where(inArray(devices.id, deviceIds));
    for (const alert of alertsFor(news, concerned)) await alerts.raise(tx, alert);
    tx.afterCommit(() => concerned.forEach((device) => device.noteAlerted(news, clock.now())));
    tx.changed('junctions');
  }

  async function raiseWhatIsDue(): Promise<void> {
    const due = new Map<News, FieldDevice[]>();
    for (const device of fleet.all()) {
      const news = device.alertDue(clock.now());
      if (news && isExpected(device)) due.set(news, [...(due.get(news) ?? []), device]);
    }
    for (const [news, concerned] of due) await context.transaction((tx) => raise(tx, news, concerned));
  }

  async function saveChanged(): Promise<void> {
    const deviceIds = [...unsaved];
    if (deviceIds.length === 0) return;
    unsaved.clear();
    const rows = deviceIds.flatMap((id) => {
      const memory = fleet.get(id)?.memory;
      return memory ? [{ id, seen: memory.lastSeenMs && isoOf(memory.lastSeenMs), pending: memory.revertPending }] : [];
    });
    const fresh = sql`jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) AS fresh(id uuid, seen timestamptz, pending boolean)`;
    try {
      await context.transaction((tx) =>
        tx
          .update(devices)
          .set({ lastSeenAt: sql`fresh.seen`, revertPending: sql`fresh.pending` })
          .from(fresh)
          .where(eq(devices.id, sql`fresh.id`)),
      );
    } catch (error) {
      for (const id of deviceIds) unsaved.add(id);
      throw error;
    }
  }

  function noteWhoIsOnline(): void {
    for (const { online, record } of fleet.all()) if (online) unsaved.add(record.id);
  }

  context.every(1000, () => saveChanged().then(raiseWhatIsDue));
  context.every(LAST_SEEN_EVERY_MS, noteWhoIsOnline);
  context.onStop(() => {
    noteWhoIsOnline();
    return saveChanged();
  });
}
