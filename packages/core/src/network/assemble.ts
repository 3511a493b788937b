// Connects and cuts what a file describes, and finds its junctions.
import { lineLengthM } from '../geo';
import { buildGraph, reverseOf, segmentFlags, type RoadGraph, type SegmentDraft } from '../graph';
import { Refusal } from '../text';
import { cutRoad, draftAlong, isTooShort, SEGMENT_LENGTH_M, shapeId, wholeMetres } from './cut';
import { junctionsFromSignals } from './join-signals';
import { networkLimits } from './limits';
import { refusalMessages } from './messages';
import { NodeTable } from './node-table';
import { banTurns } from './restrictions';
import type { ImportedNetwork, ProgressListener, Survey, SurveyedRoad } from './survey';

const MAX_SIGNALS_PER_JUNCTION = 8;

/** Refuses before cutting, since one stray coordinate can make a road thousands of kilometres long. */
function refuseOversized({ roads, segments, signals }: Survey) {
  let [segmentCount, pointCount] = [segments.length, 0];
  for (const { points, forward, backward } of roads) {
    segmentCount += (lineLengthM(points) / SEGMENT_LENGTH_M) * (forward && backward ? 2 : 1);
    pointCount += points.length;
  }
  if (segmentCount > networkLimits.segments || pointCount > networkLimits.roadPoints) {
    throw new Refusal('too_large', refusalMessages.tooManySegments);
  }
  if (signals.length > networkLimits.junctions * MAX_SIGNALS_PER_JUNCTION) {
    throw new Refusal('too_large', refusalMessages.tooManySignals);
  }
}

function connectProviderSegments(
  { segments, roads, warnings }: Survey,
  nodes: NodeTable,
  drafts: Map<string, SegmentDraft>,
) {
  const fromNodes = segments.map(({ fromName, points }) =>
    fromName === undefined
      ? undefined
      : nodes.claim(points[0]!, nodes.named(fromName) ?? nodes.name(fromName, nodes.create())),
  );
  segments.forEach(({ source, providerId, points, carriageway, lengthM, toName }, index) => {
    const twin = drafts.get(providerId);
    if (twin && shapeId(twin.points) === shapeId(points)) return warnings.add('repeated', source);
    if (twin) throw new Refusal('invalid', refusalMessages.repeatedSegmentId(source, providerId));
    const [start, end] = [points[0]!, points.at(-1)!];
    const fromNode = fromNodes[index] ?? nodes.at(start);
    // With no segment that starts at its named end, it leads to those that start where it ends.
    const toNode = nodes.named(toName) ?? nodes.name(toName, nodes.at(end));
    const wholeM = wholeMetres(lengthM ?? lineLengthM(points));
    drafts.set(providerId, draftAlong(carriageway, providerId, points, fromNode, toNode, wholeM));
    if (roads.length === 0) return;
    nodes.claim(end, toNode);
    nodes.breakAt(start);
    nodes.breakAt(end);
  });
}

/** Drops roads under a metre, but lets their two ends share a node, so that the roads beyond stay connected. */
function roadsLongEnough({ roads, warnings }: Survey, nodes: NodeTable): SurveyedRoad[] {
  return roads.filter(({ points, source }) => {
    if (!isTooShort(points)) return true;
    warnings.add('tooShort', source);
    if (points.length < 2) return false;
    const node = nodes.existingAt(points.at(-1)!) ?? nodes.at(points[0]!);
    for (const point of points) {
      nodes.claim(point, node);
      nodes.breakAt(point);
    }
    return false;
  });
}

/** A line that the file holds twice would otherwise cross itself at every bend. */
function withoutCopies(roads: SurveyedRoad[], { warnings }: Survey): SurveyedRoad[] {
  const seen = new Set<string>();
  return roads.filter(({ points, forward, backward, source }) => {
    const ids = [forward && shapeId(points), backward && shapeId(points.toReversed())].filter((id) => id !== undefined);
    const copy = ids.every((id) => seen.has(id));
    for (const id of ids) seen.add(id);
    if (copy) warnings.add('repeated', source);
    return !copy;
  });
}

/** A piece that another road has already is left out, and its neighbours join that one. Says whether any was. */
function addPieces(pieces: SegmentDraft[], drafts: Map<string, SegmentDraft>): boolean {
  const sharedNodes = new Map<number, number>();
  const fresh = pieces.filter((piece) => {
    const twin = drafts.get(piece.providerId);
    if (twin) sharedNodes.set(piece.fromNode, twin.fromNode).set(piece.toNode, twin.toNode);
    else drafts.set(piece.providerId, piece);
    return !twin;
  });
  for (const piece of fresh) {
    piece.fromNode = sharedNodes.get(piece.fromNode) ?? piece.fromNode;
    piece.toNode = sharedNodes.get(piece.toNode) ?? piece.toNode;
  }
  return sharedNodes.size > 0;
}

/** A provider does not say which of its segments are two sides of one road. */
function markTwoWay(graph: RoadGraph, count: number) {
  for (let segment = 0; segment < count; segment++) {
    if (reverseOf(graph, segment) !== undefined) graph.flags[segment]! |= segmentFlags.twoWay;
  }
}

export function assembleNetwork(survey: Survey, onProgress?: ProgressListener): ImportedNetwork {
  refuseOversized(survey);
  const nodes = new NodeTable();
  const drafts = new Map<string, SegmentDraft>();
  connectProviderSegments(survey, nodes, drafts);
  const providerCount = drafts.size;

  const roads = withoutCopies(roadsLongEnough(survey, nodes), survey);
  for (const { points } of roads) for (const point of points) nodes.visit(point);
  for (const { location } of survey.signals) nodes.breakAt(location);
  roads.forEach((road, index) => {
    if (index % 100 === 0) onProgress?.(0.1 + (0.6 * index) / roads.length);
    if (addPieces(cutRoad(road, nodes), drafts)) survey.warnings.add('repeated', road.source);
    if (drafts.size > networkLimits.segments) throw new Refusal('too_large', refusalMessages.tooManySegments);
  });
  if (drafts.size === 0) throw new Refusal('invalid', refusalMessages.noRoads);

  onProgress?.(0.7);
  const graph = buildGraph([...drafts.values()]);
  markTwoWay(graph, providerCount);
  banTurns(graph, survey.turns, nodes);
  onProgress?.(0.9);
  const junctions = junctionsFromSignals(graph, survey, nodes);
  if (junctions.length > networkLimits.junctions) throw new Refusal('too_large', refusalMessages.tooManySignals);
  for (const junction of junctions) for (const node of junction.nodes) graph.signalled[node] = 1;
  return { graph, junctions, warnings: survey.warnings.list() };
}
