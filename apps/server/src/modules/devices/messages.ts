// What the server says about field devices.
import type { DeviceFault, Order, RefusalReason, SignalRequest } from '@traffic/contract/field';
import { verbatim, type Phrase } from '@traffic/core/text';

const refusals: Record<RefusalReason, Phrase> = {
  expired: {
    en: 'The command had expired; check its clock',
    tr: 'Komutun süresi dolmuştu; cihazın saatini denetleyin',
  },
  stale_epoch: { en: 'It follows another server', tr: 'Başka bir sunucuyu izliyor' },
  unknown_plan: { en: 'It holds another plan', tr: 'Cihazda başka bir plan yüklü' },
  unsafe: { en: 'It judged the command unsafe', tr: 'Komutu güvenli bulmadı' },
  unsupported: { en: 'It cannot do that', tr: 'Bu komutu desteklemiyor' },
  local_control: { en: 'It is under local control', tr: 'Yerel kumandada' },
  fault: { en: 'It has a fault', tr: 'Arızalı' },
};

export const describeRefusal = ({ reason, detail }: { reason: RefusalReason; detail?: string }): Phrase =>
  detail ? { en: `${refusals[reason].en}: ${detail}`, tr: `${refusals[reason].tr}: ${detail}` } : refusals[reason];

export const describeFaults = (faults: DeviceFault[]): Phrase =>
  verbatim(faults.map(({ code, detail }) => detail || code).join('; '));

function describeRequest(request: SignalRequest | null): Phrase {
  switch (request?.kind) {
    case undefined:
      return { en: 'Its own fixed plan', tr: 'Kendi sabit planı' };
    case 'phase':
      return { en: 'Adaptive control', tr: 'Uyarlamalı kontrol' };
    case 'hold':
      return { en: `Hold phase ${request.phase + 1}`, tr: `${request.phase + 1}. fazda beklet` };
    case 'priority':
      return { en: `Priority for approach ${request.approach + 1}`, tr: `${request.approach + 1}. kola öncelik` };
    case 'timing': {
      const [greens, offsetSec] = [request.timing.greensSec.join(' / '), request.timing.offsetSec];
      return { en: `Greens ${greens} s, offset ${offsetSec} s`, tr: `Yeşiller ${greens} sn, ofset ${offsetSec} sn` };
    }
  }
}

export function describeOrder(order: Order | undefined): Phrase {
  const blank = { en: 'Blank', tr: 'Boş' };
  switch (order?.type) {
    case undefined:
      return { en: 'No command', tr: 'Komut yok' };
    case 'plan':
      return { en: 'Store the signal plan', tr: 'Sinyal planını yükle' };
    case 'control':
      return describeRequest(order.request);
    case 'limit':
      return order.limitKmh === null ? blank : { en: `${order.limitKmh} km/h`, tr: `${order.limitKmh} km/sa` };
    case 'message':
      return order.text === null ? blank : verbatim(`“${order.text}”`);
  }
}

export const messages = {
  notFound: { en: 'There is no such device', tr: 'Böyle bir cihaz yok' },
  tooMany: (most: number): Phrase => ({
    en: `A municipality can have at most ${most} devices`,
    tr: `Bir belediyenin en fazla ${most} cihazı olabilir`,
  }),
  needsJunction: { en: 'Choose the junction that it belongs to', tr: 'Bağlı olduğu kavşağı seçin' },
  needsSegment: { en: 'Choose the road that the sign stands on', tr: 'Panonun bulunduğu yolu seçin' },
  noSuchApproach: { en: 'The junction has no such approach', tr: 'Kavşakta böyle bir kol yok' },
  hasController: (name: string): Phrase => ({
    en: `This junction already has the controller “${name}”`,
    tr: `Bu kavşağın zaten bir kontrol cihazı var: “${name}”`,
  }),
  kindIsFixed: {
    en: 'The kind and protocol of a device cannot change; add a new device instead',
    tr: 'Cihazın türü ve protokolü değiştirilemez; yeni bir cihaz ekleyin',
  },
  wrongProtocol: {
    en: 'That protocol does not serve this kind of device',
    tr: 'Bu protokol bu cihaz türünü desteklemiyor',
  },
  noCredential: {
    en: 'Devices of this protocol have no secret',
    tr: 'Bu protokoldeki cihazların gizli anahtarı olmaz',
  },
  claimed: (name: string): Phrase => ({
    en: `“${name}” is in use by a strategy; end the strategy first`,
    tr: `“${name}” bir strateji tarafından kullanılıyor; önce stratejiyi sonlandırın`,
  }),
  changedMeanwhile: (who: string, what: Phrase): Phrase => ({
    en: `This device has just changed (${who}): ${what.en}`,
    tr: `Bu cihaz az önce değişti (${who}): ${what.tr}`,
  }),
  usedBy: (name: string): Phrase => ({ en: `the device “${name}”`, tr: `“${name}” cihazı` }),

  added: (name: string): Phrase => ({ en: `Added the device “${name}”`, tr: `“${name}” cihazı eklendi` }),
  changed: (name: string): Phrase => ({ en: `Changed the device “${name}”`, tr: `“${name}” cihazı değiştirildi` }),
  deleted: (name: string): Phrase => ({ en: `Deleted the device “${name}”`, tr: `“${name}” cihazı silindi` }),
  secretIssued: (name: string): Phrase => ({
    en: `Issued a new secret for “${name}”`,
    tr: `“${name}” için yeni gizli anahtar verildi`,
  }),
  secretRevoked: (name: string): Phrase => ({
    en: `Revoked the secret of “${name}”`,
    tr: `“${name}” cihazının gizli anahtarı iptal edildi`,
  }),

  title: {
    no_contact: (name: string): Phrase => ({ en: `No contact with ${name}`, tr: `${name} ile bağlantı yok` }),
    fault: (name: string): Phrase => ({ en: `Fault at ${name}`, tr: `${name}: arıza` }),
    major_fault: (name: string): Phrase => ({ en: `Major fault at ${name}`, tr: `${name}: ağır arıza` }),
    recovered: (name: string): Phrase => ({ en: `${name} is working again`, tr: `${name} yeniden çalışıyor` }),
  },
  titleOfMany: {
    no_contact: (count: number): Phrase => ({
      en: `No contact with ${count} devices`,
      tr: `${count} cihazla bağlantı yok`,
    }),
    fault: (count: number): Phrase => ({ en: `Faults at ${count} devices`, tr: `${count} cihazda arıza` }),
    major_fault: (count: number): Phrase => ({
      en: `Major faults at ${count} devices`,
      tr: `${count} cihazda ağır arıza`,
    }),
    recovered: (count: number): Phrase => ({
      en: `${count} devices are working again`,
      tr: `${count} cihaz yeniden çalışıyor`,
    }),
  },
  andMore: (names: string[]): Phrase => ({
    en: `${names.join(', ')} and more`,
    tr: `${names.join(', ')} ve diğerleri`,
  }),
  fallsBack: { en: 'The junction falls back to its own fixed plan', tr: 'Kavşak kendi sabit planına dönüyor' },
  stoppedReporting: { en: 'It has stopped reporting', tr: 'Cihazdan haber alınamıyor' },
  backInContact: { en: 'It is in contact and reports no fault', tr: 'Bağlantı var ve arıza bildirmiyor' },
};
