// What a data provider is told about a file or a row that cannot be used.
import { MAX_SPEED_KMH } from '@traffic/core/readings';
import type { Phrase } from '@traffic/core/text';

const SHOWN_LENGTH = 60;
const quoted = (value: string) =>
  JSON.stringify(value.length > SHOWN_LENGTH ? `${value.slice(0, SHOWN_LENGTH)}…` : value);

export const fileMessages = {
  empty: { en: 'The readings file is empty.', tr: 'Ölçüm dosyası boş.' },
  brokenGzip: {
    en: 'The readings file is gzipped, but damaged or cut short.',
    tr: 'Ölçüm dosyası gzip ile sıkıştırılmış, ancak bozuk ya da yarım kalmış.',
  },
  tooLarge: (megabytes: number) => ({
    en: `The readings come to more than ${megabytes} MB unpacked. Split them into several files.`,
    tr: `Ölçümler açıldığında ${megabytes} MB sınırını aşıyor. Birkaç dosyaya bölün.`,
  }),
  tooManyMinutes: (limit: number) => ({
    en: `The file has more than ${limit} different minutes. Split it into several files.`,
    tr: `Dosyadaki farklı dakika sayısı ${limit} sınırını aşıyor. Birkaç dosyaya bölün.`,
  }),
  noHeader: {
    en: 'No header row with segment_id, minute, speed_kmh and coverage was found. Use UTF-8 CSV or JSON.',
    tr: 'segment_id, minute, speed_kmh ve coverage içeren bir başlık satırı bulunamadı. UTF-8 CSV ya da JSON kullanın.',
  },
  oneLine: {
    en: 'The header and the readings are all on one line. With curl, send the file with --data-binary, since -d drops line breaks.',
    tr: 'Başlık ve ölçümler tek bir satırda. curl -d satır sonlarını siler; dosyayı --data-binary ile gönderin.',
  },
  missingColumns: (line: number, names: string[]) => ({
    en: `The header on line ${line} lacks: ${names.join(', ')}.`,
    tr: `${line}. satırdaki başlıkta eksik sütun var: ${names.join(', ')}.`,
  }),
  repeatedColumn: (line: number, name: string) => ({
    en: `The header on line ${line} has ${name} twice. Remove one.`,
    tr: `${line}. satırdaki başlıkta ${name} iki kez geçiyor. Birini kaldırın.`,
  }),
  brokenJson: (cause: string) => ({
    en: `The readings are not valid JSON: ${cause}`,
    tr: `Ölçümler geçerli bir JSON değil: ${cause}`,
  }),
  notAList: {
    en: 'JSON readings must be a list of flat objects, or an object with such a list under "readings".',
    tr: 'JSON ölçümleri düz nesnelerden oluşan bir liste ya da bu listeyi "readings" altında taşıyan bir nesne olmalıdır.',
  },
  tooManyValues: {
    en: 'The JSON holds too many values. Split it into several files, or use CSV.',
    tr: 'JSON çok fazla değer içeriyor. Birkaç dosyaya bölün ya da CSV kullanın.',
  },
  tooManyMalformed: (first: Phrase) => ({
    en: `Too many rows are malformed, so none was kept. ${first.en}`,
    tr: `Çok fazla satır bozuk olduğu için hiçbiri kaydedilmedi. ${first.tr}`,
  }),
  tooUneven: {
    en: 'Too many rows have more or fewer cells than the header, so none was kept.',
    tr: 'Çok fazla satırın hücre sayısı başlıktakinden farklı olduğu için hiçbiri kaydedilmedi.',
  },
  lineTooLong: (limit: number) => ({
    en: `A line of the file is longer than ${limit} characters.`,
    tr: `Dosyanın bir satırı ${limit} karakterden uzun.`,
  }),
  nothingKept: (first: Phrase) => ({
    en: `No reading could be used. ${first.en}`,
    tr: `Hiçbir ölçüm kullanılamadı. ${first.tr}`,
  }),
};

export const places = {
  csv: (line: number): Phrase => ({ en: `Line ${line}`, tr: `Satır ${line}` }),
  json: (position: number): Phrase => ({ en: `Reading ${position}`, tr: `Ölçüm ${position}` }),
};

export const rowMessages = {
  cellCount: (found: number, expected: number) => ({
    en: `${found} ${found === 1 ? 'cell' : 'cells'} where the header has ${expected}. With decimal commas, separate the cells with semicolons.`,
    tr: `başlıkta ${expected} hücre varken burada ${found} hücre var. Ondalık virgül kullanıyorsanız hücreleri noktalı virgülle ayırın.`,
  }),
  openQuote: {
    en: 'a quotation mark is never closed, so nothing from here on could be read.',
    tr: 'bir tırnak işareti kapatılmamış; bu yüzden buradan sonrası okunamadı.',
  },
  notAnObject: { en: 'it is not an object.', tr: 'bir nesne değil.' },
  unknown_segment: (value: string) => ({
    en: `the network has no segment ${quoted(value)}.`,
    tr: `yol ağında ${quoted(value)} kimlikli bir kesim yok.`,
  }),
  bad_minute: (value: string) => ({
    en: `minute ${quoted(value)} is not a date and time such as 2027-01-06T05:14:00Z or 06.01.2027 08:14.`,
    tr: `minute değeri ${quoted(value)}, 2027-01-06T05:14:00Z ya da 06.01.2027 08:14 gibi bir tarih ve saat değil.`,
  }),
  ambiguous_minute: (value: string) => ({
    en: `minute ${quoted(value)} is ambiguous: day and month could be swapped, or the clocks changed then. Write it like 2027-01-06T05:14:00Z.`,
    tr: `minute değeri ${quoted(value)} belirsiz: gün ile ay karışabilir ya da o sırada saatler değişmiş. 2027-01-06T05:14:00Z biçiminde yazın.`,
  }),
  future_minute: (value: string) => ({
    en: `minute ${quoted(value)} is in the future. Check the sender's clock and time zone.`,
    tr: `minute değeri ${quoted(value)} gelecekte. Göndericinin saatini ve saat dilimini denetleyin.`,
  }),
  expired_minute: (value: string) => ({
    en: `minute ${quoted(value)} is older than the history that is kept.`,
    tr: `minute değeri ${quoted(value)} saklanan geçmişten daha eski.`,
  }),
  bad_speed: (value: string) => ({
    en: `speed_kmh ${quoted(value)} is not a speed from 0 to ${MAX_SPEED_KMH}.`,
    tr: `speed_kmh değeri ${quoted(value)}, 0 ile ${MAX_SPEED_KMH} arasında bir hız değil.`,
  }),
  bad_coverage: (value: string) => ({
    en: `coverage ${quoted(value)} is not a number from 0 to 1.`,
    tr: `coverage değeri ${quoted(value)}, 0 ile 1 arasında bir sayı değil.`,
  }),
  bad_sample_count: (value: string) => ({
    en: `sample_count ${quoted(value)} is not a whole number of 0 or more.`,
    tr: `sample_count değeri ${quoted(value)}, 0 ya da daha büyük bir tam sayı değil.`,
  }),
};
