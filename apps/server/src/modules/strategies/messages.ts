// The timeline, alerts and refusals of strategies.
import { APPLY_DEADLINE_SEC } from '@traffic/contract/strategies';
import { strategyNames, type StrategyType } from '@traffic/core/incidents';
import type { Phrase } from '@traffic/core/text';

/** A sentence that begins with the strategy's name. */
const about = (type: StrategyType, en: string, tr: string): Phrase => ({
  en: `${strategyNames[type].en} ${en}`,
  tr: `${strategyNames[type].tr}${tr}`,
});
const listed = (names: string[]) => [...new Set(names)].join(', ');

export const messages = {
  chosen: (type: StrategyType, by: string) => about(type, `chosen by ${by}`, `, ${by} tarafından seçildi`),
  applied: (type: StrategyType, by: string) => about(type, `applied by ${by}`, `, ${by} tarafından uygulandı`),
  rejected: (type: StrategyType, by: string) => about(type, `rejected by ${by}`, `, ${by} tarafından reddedildi`),
  endedBy: (type: StrategyType, by: string) => about(type, `ended by ${by}`, `, ${by} tarafından sonlandırıldı`),
  endedWithIncident: (type: StrategyType) => about(type, 'ended with the incident', ' olayla birlikte sona erdi'),
  replaced: (type: StrategyType) => about(type, 'replaced by the new strategy', ' yerini yeni stratejiye bıraktı'),
  active: (type: StrategyType) => about(type, 'is active', ' devrede'),
  failed: (type: StrategyType) => about(type, 'failed', ' uygulanamadı'),
  deviceLost: (type: StrategyType) => about(type, 'has lost a device', ' bir cihazını kaybetti'),
  stillActive: (type: StrategyType, hours: number) =>
    about(type, `has been active for ${hours} ${hours === 1 ? 'hour' : 'hours'}`, ` ${hours} saattir devrede`),
  because: (what: Phrase, cause: Phrase): Phrase => ({ en: `${what.en}: ${cause.en}`, tr: `${what.tr}: ${cause.tr}` }),

  refusedBy: (names: string[]): Phrase => ({
    en: `${listed(names)} refused the order`,
    tr: `${listed(names)} komutu reddetti`,
  }),
  silent: (names: string[]): Phrase => ({
    en: `${listed(names)} did not confirm within ${APPLY_DEADLINE_SEC} s`,
    tr: `${listed(names)} ${APPLY_DEADLINE_SEC} sn içinde onay vermedi`,
  }),
  droppedOut: (names: string[]): Phrase => ({
    en: `${listed(names)} no longer confirms the strategy`,
    tr: `${listed(names)} stratejiyi artık onaylamıyor`,
  }),
  cameBack: (names: string[]): Phrase => ({
    en: `${listed(names)} follows the strategy again`,
    tr: `${listed(names)} stratejiyi yeniden uyguluyor`,
  }),

  proposalChanged: {
    en: 'The proposal has changed since you opened it, and nothing was applied. Check it and apply again.',
    tr: 'Öneri siz açtıktan sonra değişti ve hiçbir şey uygulanmadı. Kontrol edip yeniden uygulayın.',
  },
  nothingOnOffer: {
    en: 'No strategy is on offer for this incident. Use Change strategy to see why.',
    tr: 'Bu olay için önerilen bir strateji yok. Nedenini görmek için stratejiyi değiştirin.',
  },
  stillApplying: (by: string): Phrase => ({
    en: `${by} is already applying a strategy here. Wait for it, or end it.`,
    tr: `${by} burada zaten bir strateji uyguluyor. Sonucunu bekleyin ya da sonlandırın.`,
  }),
  nothingToEnd: { en: 'This incident has no strategy to end.', tr: 'Bu olayda sonlandırılacak bir strateji yok.' },
  limitOutOfRange: ({ min, max }: { min: number; max: number }): Phrase => ({
    en: `The signs and the posted limit here allow ${min} to ${max} km/h.`,
    tr: `Buradaki levhalar ve hız sınırı ${min} ile ${max} km/sa arasına izin veriyor.`,
  }),
};
