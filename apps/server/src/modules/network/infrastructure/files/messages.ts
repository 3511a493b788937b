// Why a file could not be read as a network.
import { MAX_NETWORK_FILE_BYTES } from '@traffic/contract/network';
import type { Phrase } from '@traffic/core/text';

const limitMb = MAX_NETWORK_FILE_BYTES / 2 ** 20;
const formats = '.geojson, .osm.pbf, .osm, .osm.gz, Overpass JSON';

export const fileMessages = {
  empty: { en: 'The file is empty.', tr: 'Dosya boş.' },
  tooLarge: {
    en: `The file is too large: the limit is ${limitMb} MB, packed or unpacked.`,
    tr: `Dosya çok büyük: sınır, sıkıştırılmış ya da açılmış olarak ${limitMb} MB.`,
  },
  notUtf8: {
    en: 'The file is not UTF-8 text. Save it again with UTF-8 as its encoding.',
    tr: 'Dosya UTF-8 metni değil. Kodlamasını UTF-8 seçerek yeniden kaydedin.',
  },
  unknownFormat: {
    en: `The file is not a road network in a known format (${formats}; text in UTF-8). Unpack a .zip or .bz2 first, and export a shapefile or GeoPackage as GeoJSON.`,
    tr: `Dosya, bilinen biçimlerden birinde bir yol ağı değil (${formats}; metinler UTF-8). .zip ve .bz2 dosyalarını önce açın; shapefile ve GeoPackage verisini GeoJSON olarak dışa aktarın.`,
  },
  notOsm: (root: string): Phrase => ({
    en: `The file is XML, but holds <${root}> where OpenStreetMap has <osm>.`,
    tr: `Dosya XML biçiminde, ancak OpenStreetMap’in <osm> ögesi yerine <${root}> içeriyor.`,
  }),
  corrupt: (format: string, line?: number): Phrase => ({
    en: `The ${format} file is corrupt or cut short${line ? ` at line ${line}` : ''}. Export or download it again.`,
    tr: `${format} dosyası bozuk ya da yarım kalmış${line ? ` (${line}. satır)` : ''}. Yeniden dışa aktarın ya da indirin.`,
  }),
};
