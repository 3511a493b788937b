// What the network module says to people.
import { roadLabel } from '@traffic/core/graph';
import { networkLimits } from '@traffic/core/network';
import type { Phrase } from '@traffic/core/text';

const NAMED_USERS = 5;

function listed(users: Phrase[]): Phrase {
  const list = (language: keyof Phrase) => {
    const names = [...new Set(users.map((user) => user[language]))];
    return (
      names.slice(0, NAMED_USERS).join(', ') + (names.length > NAMED_USERS ? ` (+${names.length - NAMED_USERS})` : '')
    );
  };
  return { en: list('en'), tr: list('tr') };
}

const segmentsOf = (count: number, roadName: string): Phrase => ({
  en: `${count} ${count === 1 ? 'segment' : 'segments'} of ${roadLabel(roadName).en}`,
  tr: `${roadLabel(roadName).tr}, ${count} kesim`,
});

export const junctionNamed = (name: string): Phrase => ({ en: `junction ${name}`, tr: `${name} kavşağı` });

export const refusals = {
  roadInUse: (users: Phrase[]): Phrase => ({
    en: `This road cannot be deleted while it is used by ${listed(users).en}.`,
    tr: `Bu yol kullanımda olduğu için silinemez: ${listed(users).tr}.`,
  }),
  junctionInUse: (users: Phrase[]): Phrase => ({
    en: `This junction cannot be deleted while it is used by ${listed(users).en}.`,
    tr: `Bu kavşak kullanımda olduğu için silinemez: ${listed(users).tr}.`,
  }),
  approachesInUse: (users: Phrase[]): Phrase => ({
    en: `The junction cannot be moved, nor its approaches changed, while they are used by ${listed(users).en}.`,
    tr: `Kavşak taşınamaz ve yaklaşımları değiştirilemez, çünkü kullanımda: ${listed(users).tr}.`,
  }),
  importRemovesUsed: (users: Phrase[]): Phrase => ({
    en: `The import would remove roads that are used by ${listed(users).en}. Nothing was changed.`,
    tr: `İçe aktarma, kullanımdaki yolları kaldıracaktı: ${listed(users).tr}. Hiçbir şey değişmedi.`,
  }),
  segmentDeleted: { en: 'This segment has been deleted.', tr: 'Bu kesim silinmiş.' },
  junctionChanged: {
    en: 'Someone has changed this junction since you opened it. Open it again.',
    tr: 'Siz açtıktan sonra bu kavşak değiştirilmiş. Yeniden açın.',
  },
  junctionThere: (name: string): Phrase => ({
    en: `There is already a junction here: ${name}.`,
    tr: `Burada zaten bir kavşak var: ${name}.`,
  }),
  junctionNameTaken: { en: 'Another junction has this name.', tr: 'Bu ad başka bir kavşakta kullanılıyor.' },
  tooManyJunctions: {
    en: `A municipality can have at most ${networkLimits.junctions.toLocaleString('en')} junctions.`,
    tr: `Bir belediyede en çok ${networkLimits.junctions.toLocaleString('tr')} kavşak olabilir.`,
  },
  importOutdated: {
    en: 'The network has changed since this preview, so nothing was imported. Upload the file again.',
    tr: 'Bu önizlemeden sonra ağ değiştiği için hiçbir şey aktarılmadı. Dosyayı yeniden yükleyin.',
  },
  importNotReady: {
    en: 'This import has no preview to confirm.',
    tr: 'Bu içe aktarmanın onaylanacak bir önizlemesi yok.',
  },
  importSaving: {
    en: 'An import is being saved. Wait until it is done.',
    tr: 'Bir içe aktarma kaydediliyor. Bitmesini bekleyin.',
  },
  importBroke: {
    en: 'The import could not be finished, and nothing was changed. If the file is large, try a smaller area.',
    tr: 'İçe aktarma tamamlanamadı ve hiçbir şey değişmedi. Dosya büyükse daha küçük bir alan deneyin.',
  },
};

export const auditSummaries = {
  drew: (count: number, name: string): Phrase => ({
    en: `Drew ${segmentsOf(count, name).en}`,
    tr: `Yol çizildi: ${segmentsOf(count, name).tr}`,
  }),
  edited: (count: number, name: string): Phrase => ({
    en: `Edited ${segmentsOf(count, name).en}`,
    tr: `Yol düzenlendi: ${segmentsOf(count, name).tr}`,
  }),
  deleted: (count: number, name: string): Phrase => ({
    en: `Deleted ${segmentsOf(count, name).en}`,
    tr: `Yol silindi: ${segmentsOf(count, name).tr}`,
  }),
  addedJunction: (name: string): Phrase => ({ en: `Added junction ${name}`, tr: `Kavşak eklendi: ${name}` }),
  editedJunction: (name: string): Phrase => ({ en: `Edited junction ${name}`, tr: `Kavşak düzenlendi: ${name}` }),
  deletedJunction: (name: string): Phrase => ({ en: `Deleted junction ${name}`, tr: `Kavşak silindi: ${name}` }),
  imported: (counts: Record<'added' | 'updated' | 'archived' | 'junctionsAdded', number>): Phrase => ({
    en: `Imported a network. Segments added: ${counts.added}, updated: ${counts.updated}, archived: ${counts.archived}. Junctions added: ${counts.junctionsAdded}`,
    tr: `Ağ içe aktarıldı. Eklenen kesim: ${counts.added}, güncellenen: ${counts.updated}, arşivlenen: ${counts.archived}. Eklenen kavşak: ${counts.junctionsAdded}`,
  }),
};
