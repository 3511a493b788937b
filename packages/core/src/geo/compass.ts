// Directions in words.
import type { Phrase } from '../text';

const compassPoints: [en: string, tr: string][] = [
  ['north', 'kuzey'],
  ['north-east', 'kuzeydoğu'],
  ['east', 'doğu'],
  ['south-east', 'güneydoğu'],
  ['south', 'güney'],
  ['south-west', 'güneybatı'],
  ['west', 'batı'],
  ['north-west', 'kuzeybatı'],
];

/** The nearest of eight points: "north-east", "kuzeydoğu". */
function compassPoint(bearingDeg: number): Phrase {
  const [en, tr] = compassPoints.at(Math.round(bearingDeg / 45) % 8)!;
  return { en, tr };
}

/** A direction of travel: "northbound", "kuzey yönü". */
export function travelDirection(bearingDeg: number): Phrase {
  const { en, tr } = compassPoint(bearingDeg);
  return { en: `${en}bound`, tr: `${tr} yönü` };
}
