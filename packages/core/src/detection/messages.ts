// The sentence that tells an operator why an incident was raised.
import type { Phrase } from '../text';

export interface Findings {
  speedKmh: number;
  usualKmh: number;
  minutes: number;
  /** Set when clearly fewer probes than usual came out beyond the head. */
  probesBeyond?: { seen: number; expected: number };
}

export function reasonFor({ speedKmh, usualKmh, minutes, probesBeyond }: Findings): Phrase {
  const span = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  const en = `Traffic here moved at ${speedKmh} km/h for ${span}, against the usual ${usualKmh} km/h`;
  const tr = `Burada trafik ${minutes} dakika boyunca, olağan ${usualKmh} km/sa yerine ${speedKmh} km/sa hızla ilerledi`;
  if (!probesBeyond) {
    return {
      en: `${en}, and neither a signal nor the rest of the city explains it.`,
      tr: `${tr}; bunu ne bir sinyal ne de şehrin genel durumu açıklıyor.`,
    };
  }
  const { seen, expected } = probesBeyond;
  const vehicles = seen === 0 ? 'no tracked vehicle' : `only ${seen} tracked ${seen === 1 ? 'vehicle' : 'vehicles'}`;
  return {
    en: `${en}, and ${vehicles} got past where about ${expected} usually would.`,
    tr: `${tr}; normalde yaklaşık ${expected} izlenen araç geçerken ${seen === 0 ? 'hiçbiri geçmedi' : `yalnızca ${seen} araç geçti`}.`,
  };
}

export const reportedReason: Phrase = {
  en: 'This incident was reported, not detected. Detection follows the traffic around it.',
  tr: 'Bu olay algılanmadı, bildirildi. Algılama, çevresindeki trafiği izliyor.',
};
