// The sentences of a proposal.
import type { IncidentType } from '../incidents';
import type { Phrase } from '../text';

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const capital = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const joined = (parts: (string | false)[], by: string) => parts.filter(Boolean).join(by);

const warnings: Record<IncidentType, Phrase> = {
  abandoned: { en: 'LANE BLOCKED AHEAD', tr: 'İLERİDE ŞERİT KAPALI' },
  accident: { en: 'ACCIDENT AHEAD', tr: 'İLERİDE KAZA' },
  roadworks: { en: 'ROAD WORKS AHEAD', tr: 'İLERİDE YOL ÇALIŞMASI' },
  other: { en: 'QUEUE AHEAD', tr: 'İLERİDE YOĞUNLUK' },
};

export const messages = {
  speedLimit: (postedKmh: number, limitKmh: number, signs: number): Phrase => ({
    en: `Slow traffic from ${postedKmh} to ${limitKmh} km/h before the queue, with ${counted(signs, 'sign')}.`,
    tr: `Kuyruktan önce ${signs} levhayla hızı ${postedKmh} km/sa yerine ${limitKmh} km/sa ile sınırlayın.`,
  }),
  alternativeRoute: (road: string, extraMin: number, junctions: number): Phrase => ({
    en: `${joined(
      [
        road ? `Send traffic round by ${road}` : 'Send traffic round by side roads',
        extraMin > 0 ? `about ${extraMin} min longer than usual` : 'about as quick as the usual way',
        junctions > 0 && `with more green at ${counted(junctions, 'junction')}`,
      ],
      ', ',
    )}.`,
    tr: `Trafiği ${joined(
      [
        junctions > 0 && `${junctions} kavşakta yeşili uzatarak`,
        `${road || 'yan yollar'} üzerinden yönlendirin;`,
        extraMin > 0
          ? `yol her zamankinden yaklaşık ${extraMin} dk uzun sürer`
          : 'süre her zamankiyle hemen hemen aynı',
      ],
      ' ',
    )}.`,
  }),
  bottleneck: (holding: number, releasing: number): Phrase => ({
    en: `${capital(
      joined(
        [
          holding > 0 && `hold traffic back at ${counted(holding, 'junction')} before the queue`,
          releasing > 0 && `give more green at the junction after ${holding > 0 ? 'it' : 'the queue'}`,
        ],
        ' and ',
      ),
    )}.`,
    tr: `${capital(
      joined(
        [
          holding > 0 && `kuyruktan önceki ${holding} kavşakta trafiği tutun`,
          releasing > 0 && 'kuyruktan sonraki kavşakta yeşili uzatın',
        ],
        ', ',
      ),
    )}.`,
  }),
  corridor: (name: string, junctions: number, holding: number, releasing: number): Phrase => ({
    en: `${joined(
      [
        `Retime ${counted(junctions, 'junction')} of ${name}`,
        holding > 0 && `holding traffic back at ${holding} before the queue`,
        releasing > 0 && `with more green at ${releasing} after the queue`,
      ],
      ', ',
    )}.`,
    tr: `${joined(
      [
        `${name} üzerindeki ${junctions} kavşağı yeniden zamanlayın`,
        holding > 0 && `kuyruktan önceki ${holding} kavşakta trafiği tutun`,
        releasing > 0 && `kuyruktan sonraki ${releasing} kavşakta yeşili uzatın`,
      ],
      ', ',
    )}.`,
  }),

  signText: (type: IncidentType, road: string): Phrase => ({
    en: `${warnings[type].en} - ${road ? `USE ${road.toUpperCase()}` : 'USE ANOTHER ROUTE'}`,
    tr: `${warnings[type].tr} - ${road ? `ALTERNATİF: ${road.toLocaleUpperCase('tr')}` : 'ALTERNATİF YOLU KULLANIN'}`,
  }),

  limitChange: (beforeKmh: number, afterKmh: number): Phrase => ({
    en: `Limit ${beforeKmh} to ${afterKmh} km/h`,
    tr: `Sınır ${beforeKmh} yerine ${afterKmh} km/sa`,
  }),
  textChange: (before: string | null, after: string): Phrase => ({
    en: `${before ? `“${before}”` : 'Blank'} to “${after}”`,
    tr: `${before ? `“${before}”` : 'Boş ekran'} yerine “${after}”`,
  }),
  greenChange: (
    direction: Phrase,
    beforeSec: number,
    afterSec: number,
    wave?: { cycleSec: number; offsetSec: number },
  ): Phrase => ({
    en: `${capital(direction.en)} green ${beforeSec} s to ${afterSec} s${wave ? `, cycle ${wave.cycleSec} s, offset ${wave.offsetSec} s` : ''}`,
    tr: `${capital(direction.tr)} yeşili ${beforeSec} sn yerine ${afterSec} sn${wave ? `, devre ${wave.cycleSec} sn, ofset ${wave.offsetSec} sn` : ''}`,
  }),
  weightChange: (direction: Phrase, percent: number): Phrase => ({
    en: `${percent < 100 ? 'Less' : 'More'} green ${direction.en} (weight ${percent}%)`,
    tr: `${capital(direction.tr)} için daha ${percent < 100 ? 'az' : 'çok'} yeşil (ağırlık %${percent})`,
  }),

  meetQueueSlower: (limitKmh: number, postedKmh: number): Phrase => ({
    en: `Drivers meet the queue at ${limitKmh} km/h, not ${postedKmh}.`,
    tr: `Sürücüler kuyruğa ${postedKmh} yerine ${limitKmh} km/sa hızla yaklaşır.`,
  }),
  roadClosed: {
    en: 'Almost nothing gets past, so signals can move the queue but not shorten it until the road reopens.',
    tr: 'Neredeyse hiç araç geçemediği için sinyaller, yol açılana kadar kuyruğu kısaltamaz; yalnızca yerini değiştirir.',
  },
  effect: {
    helps: (vehicleMin: number): Phrase => ({
      en: `About ${vehicleMin} vehicle-minutes less delay than doing nothing.`,
      tr: `Müdahale etmemeye göre yaklaşık ${vehicleMin} araç-dakika daha az gecikme.`,
    }),
    neutral: (): Phrase => ({
      en: 'Total delay stays about the same as doing nothing.',
      tr: 'Toplam gecikme, müdahale etmemekle hemen hemen aynı kalır.',
    }),
    harms: (vehicleMin: number): Phrase => ({
      en: `Likely to add delay: about ${vehicleMin} vehicle-minutes more than doing nothing.`,
      tr: `Gecikmeyi artırması bekleniyor: müdahale etmemeye göre yaklaşık ${vehicleMin} araç-dakika fazla.`,
    }),
  },

  noSpeedSign: { en: 'There is no speed sign before the queue.', tr: 'Kuyruktan önce hız levhası yok.' },
  limitAlreadyLowest: (postedKmh: number): Phrase => ({
    en: `The posted limit is ${postedKmh} km/h, and a sign cannot show less than 30.`,
    tr: `Yolun hız sınırı ${postedKmh} km/sa; levhalar 30'un altını gösteremez.`,
  }),
  noMessageSign: { en: 'There is no message sign before the incident.', tr: 'Olaydan önce mesaj levhası yok.' },
  noDetour: {
    en: 'No open road leads round the incident from a message sign.',
    tr: 'Mesaj levhalarından sonra olayın çevresinden dolaşan açık bir yol yok.',
  },
  noJunctionNear: {
    en: 'There is no controlled junction just before or after the queue.',
    tr: 'Kuyruğun hemen öncesinde veya sonrasında kontrol edilen kavşak yok.',
  },
  noRoomOrGreen: {
    en: 'The junctions here have no room for traffic to wait, or no green to move.',
    tr: 'Buradaki kavşaklarda bekleme alanı ya da kaydırılabilecek yeşil süresi yok.',
  },
  notInCorridor: {
    en: 'This road is not in a corridor; bottleneck management takes its place.',
    tr: 'Bu yol bir koridorda değil; yerine darboğaz yönetimi kullanılır.',
  },
  devicesOut: (names: string[]): Phrase => ({
    en: `The devices that it needs cannot take an order now: ${names.join(', ')}.`,
    tr: `Gereken cihazlar şu anda komut alamıyor: ${names.join(', ')}.`,
  }),
};
