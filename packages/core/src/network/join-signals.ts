// Turns signal points into junctions. OpenStreetMap draws one crossroads as a signal on each arm.
import Flatbush from 'flatbush';
import { boundsAround, boundsOf, centreOf, distanceM, type LonLat } from '../geo';
import type { JunctionSite, RoadGraph } from '../graph';
import { approachesAt, junctionNameAt } from './approaches';
import { armCountOf, isCrossing, locationOf, nodeNear, nodesToCrossing, withInnerNodes } from './junction-nodes';
import type { NodeTable } from './node-table';
import { onGrid } from './position';
import type { Survey } from './survey';

const JOIN_WITHIN_M = 45;
/** Stops a row of close signals from chaining into one junction the length of a street. */
const MAX_SPAN_M = 130;

interface Group {
  name?: string;
  nodes: number[];
  places: LonLat[];
}

function spanM(places: LonLat[]): number {
  const [west, south, east, north] = boundsOf(places);
  return distanceM([west, south], [east, north]);
}

/** Joins the closest signals first. Those that control the same crossing are no distance apart, and always join. */
function joinClose(signals: Group[]): Group[] {
  const places = signals.flatMap(({ places }, signal) => places.map((place) => ({ place, signal })));
  if (places.length === 0) return [];
  const index = new Flatbush(places.length);
  for (const { place } of places) index.add(...place);
  index.finish();
  const pairs = places.flatMap(({ place, signal }) =>
    index
      .search(...boundsAround(place, JOIN_WITHIN_M), (found) => places[found]!.signal > signal)
      .map((found) => ({ a: signal, b: places[found]!.signal, gapM: distanceM(place, places[found]!.place) }))
      .filter(({ gapM }) => gapM <= JOIN_WITHIN_M),
  );
  const leaders = signals.map((_, signal) => signal);
  const leaderOf = (signal: number): number => (leaders[signal] === signal ? signal : leaderOf(leaders[signal]!));
  for (const { a, b, gapM } of pairs.sort((x, y) => x.gapM - y.gapM || x.a - y.a || x.b - y.b)) {
    const [first, second] = [Math.min(leaderOf(a), leaderOf(b)), Math.max(leaderOf(a), leaderOf(b))];
    const [kept, joining] = [signals[first]!, signals[second]!];
    const joinedPlaces = [...kept.places, ...joining.places];
    if (first === second || (gapM > 0 && spanM(joinedPlaces) > MAX_SPAN_M)) continue;
    signals[first] = {
      name: kept.name ?? joining.name,
      nodes: [...new Set([...kept.nodes, ...joining.nodes])],
      places: joinedPlaces,
    };
    leaders[second] = first;
  }
  return signals.filter((_, signal) => leaders[signal] === signal);
}

function centreOfNodes(graph: RoadGraph, nodes: number[]): LonLat {
  const crossings = nodes.filter((node) => isCrossing(graph, node));
  return onGrid(centreOf((crossings.length > 0 ? crossings : nodes).map((node) => locationOf(graph, node))));
}

export function junctionsFromSignals(
  graph: RoadGraph,
  { signals, warnings }: Survey,
  table: NodeTable,
): JunctionSite[] {
  const hasRoad = (node: number | undefined): node is number => node !== undefined && armCountOf(graph, node) > 0;
  const taken = new Set<number>();
  const isFree = (node: number) => !taken.has(node);
  const names = new Set(signals.filter(({ nodeNames }) => nodeNames).map(({ name }) => name));
  const sites: JunctionSite[] = [];
  const addSite = (nodes: number[], location: LonLat, name = junctionNameAt(graph, nodes, location, names)) => {
    for (const node of nodes) taken.add(node);
    names.add(name);
    sites.push({ name, location, nodes, approaches: approachesAt(graph, nodes) });
  };

  const loose = signals.filter(({ nodeNames, location, name }) => {
    const nodes = nodeNames?.map((nodeName) => table.named(nodeName));
    if (!nodes?.every(hasRoad) || !nodes.every(isFree)) return true;
    addSite(nodes, location, name);
    return false;
  });
  const placed = new Map<number, Group>();
  for (const { location, name, source } of loose) {
    const exact = table.existingAt(location);
    const node = hasRoad(exact) ? exact : nodeNear(graph, location);
    if (node === undefined) warnings.add('signalOffRoad', source);
    if (node === undefined || placed.has(node)) continue;
    const nodes = nodesToCrossing(graph, node);
    if (nodes.every(isFree))
      placed.set(node, { name, nodes, places: nodes.map((member) => locationOf(graph, member)) });
  }
  const groups = joinClose([...placed.values()]);
  for (const { nodes } of groups) for (const node of nodes) taken.add(node);
  for (const { nodes, name } of groups)
    addSite(withInnerNodes(graph, nodes, isFree), centreOfNodes(graph, nodes), name);
  return sites;
}
