// Side streets. Each area between main roads gets a bent, uneven grid of its own, grown outwards from its middle.
import type { Random } from '@traffic/core/random';
import { RING_RADII_M, type MainRoad } from './main-roads';
import { between, crossingsOf, gapM, ripple, type Spot } from './plane';

export interface SideStreet {
  line: Spot[];
  /** Runs through the middle of its district. */
  collector: boolean;
}

type Cell = [column: number, row: number];

/** One block's length of street, along grid line `track` from `order` to `order + 1`. */
interface Block {
  axis: number;
  track: number;
  order: number;
  line: Spot[];
}

const KERB_CLEARANCE_M = 38;
const SIGNAL_CLEARANCE_M = 70;
const JOIN_SPACING_M = 22;
const STEPS = [
  [0, 1],
  [0, -1],
  [1, 1],
  [1, -1],
] as const;

function nearestMainRoad(roads: MainRoad[], spot: Spot): { distanceM: number; angle: number } {
  let nearest = { distanceM: Infinity, angle: 0 };
  for (const { line } of roads) {
    for (let index = 1; index < line.length; index++) {
      const [from, to] = [line[index - 1]!, line[index]!];
      if (Math.abs(to[0] - spot[0]) > nearest.distanceM) continue;
      const distanceM = gapM(spot, to);
      if (distanceM < nearest.distanceM) nearest = { distanceM, angle: Math.atan2(to[1] - from[1], to[0] - from[0]) };
    }
  }
  return nearest;
}

function bentGrid(random: Random, middle: Spot, angle: number): (cell: Cell) => Spot {
  const blockM = [random.between(105, 150), random.between(72, 92)];
  const unevenness = random.between(0, 7);
  const bends = [ripple(random, 1100), ripple(random, 1100)] as const;
  return (cell) => {
    const [along, across] = cell.map((step, axis) => blockM[axis]! * (step + 0.16 * Math.sin(2.3 * step + unevenness)));
    const spot: Spot = [
      middle[0] + along! * Math.cos(angle) - across! * Math.sin(angle),
      middle[1] + along! * Math.sin(angle) + across! * Math.cos(angle),
    ];
    return [spot[0] + 42 * bends[0](spot), spot[1] + 42 * bends[1](spot)];
  };
}

function joinedUp(blocks: Block[]): SideStreet[] {
  const streets: SideStreet[] = [];
  blocks.sort((a, b) => a.axis - b.axis || a.track - b.track || a.order - b.order);
  for (const { track, line } of blocks) {
    const last = streets.at(-1);
    if (last && gapM(last.line.at(-1)!, line[0]!) < 0.01) last.line.push(...line.slice(1));
    else streets.push({ line, collector: track === 0 });
  }
  return streets;
}

/** Draws the side streets, and adds to each main road the places where they join it. */
export function drawDistricts(random: Random, roads: MainRoad[], signals: Spot[]): SideStreet[] {
  const corners: Spot[] = [];
  const outskirts = ripple(random, 1900);
  const isBuiltUp = (spot: Spot, mainRoadM: number) =>
    Math.hypot(spot[0] / RING_RADII_M[0], spot[1] / RING_RADII_M[1]) <
    1.08 + 0.22 * outskirts(spot) + 0.3 * Math.max(0, 1 - mainRoadM / 330);

  const firstRoadMet = (from: Spot, to: Spot) =>
    roads
      .flatMap((road) => crossingsOf(from, to, road.line).map((crossing) => ({ road, crossing })))
      .sort((a, b) => gapM(from, a.crossing.spot) - gapM(from, b.crossing.spot))[0];

  function growDistrict(spotOf: (cell: Cell) => Spot): SideStreet[] {
    const blocks: Block[] = [];
    const cells: Cell[] = [[0, 0]];
    const visitOrder = new Map([['0,0', 0]]);
    let exits = 0;
    for (const [visit, cell] of cells.entries()) {
      const here = spotOf(cell);
      for (const [axis, step] of STEPS) {
        const toward = (share: number): Cell => cell.with(axis, cell[axis] + step * share) as Cell;
        const there = spotOf(toward(1));
        const track = cell[1 - axis]!;
        const pave = (...line: Spot[]) =>
          blocks.push({ axis, track, order: cell[axis] + Math.min(step, 0), line: step > 0 ? line : line.reverse() });

        const seenAt = visitOrder.get(String(toward(1)));
        const met = firstRoadMet(here, between(here, there, 1 + KERB_CLEARANCE_M / gapM(here, there)));
        if (seenAt !== undefined && !met) {
          if (seenAt > visit && (track === 0 || random.chance(0.76))) pave(here, spotOf(toward(0.5)), there);
        } else if (met) {
          const { road, crossing } = met;
          const hasRoom =
            signals.every((signal) => gapM(signal, crossing.spot) > SIGNAL_CLEARANCE_M) &&
            road.joins.every(({ spot }) => gapM(spot, crossing.spot) > JOIN_SPACING_M);
          if (!hasRoom || (road.highway === 'trunk' && track !== 0 && random.chance(0.7))) continue;
          road.joins.push(crossing);
          exits++;
          pave(here, crossing.spot);
        } else {
          const { distanceM } = nearestMainRoad(roads, there);
          if (distanceM < KERB_CLEARANCE_M || !isBuiltUp(there, distanceM)) continue;
          if (corners.some((corner) => gapM(corner, there) < 70)) continue;
          visitOrder.set(String(toward(1)), cells.length);
          cells.push(toward(1));
          pave(here, spotOf(toward(0.5)), there);
        }
      }
    }
    corners.push(...cells.map(spotOf));
    return exits > 0 ? joinedUp(blocks) : [];
  }

  const middles = Array.from({ length: 900 }, () => {
    const spot = RING_RADII_M.map((radiusM) => radiusM * random.between(-1.3, 1.3)) as Spot;
    return { spot, ...nearestMainRoad(roads, spot) };
  })
    .filter(({ spot, distanceM }) => distanceM > 70 && isBuiltUp(spot, distanceM))
    .sort((a, b) => b.distanceM - a.distanceM);

  return middles.flatMap(({ spot, angle }) => {
    const taken = corners.some((corner) => gapM(corner, spot) < 130 && !firstRoadMet(spot, corner));
    return taken ? [] : growDistrict(bentGrid(random, spot, angle + random.between(-0.2, 0.2)));
  });
}
