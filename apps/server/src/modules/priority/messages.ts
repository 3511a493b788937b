// What emergency priority says to people.
import type { PriorityCause } from '@traffic/contract/priority';
import { LONGEST_PRIORITY_SEC, LONGEST_WAIT_SEC } from '@traffic/core/priority';
import type { Phrase } from '@traffic/core/text';

export const messages = {
  callSignTaken: { en: 'Another vehicle has this call sign', tr: 'Bu çağrı adı başka bir araca ait' },
  trackerTaken: (callSign: string): Phrase => ({
    en: `This tracker is already in ${callSign}`,
    tr: `Bu takip cihazı zaten ${callSign} aracında kayıtlı`,
  }),
  changedMeanwhile: {
    en: 'Someone else has changed this vehicle. Check it and save again',
    tr: 'Bu aracı başka biri değiştirdi. Kontrol edip yeniden kaydedin',
  },
  fleetFull: (limit: number): Phrase => ({
    en: `A municipality can have at most ${limit} emergency vehicles`,
    tr: `Bir belediyede en çok ${limit} acil durum aracı olabilir`,
  }),
};

const aboutVehicle = (en: string, tr: string) => (callSign: string) => ({
  en: `${en} ${callSign}`,
  tr: `${callSign} ${tr}`,
});

export const auditLines = {
  created: aboutVehicle('Added emergency vehicle', 'acil durum aracı eklendi'),
  updated: aboutVehicle('Edited emergency vehicle', 'acil durum aracı düzenlendi'),
  deactivated: aboutVehicle('Deactivated emergency vehicle', 'acil durum aracı devre dışı bırakıldı'),
  reactivated: aboutVehicle('Reactivated emergency vehicle', 'acil durum aracı yeniden etkinleştirildi'),
  secret_renewed: aboutVehicle('Issued a new tracker secret for', 'için yeni takip anahtarı verildi'),
  deleted: aboutVehicle('Deleted emergency vehicle', 'acil durum aracı silindi'),
};

export const grantedTitle = { en: 'Emergency priority granted', tr: 'Acil durum önceliği verildi' };

/** The endings that an operator should hear of. */
export const problemTitles: Partial<Record<PriorityCause, Phrase>> = {
  time_limit: {
    en: `Priority ended after ${LONGEST_PRIORITY_SEC} s: the vehicle has not passed`,
    tr: `Öncelik ${LONGEST_PRIORITY_SEC} sn sonra bitti: araç geçemedi`,
  },
  waited_too_long: {
    en: `No priority within ${LONGEST_WAIT_SEC} s: another vehicle had it`,
    tr: `${LONGEST_WAIT_SEC} sn içinde öncelik verilemedi: sıra başka araçtaydı`,
  },
  no_contact: { en: 'No priority: no contact with the controller', tr: 'Öncelik yok: kontrol cihazıyla bağlantı yok' },
  fault: { en: 'No priority: the controller has a fault', tr: 'Öncelik yok: kontrol cihazı arızalı' },
  local_control: { en: 'No priority: the junction is under local control', tr: 'Öncelik yok: kavşak yerel kontrolde' },
  unsupported: {
    en: 'No priority: the controller is not set up to give it from this direction',
    tr: 'Öncelik yok: kontrol cihazı bu yön için ayarlı değil',
  },
};

export const vehicleAt = (callSign: string, junctionName: string): Phrase => ({
  en: `${callSign} at ${junctionName}`,
  tr: `${callSign}, ${junctionName}`,
});
