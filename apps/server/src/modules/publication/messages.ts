import type { Phrase } from '@traffic/core/text';

export const messages = {
  stale: { en: 'Forecast stale', tr: 'Tahmin güncel değil' },
  noForecast: {
    en: 'There is no forecast to publish yet. It needs fresh traffic data.',
    tr: 'Henüz yayımlanacak bir tahmin yok. Bunun için güncel trafik verisi gerekir.',
  },
  notReviewed: {
    en: 'The estimate has changed since you reviewed it. Review it again.',
    tr: 'Tahmin siz inceledikten sonra değişti. Yeniden inceleyin.',
  },
  nothingPublished: {
    en: 'No traffic estimate is published at the moment.',
    tr: 'Şu anda yayımlanmış bir trafik tahmini yok.',
  },
};

export const pageText = {
  title: (city: string): Phrase => ({ en: `Traffic in ${city}`, tr: `${city} trafik durumu` }),
  issued: (time: string, share: string): Phrase => ({
    en: `Estimated at ${time}. It describes the ${share} of the road network that had readings.`,
    tr: `Tahmin zamanı: ${time}. Yol ağının ölçüm alınan ${share} kadarını kapsar.`,
  }),
  simulated: {
    en: 'This city is simulated. None of its traffic is real.',
    tr: 'Bu kent bir benzetimdir. Trafik verileri gerçek değildir.',
  },
  outOfDate: { en: 'This estimate is more than an hour old.', tr: 'Bu tahminin üzerinden bir saatten fazla geçti.' },
  measuredAt: (time: string): Phrase => ({ en: `At ${time}`, tr: `Saat ${time}` }),
  forecastFor: (time: string): Phrase => ({ en: `Forecast for ${time}`, tr: `Saat ${time} için tahmin` }),
  speed: { en: 'Average speed', tr: 'Ortalama hız' },
  flowing: { en: 'Flowing', tr: 'Akıcı' },
  slow: { en: 'Slow', tr: 'Yavaş' },
  jammed: { en: 'Jammed', tr: 'Sıkışık' },
  road: { en: 'Road', tr: 'Yol' },
  kmh: { en: 'km/h', tr: 'km/sa' },
  allFlowing: { en: 'No congested roads.', tr: 'Yoğunluk olan yol yok.' },
  otherLanguage: { en: 'Türkçe', tr: 'English' },
};

export const auditSummaries = {
  published: { en: 'Published the traffic estimate', tr: 'Trafik tahminini yayımladı' },
  withheld: { en: 'Withheld the traffic estimate', tr: 'Trafik tahminini bekletti' },
};
