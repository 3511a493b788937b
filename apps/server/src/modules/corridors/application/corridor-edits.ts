// Adding, changing, switching and deleting corridors.
import { randomUUID } from 'node:crypto';
import type { CorridorInput } from '@traffic/contract/corridors';
import { distanceM } from '@traffic/core/geo';
import { Refusal, type Phrase } from '@traffic/core/text';
import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';
import type { Actor, TenantContext, Tx } from '../../../platform';
import type { Audit } from '../../audit';
import type { Network } from '../../network';
import type { Corridor, CorridorRecord } from '../domain/corridor';
import { MAX_LEG_M } from '../domain/legs';
import { corridors } from '../infrastructure/tables';
import { messages } from '../messages';

const MAX_CORRIDORS = 500;

export interface CorridorBook {
  all(): Corridor[];
  find(id: string): Corridor;
  canFollow(junctionId: string): boolean;
  /** Takes on a committed change; no record means that it was deleted. */
  adopt(id: string, record?: CorridorRecord): void;
}

type Versioned = { version?: number };

export function corridorEdits(
  context: TenantContext,
  book: CorridorBook,
  { audit, network }: { audit: Audit; network: Network },
) {
  const oneAtATime = new Mutex();
  const change = <Result>(work: (tx: Tx) => Promise<Result>) =>
    oneAtATime.runExclusive(() => context.transaction(work));

  function check({ id, junctionIds, coordinationOn }: CorridorRecord): void {
    const refuse = (phrase: Phrase) => new Refusal('invalid', phrase, 'junctionIds');
    junctionIds.forEach((junctionId, index) => {
      const [site, before] = [network.junction(junctionId), network.junction(junctionIds[index - 1] ?? junctionId)];
      if (!site || !before) throw refuse(messages.unknownJunction);
      if (junctionIds.indexOf(junctionId) < index) throw refuse(messages.listedTwice(site.name));
      if (distanceM(before.location, site.location) > MAX_LEG_M) {
        throw refuse(messages.tooFarApart(before.name, site.name, MAX_LEG_M / 1000));
      }
      const rival = book
        .all()
        .find((other) => other.id !== id && other.coordinationOn && other.junctionIds.includes(junctionId));
      if (coordinationOn && rival) throw new Refusal('conflict', messages.alreadyCoordinated(site.name, rival.name));
    });
  }

  async function current(tx: Tx, id: string, { version }: Versioned): Promise<CorridorRecord> {
    const { route, segments, reverseSegments, ...record } = book.find(id);
    if (version === undefined || version === record.version) return record;
    const [latest] = (await audit.list(tx, { refId: id, limit: 1 })).items;
    throw new Refusal('conflict', messages.changedMeanwhile(latest!.userName!, latest!.summary));
  }

  async function save(tx: Tx, actor: Actor, changed: CorridorRecord, action: string, summary: Phrase): Promise<void> {
    const record = { ...changed, version: changed.version + 1 };
    await tx.insert(corridors).values(record).onConflictDoUpdate({ target: corridors.id, set: record });
    await audit.record(tx, { actor, action, refId: record.id, summary });
    tx.afterCommit(() => book.adopt(record.id, record));
    tx.changed('corridors', 'junctions');
  }

  return {
    create: (actor: Actor, input: CorridorInput) =>
      change(async (tx) => {
        if (book.all().length >= MAX_CORRIDORS) throw new Refusal('conflict', messages.tooMany(MAX_CORRIDORS));
        const record = { ...input, id: randomUUID(), version: 0, coordinationOn: false };
        check(record);
        await save(tx, actor, record, 'corridor.added', messages.added(input.name));
        return record.id;
      }),

    update: (actor: Actor, id: string, { version, ...input }: CorridorInput & Versioned) =>
      change(async (tx) => {
        const record = { ...(await current(tx, id, { version })), ...input };
        check(record);
        await save(tx, actor, record, 'corridor.changed', messages.changed(input.name));
      }),

    setCoordination: (actor: Actor, id: string, { on, reason, version }: { on: boolean; reason: string } & Versioned) =>
      change(async (tx) => {
        const record = await current(tx, id, { version });
        if (record.coordinationOn === on) return;
        const following = record.junctionIds.filter(book.canFollow);
        if (on && following.length < 2) throw new Refusal('conflict', messages.tooFewControllers);
        // Switching off must work whatever has happened to the junctions since.
        if (on) check({ ...record, coordinationOn: on });
        const summary = messages.switched(record.name, on, reason);
        await save(tx, actor, { ...record, coordinationOn: on }, 'corridor.switched', summary);
        for (const refId of following)
          await audit.record(tx, { actor, action: 'corridor.junction_switched', refId, summary });
      }),

    remove: (actor: Actor, id: string) =>
      change(async (tx) => {
        const { name } = book.find(id);
        await tx.delete(corridors).where(eq(corridors.id, id));
        await audit.record(tx, { actor, action: 'corridor.deleted', refId: id, summary: messages.deleted(name) });
        tx.afterCommit(() => book.adopt(id));
        tx.changed('corridors', 'junctions');
      }),
  };
}
