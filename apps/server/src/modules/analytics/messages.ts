import { AFTER_STRATEGY_MIN, BEFORE_STRATEGY_MIN, MAX_RANGE_DAYS } from '@traffic/contract/analytics';

export const messages = {
  incomplete: { en: 'Choose both days.', tr: 'İki günü de seçin.' },
  reversed: { en: 'The last day is before the first.', tr: 'Son gün ilk günden önce.' },
  too_long: {
    en: `Choose a range of at most ${MAX_RANGE_DAYS} days.`,
    tr: `En fazla ${MAX_RANGE_DAYS} günlük bir aralık seçin.`,
  },
  noRoad: { en: 'This corridor has no road in that direction.', tr: 'Bu koridorun o yönde yolu yok.' },
  inbound: (name: string) => ({ en: `${name}, inbound`, tr: `${name}, dönüş` }),
};

export const csvHeadings = [
  { en: 'Road or corridor', tr: 'Yol veya koridor' },
  { en: 'Date', tr: 'Tarih' },
  { en: 'Period', tr: 'Dönem' },
  { en: 'Average speed (km/h)', tr: 'Ortalama hız (km/sa)' },
  { en: 'Travel time (s)', tr: 'Seyahat süresi (sn)' },
  { en: 'Road measured (%)', tr: 'Ölçülen yol (%)' },
  { en: 'Incidents', tr: 'Olay sayısı' },
  { en: 'Strategy', tr: 'Strateji' },
  { en: 'Applied at', tr: 'Uygulama saati' },
  { en: 'Usual speed (km/h)', tr: 'Olağan hız (km/sa)' },
  { en: 'Usual travel time (s)', tr: 'Olağan seyahat süresi (sn)' },
];

export const csvPeriods = {
  day: { en: 'Whole day', tr: 'Tüm gün' },
  before: { en: `${BEFORE_STRATEGY_MIN} min before`, tr: `Önceki ${BEFORE_STRATEGY_MIN} dk` },
  after: { en: `${AFTER_STRATEGY_MIN} min after`, tr: `Sonraki ${AFTER_STRATEGY_MIN} dk` },
  afterSoFar: { en: 'After, so far', tr: 'Sonrası (şimdilik)' },
};
