// Holds the current network in memory. Every change goes through `commit`, one at a time.
import { EventEmitter } from 'node:events';
import {
  adoptIndex,
  buildIndex,
  segmentIdOf,
  segmentNumberOf,
  withSignals,
  type JunctionSite,
  type RoadGraph,
} from '@traffic/core/graph';
import { networkLimits } from '@traffic/core/network';
import { Refusal, type Phrase } from '@traffic/core/text';
import { Mutex } from 'async-mutex';
import { found, type TenantContext } from '../../../platform';
import type { Audit, AuditedChange } from '../../audit';
import { reconcileJunctions } from '../domain/junction-changes';
import { refusals } from '../domain/messages';
import type { JunctionRecord, NetworkEvents, NetworkView, Removal, RemovalGuard } from '../domain/network-types';
import { unpackGraph, type Block } from '../infrastructure/blocks';
import {
  readBlocks,
  readEdition,
  readJunctions,
  writeBlock,
  writeEdition,
  writeJunctions,
  type Edition,
} from '../infrastructure/network-store';

interface Snapshot extends Edition {
  graph: RoadGraph;
  junctions: JunctionRecord[];
  junctionsById: Map<string, JunctionRecord>;
}

interface NetworkChange {
  audit: AuditedChange;
  /** All of them, as they should be afterwards. */
  junctions: readonly (JunctionRecord | JunctionSite)[];
  /** Left out when only junctions change. */
  roads?: { graph: RoadGraph; changedBlocks: Block[]; onBlockSaved?: () => void };
  /** Left out, it stays as it is. */
  fromOpenStreetMap?: boolean;
}

function snapshotOf(edition: Edition, graph: RoadGraph, junctions: JunctionRecord[]): Snapshot {
  const signalled = withSignals(
    graph,
    junctions.flatMap(({ nodes }) => nodes),
  );
  const junctionsById = new Map(junctions.map((junction) => [junction.id, junction]));
  return { ...edition, graph: signalled, junctions, junctionsById };
}

export class NetworkState implements NetworkView {
  // Nearly every module above listens.
  readonly events = new EventEmitter<NetworkEvents>().setMaxListeners(30);
  private readonly guards: RemovalGuard[] = [];
  private readonly turn = new Mutex();

  private constructor(
    private readonly context: TenantContext,
    private readonly audit: Audit,
    private snapshot: Snapshot,
  ) {}

  static async load(context: TenantContext, audit: Audit): Promise<NetworkState> {
    const { edition, blocks, junctions } = await context.transaction(async (tx) => ({
      edition: await readEdition(tx),
      blocks: await readBlocks(tx),
      junctions: await readJunctions(tx),
    }));
    const snapshot = snapshotOf(edition, await unpackGraph(blocks), junctions);
    // Built now, before any signal is under control, rather than on the first ambulance's first fix.
    if (blocks.length > 0) adoptIndex(snapshot.graph, buildIndex(snapshot.graph));
    return new NetworkState(context, audit, snapshot);
  }

  get graph(): RoadGraph {
    return this.snapshot.graph;
  }

  get version(): number {
    return this.snapshot.version;
  }

  get fromOpenStreetMap(): boolean {
    return this.snapshot.fromOpenStreetMap;
  }

  junctions = (): readonly JunctionRecord[] => this.snapshot.junctions;

  junction = (id: string): JunctionRecord | undefined => this.snapshot.junctionsById.get(id);

  segmentId = (segment: number): string => segmentIdOf(this.context.tenant.id, segment);

  segmentNumber = (id: string): number => {
    const segment = segmentNumberOf(this.context.tenant.id, id);
    return found(segment !== undefined && segment < this.graph.segmentCount ? segment : undefined);
  };

  guardRemovals = (guard: RemovalGuard): void => void this.guards.push(guard);

  async usersOf(removal: Removal): Promise<Phrase[]> {
    return (await Promise.all(this.guards.map(async (guard) => guard(removal)))).flat();
  }

  async refuseIfUsed(removal: Removal, explain: (users: Phrase[]) => Phrase, knownUsers: Phrase[] = []): Promise<void> {
    const users = [...(await this.usersOf(removal)), ...knownUsers];
    if (users.length > 0) throw new Refusal('conflict', explain(users));
  }

  /** The network stays as it is until the work ends, except for what the work itself commits. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(work);
  }

  /** Call inside `exclusively`. Memory changes only once the database has. */
  async commit({ audit, junctions, roads, fromOpenStreetMap = this.fromOpenStreetMap }: NetworkChange): Promise<void> {
    if (junctions.length > networkLimits.junctions) throw new Refusal('too_large', refusals.tooManyJunctions);
    const previous = this.snapshot;
    const { byId, changes } = reconcileJunctions(previous.junctionsById, junctions);
    const edition = { version: previous.version + 1, fromOpenStreetMap };
    const next = snapshotOf(edition, roads?.graph ?? previous.graph, [...byId.values()]);
    await this.context.transaction(async (tx) => {
      for (const block of roads?.changedBlocks ?? []) {
        await writeBlock(tx, block);
        roads?.onBlockSaved?.();
      }
      await writeJunctions(tx, changes);
      await writeEdition(tx, edition);
      await this.audit.record(tx, audit);
      tx.afterCommit(() => (this.snapshot = next));
      tx.afterCommit(() => this.events.emit('changed', next.graph, previous.graph));
      if (Object.values(changes).some((list: unknown[]) => list.length > 0)) {
        tx.afterCommit(() => this.events.emit('junctionsChanged', changes));
      }
      tx.changed('network');
    });
  }
}
