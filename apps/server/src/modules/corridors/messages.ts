// What the server says about corridors.
import type { Phrase } from '@traffic/core/text';

export const messages = {
  notFound: { en: 'There is no such corridor', tr: 'Böyle bir koridor yok' },
  tooMany: (most: number): Phrase => ({
    en: `A municipality can have at most ${most} corridors`,
    tr: `Bir belediyenin en fazla ${most} koridoru olabilir`,
  }),
  unknownJunction: { en: 'One of the junctions no longer exists', tr: 'Kavşaklardan biri artık yok' },
  listedTwice: (name: string): Phrase => ({ en: `“${name}” is listed twice`, tr: `“${name}” iki kez yazılmış` }),
  tooFarApart: (one: string, other: string, mostKm: number): Phrase => ({
    en: `“${one}” and “${other}” are more than ${mostKm} km apart; check the order`,
    tr: `“${one}” ile “${other}” arası ${mostKm} km’den fazla; sıralamayı denetleyin`,
  }),
  alreadyCoordinated: (junction: string, corridor: string): Phrase => ({
    en: `“${junction}” already follows the corridor “${corridor}”; switch that off first`,
    tr: `“${junction}” zaten “${corridor}” koridoruna bağlı çalışıyor; önce onu kapatın`,
  }),
  tooFewControllers: {
    en: 'Coordination needs two junctions with a controller and a confirmed plan',
    tr: 'Koordinasyon için kontrol cihazı ve onaylı planı olan iki kavşak gerekir',
  },
  changedMeanwhile: (who: string, what: Phrase): Phrase => ({
    en: `${who} has just changed this corridor: ${what.en}`,
    tr: `${who} bu koridoru az önce değiştirdi: ${what.tr}`,
  }),
  usedBy: (name: string): Phrase => ({ en: `the corridor “${name}”`, tr: `“${name}” koridoru` }),

  added: (name: string): Phrase => ({ en: `Added the corridor “${name}”`, tr: `“${name}” koridoru eklendi` }),
  changed: (name: string): Phrase => ({ en: `Changed the corridor “${name}”`, tr: `“${name}” koridoru değiştirildi` }),
  deleted: (name: string): Phrase => ({ en: `Deleted the corridor “${name}”`, tr: `“${name}” koridoru silindi` }),
  switched: (name: string, on: boolean, reason: string): Phrase => ({
    en: `Switched coordination of “${name}” ${on ? 'on' : 'off'}: ${reason}`,
    tr: `“${name}” koordinasyonu ${on ? 'açıldı' : 'kapatıldı'}: ${reason}`,
  }),

  takesNoTiming: { en: 'Its controller takes no timings', tr: 'Kontrol cihazı süre komutu almıyor' },
  cycleDoesNotFit: { en: 'Its plan cannot run the common cycle', tr: 'Planı ortak devre süresine uymuyor' },
  overridden: { en: 'Overridden for now', tr: 'Şu an başka bir komut geçerli' },
  noRoad: { en: 'No road is mapped from the junction before', tr: 'Önceki kavşaktan gelen bir yol haritada yok' },
};
