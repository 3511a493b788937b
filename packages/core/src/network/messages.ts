// What reading or drawing a network says to people.
import type { Phrase } from '../text';
import { networkLimits } from './limits';

const shortened = (value: unknown): string => (JSON.stringify(value) ?? 'null').slice(0, 60);

export const sources = {
  feature: (index: number): Phrase => ({ en: `feature ${index + 1}`, tr: `${index + 1}. öge` }),
  way: (id: unknown): Phrase => ({ en: `way ${shortened(id)}`, tr: `yol ${shortened(id)}` }),
  node: (id: unknown): Phrase => ({ en: `node ${shortened(id)}`, tr: `düğüm ${shortened(id)}` }),
};

export const withTag = (source: Phrase, key: string, value: string): Phrase => ({
  en: `${source.en}, ${key} ${shortened(value)}`,
  tr: `${source.tr}, ${key} ${shortened(value)}`,
});

export const warningMessages = {
  missingNodes: {
    en: 'Roads with nodes missing from the file, kept as far as their nodes go',
    tr: 'Düğümleri dosyada eksik olan ve yalnızca var olan kısmı alınan yollar',
  },
  noGeometry: { en: 'Features with no geometry, left out', tr: 'Geometrisi olmadığı için alınmayan ögeler' },
  notARoad: {
    en: 'Lines that are not public roads, such as footways and service roads, left out',
    tr: 'Kamuya açık taşıt yolu olmadığı için alınmayan çizgiler (yaya ve servis yolları gibi)',
  },
  tooShort: { en: 'Roads under 1 m long, left out', tr: '1 metreden kısa olduğu için alınmayan yollar' },
  repeated: {
    en: 'Roads that repeat another, taken once',
    tr: 'Bir başkasını yinelediği için bir kez alınan yollar',
  },
  unreadable: {
    en: 'Values that could not be read, replaced by the default',
    tr: 'Okunamadığı için yerine varsayılanı kullanılan değerler',
  },
  signalOffRoad: {
    en: 'Signals that are on no imported road, left out',
    tr: 'Alınan yolların hiçbirinde olmadığı için alınmayan sinyaller',
  },
} satisfies Record<string, Phrase>;

export function summarised(what: Phrase, count: number, examples: Phrase[]): Phrase {
  const more = count > examples.length ? '; …' : '';
  const line = (language: keyof Phrase) =>
    `${what[language]}: ${count} (${examples.map((example) => example[language]).join('; ')}${more})`;
  return { en: line('en'), tr: line('tr') };
}

const at = (source: Phrase, { en, tr }: Phrase): Phrase => ({
  en: `In ${source.en}, ${en}`,
  tr: `Hata (${source.tr}): ${tr}`,
});

export const refusalMessages = {
  notANetwork: {
    en: 'The file is JSON, but neither GeoJSON nor an Overpass result.',
    tr: 'Dosya JSON biçiminde, ancak ne GeoJSON ne de bir Overpass sonucu.',
  },
  noRoads: {
    en: 'The file has no public roads. Expected lines, or OpenStreetMap ways from motorway down to living street with their nodes.',
    tr: 'Dosyada kamuya açık yol yok. Çizgiler ya da düğümleriyle birlikte, otoyoldan yaya öncelikli sokağa kadar OpenStreetMap yolları bekleniyor.',
  },
  overpassFailed: (remark: string): Phrase => ({
    en: `Overpass did not finish this query, so the file is incomplete: ${shortened(remark)}`,
    tr: `Overpass bu sorguyu tamamlayamamış, dosya eksik: ${shortened(remark)}`,
  }),
  notAFeature: (source: Phrase) =>
    at(source, { en: 'the content is not a GeoJSON feature.', tr: 'içerik bir GeoJSON ögesi değil.' }),
  badPosition: (source: Phrase, value: unknown) =>
    at(source, {
      en: `${shortened(value)} is not a longitude and a latitude.`,
      tr: `${shortened(value)} bir boylam ve enlem çifti değil.`,
    }),
  projected: (source: Phrase, value: unknown) =>
    at(source, {
      en: `${shortened(value)} is not in degrees, so the coordinates look projected. Export the file as WGS84 (EPSG:4326).`,
      tr: `${shortened(value)} derece cinsinden değil; koordinatlar projeksiyonlu görünüyor. Dosyayı WGS84 (EPSG:4326) olarak dışa aktarın.`,
    }),
  otherCrs: (name: string): Phrase => ({
    en: `The coordinates are projected or on another datum: the file names ${shortened(name)}. Export it as WGS84 (EPSG:4326).`,
    tr: `Koordinatlar projeksiyonlu ya da başka bir datumda: dosyada ${shortened(name)} belirtilmiş. WGS84 (EPSG:4326) olarak dışa aktarın.`,
  }),
  swapped: (source: Phrase, value: unknown) =>
    at(source, {
      en: `${shortened(value)} has longitude and latitude swapped. Longitude comes first.`,
      tr: `${shortened(value)} değerinde boylam ile enlem yer değiştirmiş. Önce boylam gelir.`,
    }),
  probablySwapped: (source: Phrase, value: unknown) =>
    at(source, {
      en: `${shortened(value)} looks like a place in Türkiye with longitude and latitude swapped. Longitude comes first. If the roads really lie there, add "axis_order": "lonlat" to the collection.`,
      tr: `${shortened(value)}, boylamı ile enlemi yer değiştirmiş bir Türkiye konumuna benziyor. Önce boylam gelir. Yollar gerçekten oradaysa koleksiyona "axis_order": "lonlat" ekleyin.`,
    }),
  badSegmentId: (source: Phrase) =>
    at(source, {
      en: `segment_id must be text of at most ${networkLimits.idLength} characters, or a number of at most 15 digits.`,
      tr: `segment_id en çok ${networkLimits.idLength} karakterlik bir metin ya da en çok 15 basamaklı bir sayı olmalı.`,
    }),
  repeatedSegmentId: (source: Phrase, id: string) =>
    at(source, {
      en: `segment_id ${shortened(id)} already belongs to another line.`,
      tr: `segment_id ${shortened(id)} zaten başka bir çizgiye ait.`,
    }),
  brokenSegment: (source: Phrase) =>
    at(source, {
      en: 'a line with a segment_id must be one unbroken line of two or more points.',
      tr: 'segment_id taşıyan bir çizgi, en az iki noktalı ve kesintisiz olmalı.',
    }),
  tooManySegments: {
    en: `The network is too large: the limit is ${networkLimits.segments.toLocaleString('en')} segments. Check for stray coordinates, or import a smaller area.`,
    tr: `Ağ çok büyük: sınır ${networkLimits.segments.toLocaleString('tr')} kesim. Hatalı koordinat olup olmadığına bakın ya da daha küçük bir alan aktarın.`,
  },
  tooManySignals: {
    en: `The network has too many signals: the limit is ${networkLimits.junctions.toLocaleString('en')} junctions.`,
    tr: `Ağda çok fazla sinyal var: sınır ${networkLimits.junctions.toLocaleString('tr')} kavşak.`,
  },
  tooManyNodes: {
    en: `The file has over ${networkLimits.osmNodes.toLocaleString('en')} nodes. Cut it to the city, or keep only its roads.`,
    tr: `Dosyada ${networkLimits.osmNodes.toLocaleString('tr')} düğümden fazlası var. Dosyayı kent sınırına göre kesin ya da yalnızca yolları bırakın.`,
  },
  roadTooShort: { en: 'A road must be at least 1 m long.', tr: 'Bir yol en az 1 m uzunluğunda olmalı.' },
  roadTooLong: {
    en: `A drawn road can be at most ${networkLimits.drawnRoadM / 1000} km long.`,
    tr: `Çizilen bir yol en çok ${networkLimits.drawnRoadM / 1000} km olabilir.`,
  },
  roadExists: { en: 'This road is already on the map.', tr: 'Bu yol haritada zaten var.' },
};
