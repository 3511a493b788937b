// What the modules above see of the road network.
import type { EventEmitter } from 'node:events';
import type { JunctionSite, RoadGraph } from '@traffic/core/graph';
import type { Phrase } from '@traffic/core/text';

export interface JunctionRecord extends JunctionSite {
  id: string;
  version: number;
}

export interface JunctionChanges {
  added: JunctionRecord[];
  /** Approaches keep their positions unless a `rearrange` was allowed; a new road may add one at the end. */
  updated: JunctionRecord[];
  removed: JunctionRecord[];
}

/** Both fire after the commit, `changed` first, when `graph` and `junctions()` already show the result. */
export interface NetworkEvents {
  /** The graph was replaced. Segment numbers stay valid, and new ones come at the end. */
  changed: [graph: RoadGraph, previous: RoadGraph];
  junctionsChanged: [JunctionChanges];
}

/** What is about to go. `rearrange` adds, removes or turns a junction's approaches, which plans refer to by position. */
export type Removal =
  { kind: 'segments'; segments: ReadonlySet<number> } | { kind: 'junction' | 'rearrange'; junctionId: string };

/** Names each record that would break, such as "corridor Sahil Yolu". Any answer refuses the change. */
export type RemovalGuard = (removal: Removal) => Phrase[] | Promise<Phrase[]>;

export interface NetworkView {
  readonly graph: RoadGraph;
  /** Rises whenever a segment or a junction changes, and survives a restart. */
  readonly version: number;
  /** Some of the roads are, so whatever shows them has to say so. */
  readonly fromOpenStreetMap: boolean;
  readonly events: EventEmitter<NetworkEvents>;
  junctions: () => readonly JunctionRecord[];
  junction(id: string): JunctionRecord | undefined;
  segmentId: (segment: number) => string;
  /** Refuses an id that is not this tenant's. Archived segments resolve, since they have history. */
  segmentNumber(id: string): number;
  guardRemovals(guard: RemovalGuard): void;
}
