// Why a signal plan is refused.
import type { Phrase } from '../text';

const timeNames = {
  greenSec: { en: 'green', tr: 'yeşil süresi' },
  minGreenSec: { en: 'minimum green', tr: 'en kısa yeşil' },
  maxGreenSec: { en: 'maximum green', tr: 'en uzun yeşil' },
  yellowSec: { en: 'yellow', tr: 'sarı süresi' },
  allRedSec: { en: 'all-red', tr: 'tüm kırmızı süresi' },
  pedestrianClearanceSec: { en: 'pedestrian clearance', tr: 'yaya boşaltma süresi' },
};
export type PhaseTime = keyof typeof timeNames;

const inPhase = (phase: string, en: string, tr: string): Phrase => ({
  en: `Phase “${phase}”: ${en}`,
  tr: `“${phase}” fazı: ${tr}`,
});

export const messages = {
  phaseCount: (most: number): Phrase => ({
    en: `A plan needs 2 to ${most} phases`,
    tr: `Bir planda 2 ile ${most} arasında faz olmalı`,
  }),
  groupCount: (most: number): Phrase => ({
    en: `A plan needs 1 to ${most} signal groups`,
    tr: `Bir planda 1 ile ${most} arasında sinyal grubu olmalı`,
  }),
  badConflict: {
    en: 'Each row of the conflict table must name two different signal groups of this plan',
    tr: 'Çakışma tablosunun her satırı bu plandaki iki farklı sinyal grubunu göstermeli',
  },
  badOffset: {
    en: 'The offset must be a whole number of seconds, 0 or more',
    tr: 'Ofset, 0 veya daha büyük bir tam saniye olmalı',
  },
  greenCount: (phases: number): Phrase => ({
    en: `Give one green time for each of the ${phases} phases`,
    tr: `${phases} fazın her biri için bir yeşil süresi girin`,
  }),
  badApproach: (group: string): Phrase => ({
    en: `Signal group “${group}” must control one of the junction’s approaches`,
    tr: `“${group}” sinyal grubu kavşağın yaklaşım kollarından birine ait olmalı`,
  }),
  neverGreen: (group: string): Phrase => ({
    en: `Signal group “${group}” is green in no phase`,
    tr: `“${group}” sinyal grubu hiçbir fazda yeşil yanmıyor`,
  }),
  timeOutOfRange: (phase: string, time: PhaseTime, lowSec: number, highSec: number) =>
    inPhase(
      phase,
      `${timeNames[time].en} must be a whole number from ${lowSec} to ${highSec} s`,
      `${timeNames[time].tr} ${lowSec} ile ${highSec} sn arasında bir tam sayı olmalı`,
    ),
  emptyPhase: (phase: string) => inPhase(phase, 'no signal group is green', 'yeşil yanan sinyal grubu yok'),
  unknownGroup: (phase: string) =>
    inPhase(
      phase,
      'a signal group is listed twice or is not in the plan',
      'bir sinyal grubu iki kez yazılmış ya da planda yok',
    ),
  conflictingGreens: (phase: string, one: string, other: string) =>
    inPhase(
      phase,
      `“${one}” and “${other}” conflict, so both cannot have a protected green`,
      `“${one}” ile “${other}” çakışıyor; ikisine birden korumalı yeşil verilemez`,
    ),
  longWait: (phase: string, group: string, waitSec: number, mostSec: number) =>
    inPhase(
      phase,
      `“${group}” would wait ${waitSec} s for this green; the limit is ${mostSec} s`,
      `“${group}” bu yeşil için ${waitSec} sn bekler; sınır ${mostSec} sn`,
    ),
};
