// The timeline, alerts and refusals of incidents and planned works.
import { incidentTypeNames, type IncidentType } from '@traffic/core/incidents';
import type { Phrase } from '@traffic/core/text';

export const messages = {
  detected: { en: 'Detected from floating car data', tr: 'Araç konum verisinden tespit edildi' },
  posted: { en: 'Posted by an outside detector', tr: 'Harici bir dedektör bildirdi' },
  reported: (by: string): Phrase => ({ en: `Reported by ${by}`, tr: `${by} bildirdi` }),
  acknowledged: (by: string): Phrase => ({ en: `Acknowledged by ${by}`, tr: `${by} teslim aldı` }),
  noted: (by: string): Phrase => ({ en: `Note from ${by}`, tr: `${by} not ekledi` }),
  resolved: (by: string): Phrase => ({ en: `Resolved by ${by}`, tr: `${by} çözüldü olarak kapattı` }),
  falseAlarm: (by: string): Phrase => ({
    en: `Marked as a false alarm by ${by}`,
    tr: `${by} yanlış alarm olarak işaretledi`,
  }),
  severityMoved: (from: number, to: number): Phrase => ({
    en: `Severity ${to > from ? 'rose' : 'fell'} from ${from} to ${to}`,
    tr: `Şiddet ${from} iken ${to} oldu`,
  }),
  looksCleared: { en: 'Looks cleared', tr: 'Yol açılmış görünüyor' },
  queueReturned: { en: 'The queue has come back', tr: 'Kuyruk yeniden oluştu' },

  corrected: (by: string, changes: Phrase[]): Phrase => ({
    en: `Corrected by ${by}: ${changes.map(({ en }) => en).join(', ')}`,
    tr: `${by} düzeltti: ${changes.map(({ tr }) => tr).join(', ')}`,
  }),
  newType: (type: IncidentType): Phrase => ({
    en: `type ${incidentTypeNames[type].en.toLowerCase()}`,
    tr: `tür ${incidentTypeNames[type].tr.toLocaleLowerCase('tr')}`,
  }),
  newSeverity: (from: number, to: number): Phrase => ({
    en: `severity ${from} to ${to}`,
    tr: `şiddet ${from} yerine ${to}`,
  }),
  newPlace: (place: Phrase): Phrase => ({ en: `moved to ${place.en}`, tr: `yeni yer ${place.tr}` }),
  newQueue: (queueM: number): Phrase => ({ en: `queue ${queueM} m`, tr: `kuyruk ${queueM} m` }),

  raisedTitle: (type: IncidentType, severity: number): Phrase => ({
    en: `${incidentTypeNames[type].en}, severity ${severity}`,
    tr: `${incidentTypeNames[type].tr}, şiddet ${severity}`,
  }),
  worsenedTitle: (type: IncidentType, severity: number): Phrase => ({
    en: `${incidentTypeNames[type].en}: severity now ${severity}`,
    tr: `${incidentTypeNames[type].tr}: şiddet ${severity} oldu`,
  }),
  clearedTitle: (type: IncidentType): Phrase => ({
    en: `${incidentTypeNames[type].en}: looks cleared`,
    tr: `${incidentTypeNames[type].tr}: yol açılmış görünüyor`,
  }),
  atPlace: (what: Phrase, place: Phrase): Phrase => ({
    en: `${what.en} (${place.en})`,
    tr: `${what.tr} (${place.tr})`,
  }),

  noSuchIncident: { en: 'There is no such incident.', tr: 'Böyle bir olay yok.' },
  onsetTooOld: { en: 'onsetEstimateAt is over a year ago.', tr: 'onsetEstimateAt bir yıldan eski.' },
  changedMeanwhile: ({ en, tr }: Phrase): Phrase => ({
    en: `This incident has changed since you looked. ${en.replace(/\.$/, '')}.`,
    tr: `Bu olay siz baktıktan sonra değişti. ${tr.replace(/\.$/, '')}.`,
  }),
  alreadyClosed: ({ en, tr }: Phrase): Phrase => ({
    en: `This incident is closed. ${en.replace(/\.$/, '')}.`,
    tr: `Bu olay kapandı. ${tr.replace(/\.$/, '')}.`,
  }),
  alreadyOpenHere: {
    en: 'An incident is already open at this spot. Open it to correct it or add a note.',
    tr: 'Bu noktada zaten açık bir olay var. Düzeltmek veya not eklemek için onu açın.',
  },
  segmentDeleted: { en: 'That road has been deleted.', tr: 'Bu yol silinmiş.' },
  openIncident: (place: Phrase): Phrase => ({
    en: `the open incident on ${place.en}`,
    tr: `${place.tr} üzerindeki açık olay`,
  }),

  works: (title: string): Phrase => ({ en: `the planned works “${title}”`, tr: `“${title}” planlı çalışması` }),
  worksEntered: (title: string): Phrase => ({
    en: `Entered the planned works “${title}”`,
    tr: `“${title}” planlı çalışması girildi`,
  }),
  worksChanged: (title: string): Phrase => ({
    en: `Changed the planned works “${title}”`,
    tr: `“${title}” planlı çalışması değiştirildi`,
  }),
  worksRemoved: (title: string): Phrase => ({
    en: `Removed the planned works “${title}”`,
    tr: `“${title}” planlı çalışması kaldırıldı`,
  }),
  worksChangedMeanwhile: (who: string): Phrase => ({
    en: `${who} has changed these works since you looked. Saving again replaces that change.`,
    tr: `${who} bu çalışmayı siz baktıktan sonra değiştirdi. Yeniden kaydederseniz o değişiklik silinir.`,
  }),
  noSuchWorks: { en: 'These works are over or have been removed.', tr: 'Bu çalışma bitmiş ya da kaldırılmış.' },
  worksEndTooEarly: {
    en: 'The works must end after they start, and in the future.',
    tr: 'Çalışmanın bitişi başlangıcından sonra ve gelecekte olmalı.',
  },
};
