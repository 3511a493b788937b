// The town's skeleton: a ring road, and the arterials that cross it and each other at signals.
import type { RoadClass } from '@traffic/core/graph';
import type { Random } from '@traffic/core/random';
import { crossingsOf, smoothed, type Crossing, type Spot } from './plane';

export interface Street {
  name: string;
  highway: RoadClass;
  limitKmh: number;
  lanesEachWay: number;
  line: Spot[];
}

export interface MainRoad extends Street {
  /** Where other streets meet it. They become points of its line, so that an import connects them. */
  joins: Crossing[];
}

export const RING_RADII_M: Spot = [1500, 1080];

const boulevard = { highway: 'primary', limitKmh: 60, lanesEachWay: 2 } as const;
const avenue = { highway: 'secondary', limitKmh: 50, lanesEachWay: 2 } as const;

// Each course is a list of east and north pairs, in hundreds of metres.
const arterials = [
  {
    ...boulevard,
    name: 'Atatürk Bulvarı',
    course: [-24, 1, -19, 3.5, -14, 2.5, -6, -1, 2, -0.5, 9, 1, 15, -2, 20, -2, 24, -5],
  },
  {
    ...boulevard,
    name: 'Cumhuriyet Bulvarı',
    course: [-2, -18, -3.5, -14, -1.5, -10, -1.5, -4, 0.5, 2, 0.5, 8, 3, 13, 2, 18],
  },
  { ...avenue, name: 'İnönü Caddesi', course: [-17, 10, -11, 7, -5, 4.5, 2, 5, 8, 6.5, 14, 5, 19, 6] },
  { ...avenue, name: 'İstasyon Caddesi', course: [-18, -7.5, -12, -4.5, -5, -6.5, 2, -5.5, 8, -4.5, 14, -8.5] },
  { ...avenue, name: 'Mimar Sinan Caddesi', course: [-10, -13, -7.5, -7, -7.5, -2, -5, 4, -6, 9, -7, 14] },
  { ...avenue, name: 'Gazi Caddesi', course: [6, -14, 4, -8, 5, -3, 5.5, 2, 6, 7, 10, 13] },
  { ...avenue, name: 'Mevlana Caddesi', course: [15, -5.8, 11, -3.5, 10.5, 1, 10.5, 5, 14, 10.5] },
];

function ringRoad(random: Random): Street {
  const [lobe, dent] = [random.between(0, 7), random.between(0, 7)];
  const line = Array.from({ length: 180 }, (_, step): Spot => {
    const angle = (step / 180) * 2 * Math.PI;
    const swell = 1 + 0.06 * Math.sin(3 * angle + lobe) + 0.025 * Math.sin(5 * angle + dent);
    return [RING_RADII_M[0] * swell * Math.cos(angle), RING_RADII_M[1] * swell * Math.sin(angle)];
  });
  return { name: 'Çevre Yolu', highway: 'trunk', limitKmh: 80, lanesEachWay: 2, line: [...line, line[0]!] };
}

export function drawMainRoads(random: Random): { roads: MainRoad[]; signals: Spot[] } {
  const stray = (hundreds: number) => 100 * hundreds + random.between(-35, 35);
  const curved = arterials.map(({ course, ...street }): Street => {
    const corners = Array.from({ length: course.length / 2 }, (_, corner): Spot => [
      stray(course[2 * corner]!),
      stray(course[2 * corner + 1]!),
    ]);
    return { ...street, line: smoothed(corners, 4) };
  });
  const roads = [ringRoad(random), ...curved].map((street): MainRoad => ({ ...street, joins: [] }));

  const signals: Spot[] = [];
  roads.forEach((road, index) => {
    for (const other of roads.slice(index + 1)) {
      road.line.slice(1).forEach((to, step) => {
        for (const crossing of crossingsOf(road.line[step]!, to, other.line)) {
          other.joins.push(crossing);
          road.joins.push({ spot: crossing.spot, place: step + 0.5 });
          signals.push(crossing.spot);
        }
      });
    }
  });
  return { roads, signals };
}

export const withJoins = ({ joins, line, ...street }: MainRoad): Street => ({
  ...street,
  line: [...line.map((spot, place) => ({ spot, place })), ...joins]
    .sort((a, b) => a.place - b.place)
    .map(({ spot }) => spot),
});
