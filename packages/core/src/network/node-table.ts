// Gives out node numbers: one for each place where roads meet, and one for each node that a provider names.
import type { LonLat } from '../geo';
import { placeKey } from './position';

export class NodeTable {
  private readonly byPlace = new Map<string, number>();
  private readonly byName = new Map<string, number>();
  private readonly visited = new Set<string>();
  private readonly shared = new Set<string>();

  /** New nodes are numbered from `count`. */
  constructor(private count = 0) {}

  create(): number {
    return this.count++;
  }

  /** A place that is visited twice is a crossing. */
  visit(point: LonLat): void {
    const key = placeKey(point);
    (this.visited.has(key) ? this.shared : this.visited).add(key);
  }

  breakAt(point: LonLat): void {
    this.shared.add(placeKey(point));
  }

  breaksAt(point: LonLat): boolean {
    return this.shared.has(placeKey(point));
  }

  existingAt(point: LonLat): number | undefined {
    return this.byPlace.get(placeKey(point));
  }

  at(point: LonLat): number {
    return this.existingAt(point) ?? this.claim(point, this.create());
  }

  /** Makes a node the one that is found at a place, unless the place has one. */
  claim(point: LonLat, node: number): number {
    const key = placeKey(point);
    if (!this.byPlace.has(key)) this.byPlace.set(key, node);
    return node;
  }

  named(name: string | undefined): number | undefined {
    return name === undefined ? undefined : this.byName.get(name);
  }

  name(name: string | undefined, node: number): number {
    if (name !== undefined) this.byName.set(name, node);
    return node;
  }
}
