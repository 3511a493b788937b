// What the server says about junctions under control.
import type { ControlObstacle } from '@traffic/contract/junctions';
import type { BaseMode } from '@traffic/core/claims';
import type { SetAsideSensor } from '@traffic/core/signals';
import type { Phrase } from '@traffic/core/text';

const modeNames: Record<BaseMode, Phrase> = {
  adaptive: { en: 'adaptive', tr: 'uyarlamalı moda' },
  fixed: { en: 'the fixed plan', tr: 'sabit plana' },
};

const sensorNames: Record<SetAsideSensor['sensor'], Phrase> = {
  tracked: { en: 'camera or radar', tr: 'kamera veya radar' },
  loops: { en: 'loop', tr: 'loop dedektörü' },
};
const sensorTroubles: Record<SetAsideSensor['reason'], Phrase> = {
  silent: { en: 'is silent', tr: 'veri göndermiyor' },
  stuck: { en: 'is stuck', tr: 'takılı kaldı' },
  chattering: { en: 'is chattering', tr: 'düzensiz sayıyor' },
};

export const obstacles: Record<ControlObstacle, Phrase> = {
  no_controller: { en: 'No controller is attached', tr: 'Bağlı bir kontrol cihazı yok' },
  draft_plan: { en: 'Its plan is still a draft', tr: 'Planı henüz taslak' },
  no_contact: { en: 'There is no contact with its controller', tr: 'Kontrol cihazıyla bağlantı yok' },
  fault: { en: 'Its controller reports a fault', tr: 'Kontrol cihazı arıza bildiriyor' },
  local_control: { en: 'It is being run from the cabinet', tr: 'Kabinden elle yönetiliyor' },
};

export const messages = {
  notFound: { en: 'There is no such junction', tr: 'Böyle bir kavşak yok' },
  noSuchPlan: { en: 'This junction has no such plan', tr: 'Bu kavşakta böyle bir plan yok' },
  noSuchPhase: { en: 'The plan has no such phase', tr: 'Planda böyle bir faz yok' },
  changed: { en: 'This junction has just changed', tr: 'Bu kavşak az önce değişti' },
  changedMeanwhile: (who: string | null, what: Phrase): Phrase => ({
    en: `This junction has just changed${who ? ` (${who})` : ''}: ${what.en}`,
    tr: `Bu kavşak az önce değişti${who ? ` (${who})` : ''}: ${what.tr}`,
  }),
  cannotHold: (obstacle: ControlObstacle): Phrase => ({
    en: `This junction cannot be held. ${obstacles[obstacle].en}`,
    tr: `Bu kavşak bekletilemez. ${obstacles[obstacle].tr}`,
  }),
  holdTooLong: (minutes: number): Phrase => ({
    en: `The cabinet of this junction allows a hold of at most ${minutes} min`,
    tr: `Bu kavşağın kabini en fazla ${minutes} dk bekletmeye izin veriyor`,
  }),
  notOffered: { en: 'The controller of this junction cannot do that', tr: 'Bu kavşağın kontrol cihazı bunu yapamıyor' },
  planIsDraft: {
    en: 'A supervisor has to confirm that plan first',
    tr: 'Önce bir amirin bu planı onaylaması gerekiyor',
  },
  planIsInUse: { en: 'This plan is in use; choose another first', tr: 'Bu plan kullanımda; önce başka bir plan seçin' },
  planIsOverridden: {
    en: 'The plan cannot change during a manual hold or an emergency priority',
    tr: 'Elle bekletme veya acil durum önceliği sürerken plan değiştirilemez',
  },
  tooManyPlans: (most: number): Phrase => ({
    en: `A junction can have at most ${most} plans`,
    tr: `Bir kavşağın en fazla ${most} planı olabilir`,
  }),
  badLanes: {
    en: 'Give lanes for every approach, each leading to its own signal groups and lanes',
    tr: 'Her kol için şeritleri girin; her şerit kendi kolunun sinyal gruplarına ve şeritlerine bağlanmalı',
  },
  overriddenAt: (name: string): Phrase => ({
    en: `“${name}” is under a hold, a strategy or a priority; end that first`,
    tr: `“${name}” kavşağında bekletme, strateji veya öncelik sürüyor; önce onu sonlandırın`,
  }),
  anOverride: { en: 'a hold, a strategy or a priority in force', tr: 'süren bir bekletme, strateji veya öncelik' },

  switched: (name: string, mode: BaseMode, reason: string): Phrase => ({
    en: `Switched ${name} to ${modeNames[mode].en}: ${reason}`,
    tr: `${name} ${modeNames[mode].tr} alındı: ${reason}`,
  }),
  held: (name: string, phase: string, minutes: number, reason: string): Phrase => ({
    en: `Held ${name} on “${phase}” for ${minutes} min: ${reason}`,
    tr: `${name}, “${phase}” fazında ${minutes} dk bekletmeye alındı: ${reason}`,
  }),
  holdExpired: (name: string): Phrase => ({
    en: `The hold at ${name} ran out; back to adaptive`,
    tr: `${name} kavşağındaki bekletme süresi doldu; uyarlamalı moda dönüldü`,
  }),
  retimed: (name: string, plan: string, greensSec: number[], reason: string): Phrase => ({
    en: `Set ${name} to “${plan}” with greens of ${greensSec.join(' / ')} s: ${reason}`,
    tr: `${name}, ${greensSec.join(' / ')} sn yeşille “${plan}” planına alındı: ${reason}`,
  }),
  claimed: (name: string): Phrase => ({
    en: `An incident’s strategy began shaping the greens at ${name}`,
    tr: `Bir olay stratejisi ${name} kavşağının yeşil sürelerini düzenlemeye başladı`,
  }),
  released: (name: string): Phrase => ({
    en: `An incident’s strategy let go of ${name}`,
    tr: `Bir olay stratejisi ${name} kavşağını bıraktı`,
  }),
  planAdded: (name: string, plan: string): Phrase => ({
    en: `Added the draft “${plan}” to ${name}`,
    tr: `${name} kavşağına “${plan}” taslağı eklendi`,
  }),
  planSaved: (name: string, plan: string): Phrase => ({
    en: `Changed the plan “${plan}” of ${name}`,
    tr: `${name} kavşağının “${plan}” planı değiştirildi`,
  }),
  planConfirmed: (name: string, plan: string): Phrase => ({
    en: `Confirmed the plan “${plan}” of ${name}`,
    tr: `${name} kavşağının “${plan}” planı onaylandı`,
  }),
  planRemoved: (name: string, plan: string): Phrase => ({
    en: `Deleted the plan “${plan}” of ${name}`,
    tr: `${name} kavşağının “${plan}” planı silindi`,
  }),

  setAside: (approach: Phrase, { sensor, reason }: SetAsideSensor): Phrase => ({
    en: `${approach.en}: the ${sensorNames[sensor].en} ${sensorTroubles[reason].en}, and is set aside`,
    tr: `${approach.tr}: ${sensorNames[sensor].tr} ${sensorTroubles[reason].tr}; dikkate alınmıyor`,
  }),
};
