// Gathers OpenStreetMap nodes, ways and turn restrictions, in any order and from any of its formats, into a network.
import type { LonLat } from '../geo';
import { Refusal } from '../text';
import { assembleNetwork } from './assemble';
import { networkLimits } from './limits';
import { refusalMessages, sources } from './messages';
import { onGrid, readPosition, withoutRepeats } from './position';
import { isRecord, tagsOf, type Tags } from './properties';
import { restrictionIn, turnsOf, type Restriction } from './restrictions';
import { isSignal, roadClassIn, RoadTags } from './road-tags';
import { Survey, type ImportedNetwork, type ProgressListener } from './survey';

export class OsmExtract {
  // Most nodes belong to buildings, and which are needed is known only after the ways. Plain numbers keep them small.
  private readonly nodeIds: number[] = [];
  private readonly lons: number[] = [];
  private readonly lats: number[] = [];
  private readonly signals = new Map<number, LonLat>();
  private readonly ways = new Map<number, { nodeIds: number[]; tags: Tags }>();
  private readonly restrictions: Restriction[] = [];

  addNode(id: number, lon: unknown, lat: unknown, tags?: unknown): void {
    if (this.nodeIds.length >= networkLimits.osmNodes) throw new Refusal('too_large', refusalMessages.tooManyNodes);
    const plain = typeof lon === 'number' && typeof lat === 'number' && Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
    const location = plain ? onGrid([lon, lat]) : readPosition([lon, lat], sources.node(id));
    this.nodeIds.push(id);
    this.lons.push(location[0]);
    this.lats.push(location[1]);
    if (isRecord(tags) && tags.highway && isSignal(tagsOf(tags))) this.signals.set(id, location);
  }

  addWay(id: number, nodeIds: number[], givenTags: unknown): void {
    if (!isRecord(givenTags) || !givenTags.highway) return;
    const tags = tagsOf(givenTags);
    if (roadClassIn(tags)) this.ways.set(id, { nodeIds, tags });
  }

  addRelation(members: unknown, tags: unknown): void {
    const restriction = Array.isArray(members) && restrictionIn(members, tagsOf(tags));
    if (restriction) this.restrictions.push(restriction);
  }

  toNetwork(onProgress?: ProgressListener): ImportedNetwork {
    const survey = new Survey();
    const locations = this.roadNodeLocations();
    // Sorted, so that every format of one extract numbers its segments alike.
    for (const [id, { nodeIds, tags }] of [...this.ways].sort(([a], [b]) => a - b)) {
      const source = sources.way(id);
      const runs: LonLat[][] = [[]];
      for (const nodeId of nodeIds) {
        const location = locations.get(nodeId);
        // A gap is never bridged: the missing part may run anywhere.
        if (location) runs.at(-1)!.push(location);
        else runs.push([]);
      }
      if (runs.length > 1) survey.warnings.add('missingNodes', source);
      const directions = new RoadTags(tags, source, survey.warnings).directions();
      for (const run of runs) {
        if (run.length > 1) survey.roads.push({ source, points: withoutRepeats(run), ...directions });
      }
    }
    for (const [id, location] of [...this.signals].sort(([a], [b]) => a - b)) {
      if (locations.has(id)) survey.signals.push({ source: sources.node(id), location });
      else survey.warnings.add('signalOffRoad', sources.node(id));
    }
    for (const restriction of this.restrictions) {
      for (const turn of turnsOf(restriction, (way) => this.ways.get(way)?.nodeIds)) {
        const [before, at, after] = turn.map((id) => locations.get(id));
        if (before && at && after) survey.turns.push({ before, at, after, only: restriction.only });
      }
    }
    return assembleNetwork(survey, onProgress);
  }

  private roadNodeLocations(): Map<number, LonLat | undefined> {
    const locations = new Map<number, LonLat | undefined>();
    for (const { nodeIds } of this.ways.values()) {
      for (const id of nodeIds) locations.set(id, undefined);
      if (locations.size > networkLimits.roadPoints) throw new Refusal('too_large', refusalMessages.tooManySegments);
    }
    this.nodeIds.forEach((id, index) => {
      if (locations.has(id)) locations.set(id, [this.lons[index]!, this.lats[index]!]);
    });
    return locations;
  }
}
