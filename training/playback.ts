// Plays a simulated city's mornings to the platform as one provider would report them.
import { Scene } from '@traffic/core/detection';
import type { Random } from '@traffic/core/random';
import { MINUTES_PER_DAY } from '@traffic/core/time';
import { TrafficMemory } from '@traffic/core/usual';
import { drawFeed, type Provider } from './probes';
import type { SimulatedCity } from './simulation/city';
import { roadMapOf, type RoadMap } from './simulation/road-map';
import { inventSqueezes } from './squeezes';
import { locate, trueIncidentsOf, type TrueIncident } from './truth';

export interface LabelledCity {
  city: SimulatedCity;
  map: RoadMap;
  incidentsByDay: TrueIncident[][];
}

export function labelCity(city: SimulatedCity): LabelledCity {
  const map = roadMapOf(city);
  return { city, map, incidentsByDay: trueIncidentsOf(city, map) };
}

export interface Moment {
  scene: Scene;
  /** The end of the scene's minute, from the start of its day. */
  nowMin: number;
  /** Counts the days played. */
  dayNumber: number;
  incidents: TrueIncident[];
}

/** A Monday morning. */
const FIRST_MINUTE = Date.UTC(2024, 0, 1, 7) / 60_000;
/** SUMO starts with empty roads. */
const FILLING_MIN = 8;
const WARM_UP_DAYS = [0, 1, 0, 1];

interface Playing {
  /**
   * A warm city first hears its quiet days twice over, through other probes, and then yields every minute of the
   * rest. A cold one yields every day, in a shuffled order, from its first minute.
   */
  warm: boolean;
  /** Adds incidents that traffic inches past. */
  squeezed: boolean;
}

export function* play(
  { city, map, incidentsByDay }: LabelledCity,
  provider: Provider,
  { warm, squeezed }: Playing,
  random: Random,
) {
  const shuffled = city.days
    .map((_, day) => ({ day, place: random.next() }))
    .sort((a, b) => a.place - b.place)
    .map(({ day }) => day);
  const order = warm ? [...WARM_UP_DAYS, ...shuffled.filter((day) => !WARM_UP_DAYS.includes(day))] : shuffled;
  const accidents: { fromMinute: number; toMinute: number; zone: Set<number> }[] = [];
  // Stands in for the tracker, which keeps the queues that it finds out of what is learned.
  const unusual = (minute: number) =>
    accidents.flatMap(({ fromMinute, toMinute, zone }) =>
      minute >= fromMinute && minute <= toMinute ? [...zone] : [],
    );
  const memory = new TrafficMemory(map.graph, 'UTC', unusual);

  for (const [dayNumber, day] of order.entries()) {
    const firstMinute = FIRST_MINUTE + (dayNumber + 2 * Math.floor(dayNumber / 5)) * MINUTES_PER_DAY;
    const scored = !warm || dayNumber >= WARM_UP_DAYS.length;
    const squeezes = squeezed && scored ? inventSqueezes(city, map, city.days[day]!, random) : [];
    const incidents = [...incidentsByDay[day]!, ...squeezes.map((squeeze) => locate(map, squeeze, squeeze.type))];
    for (const { startMin, endMin, zone } of incidents.filter(({ disturbs }) => disturbs)) {
      accidents.push({ fromMinute: firstMinute + startMin, toMinute: firstMinute + endMin + 10, zone });
    }
    for (const readings of drawFeed(city, map, city.days[day]!, squeezes, provider, firstMinute, random)) {
      const nowMin = readings.minute - firstMinute + 1;
      if (nowMin <= FILLING_MIN) continue;
      memory.add(readings);
      if (!scored) continue;
      yield { scene: new Scene(memory, readings.minute), nowMin, dayNumber, incidents } satisfies Moment;
    }
  }
}
