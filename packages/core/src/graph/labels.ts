// What people call a road or an approach, even one that the map leaves unnamed.
import { travelDirection } from '../geo';
import { verbatim, type Phrase } from '../text';
import type { Approach } from './road-graph';

export const roadLabel = (name: string): Phrase => (name ? verbatim(name) : { en: 'Unnamed road', tr: 'Adsız yol' });

/** "Bağdat Caddesi, northbound". Two approaches of a junction often share a name, but not a direction. */
export function approachLabel({ name, bearingDeg }: Pick<Approach, 'name' | 'bearingDeg'>): Phrase {
  const [road, direction] = [roadLabel(name), travelDirection(bearingDeg)];
  return { en: `${road.en}, ${direction.en}`, tr: `${road.tr}, ${direction.tr}` };
}
