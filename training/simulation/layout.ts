// Invents a city's main roads: a ragged grid of one- and two-way streets with signals, roundabouts, lane drops and,
// in most cities, an expressway with slip roads.
import type { RoadClass } from '@traffic/core/graph';
import type { Random } from '@traffic/core/random';

export interface Crossing {
  xM: number;
  yM: number;
  signalled: boolean;
}

export interface RoadStyle {
  roadClass: RoadClass;
  lanes: number;
  limitKmh: number;
  kind: 'one-way' | 'two-way' | 'link' | 'roundabout';
}

/** One direction of a road between two crossings. */
export interface Street extends RoadStyle {
  from: number;
  to: number;
}

export interface Layout {
  crossings: Crossing[];
  streets: Street[];
}

const ROUNDABOUT_RADIUS_M = 22;
/** East, north, west and south: the order in which traffic passes the arms of a roundabout. */
const arms = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
] as const;

function pickStyle(random: Random, oneWayShare: number): RoadStyle {
  const roadClass = random.pick(['primary', 'secondary', 'secondary', 'tertiary', 'tertiary', 'residential'] as const);
  const oneWay = random.chance(oneWayShare);
  const lanes = { primary: [2, 2, 3], secondary: [1, 2, 2], tertiary: [1, 1, oneWay ? 2 : 1], residential: [1] };
  const limits = { primary: [50, 50, 60, 70], secondary: [40, 50, 50], tertiary: [30, 40, 50], residential: [30] };
  return {
    roadClass,
    lanes: random.pick(lanes[roadClass]),
    limitKmh: random.pick(limits[roadClass]),
    kind: oneWay ? 'one-way' : 'two-way',
  };
}

export function inventLayout(random: Random): Layout {
  const crossings: Crossing[] = [];
  const streets: Street[] = [];
  const addCrossing = (xM: number, yM: number, signalled = false) => crossings.push({ xM, yM, signalled }) - 1;
  const addStreet = (from: number, to: number, style: RoadStyle) => {
    streets.push({ ...style, from, to });
    if (style.kind === 'two-way') streets.push({ ...style, from: to, to: from });
  };

  /** Map data breaks a road wherever a tag changes, sometimes at a lane drop or a signalled pedestrian crossing. */
  function addRoad(from: number, to: number, style: RoadStyle) {
    const [start, end] = [crossings[from]!, crossings[to]!];
    if (Math.hypot(end.xM - start.xM, end.yM - start.yM) < 220 || random.chance(0.4)) return addStreet(from, to, style);
    const share = random.between(0.2, 0.8);
    const middle = addCrossing(
      start.xM + share * (end.xM - start.xM) + random.normal(0, 8),
      start.yM + share * (end.yM - start.yM) + random.normal(0, 8),
      style.limitKmh <= 60 && random.chance(0.06),
    );
    addStreet(from, middle, style);
    addStreet(middle, to, style.lanes > 1 && random.chance(0.1) ? { ...style, lanes: style.lanes - 1 } : style);
  }

  /** Returns the crossing that each arm joins. */
  function addJunction(xM: number, yM: number, control: 'signal' | 'give-way' | 'roundabout'): number[] {
    if (control !== 'roundabout') return Array<number>(arms.length).fill(addCrossing(xM, yM, control === 'signal'));
    const ring = arms.map(([x, y]) => addCrossing(xM + x * ROUNDABOUT_RADIUS_M, yM + y * ROUNDABOUT_RADIUS_M));
    const style = { roadClass: 'secondary', lanes: 1 + random.below(2), limitKmh: 30, kind: 'roundabout' } as const;
    ring.forEach((crossing, arm) => addStreet(crossing, ring[(arm + 1) % ring.length]!, style));
    return ring;
  }

  const blockM = random.between(260, 560);
  const gridLines = () => {
    let atM = 0;
    return Array.from({ length: 5 + random.below(3) }, () => (atM += Math.max(110, blockM * random.between(0.3, 1.7))));
  };
  const [columns, rows] = [gridLines(), gridLines()];
  const [oneWayShare, signalShare, gapShare] = [random.between(0.1, 0.7), random.between(0.15, 0.7), random.next() / 4];
  const grid = rows.map((yM) =>
    columns.map((xM) => {
      const control = random.chance(0.06) ? 'roundabout' : random.chance(signalShare) ? 'signal' : 'give-way';
      return addJunction(xM + random.normal(0, 14), yM + random.normal(0, 14), control);
    }),
  );

  function addAvenue(junctions: number[][], arm: number, onEdgeOfTown: boolean) {
    const style = pickStyle(random, onEdgeOfTown ? 0 : oneWayShare);
    const reversed = random.chance(0.5);
    junctions.slice(1).forEach((junction, index) => {
      if (!onEdgeOfTown && style.roadClass !== 'primary' && random.chance(gapShare)) return;
      const [from, to] = [junctions[index]![arm]!, junction[arm + 2]!];
      addRoad(reversed ? to : from, reversed ? from : to, style);
    });
  }
  grid.forEach((row, index) => addAvenue(row, 0, index === 0 || index === rows.length - 1));
  columns.forEach((_, index) =>
    addAvenue(
      grid.map((row) => row[index]!),
      1,
      index === 0 || index === columns.length - 1,
    ),
  );

  /** Runs south of the grid, with an exit and an entry at every second column. */
  function addCarriageway(yM: number, direction: 1 | -1, style: RoadStyle) {
    const link = { ...style, lanes: 1, limitKmh: 50, kind: 'link' } as const;
    const served = columns.map((_, index) => index).filter((index) => index % 2 === 0);
    if (direction < 0) served.reverse();
    let last = addCrossing(columns[served[0]!]! - direction * 700, yM);
    for (const column of served) {
      const [exit, entry] = [-100, 100].map((offsetM) => addCrossing(columns[column]! + direction * offsetM, yM));
      addRoad(last, exit!, style);
      addStreet(exit!, entry!, style);
      addStreet(exit!, interchanges[column]!, link);
      addStreet(interchanges[column]!, entry!, link);
      last = entry!;
    }
    addRoad(last, addCrossing(crossings[last]!.xM + direction * 600, yM), style);
  }
  const interchanges: number[] = [];
  if (random.chance(0.65)) {
    for (let column = 0; column < columns.length; column += 2) {
      interchanges[column] = addCrossing(columns[column]!, rows[0]! - 220, random.chance(signalShare));
      const style = { roadClass: 'primary', lanes: 2, limitKmh: 50, kind: 'two-way' } as const;
      addStreet(interchanges[column]!, grid[0]![column]![3]!, style);
    }
    const roadClass = random.pick(['motorway', 'trunk'] as const);
    const style = { roadClass, lanes: 2 + random.below(3), limitKmh: random.pick([70, 80, 90, 110]) };
    addCarriageway(rows[0]! - 270, 1, { ...style, kind: 'one-way' });
    addCarriageway(rows[0]! - 170, -1, { ...style, kind: 'one-way' });
  }
  return { crossings, streets };
}
