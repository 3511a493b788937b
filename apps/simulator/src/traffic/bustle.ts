// Buses, parking and people crossing slow a busy street well before it queues. This is what turns it amber at the peak.
import { distanceM } from '@traffic/core/geo';
import { roadClassOf, startOf, type RoadGraph } from '@traffic/core/graph';
import type { Random } from '@traffic/core/random';

const HIGH_STREETS = ['primary', 'secondary', 'tertiary'];
const SEGMENTS_PER_QUARTER = 2500;
const MOST_QUARTERS = 12;
const QUARTER_RADIUS_M = 420;
const LOSS_EVERYWHERE = 0.08;
const LOSS_IN_QUARTER = 0.33;

/** By segment, the share of free-flow speed lost at the peak. */
export function bustleOf(graph: RoadGraph, peakFlow: Float32Array, random: Random): Float32Array {
  const isStreet = (segment: number) => HIGH_STREETS.includes(roadClassOf(graph, segment));
  const busiest = [...peakFlow.keys()]
    .filter(isStreet)
    .sort((a, b) => peakFlow[b]! - peakFlow[a]!)
    .slice(0, Math.ceil(graph.segmentCount / 12));
  const count = Math.min(MOST_QUARTERS, busiest.length, Math.ceil(graph.segmentCount / SEGMENTS_PER_QUARTER));
  const quarters = Array.from({ length: count }, () => startOf(graph, random.pick(busiest)));
  return peakFlow.map((_, segment) => {
    if (!isStreet(segment)) return LOSS_EVERYWHERE;
    const awayM = Math.min(...quarters.map((centre) => distanceM(centre, startOf(graph, segment))));
    return LOSS_EVERYWHERE + LOSS_IN_QUARTER * Math.exp(-((awayM / QUARTER_RADIUS_M) ** 2));
  });
}
