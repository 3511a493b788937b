// What the platform says when it refuses.
import { Refusal, verbatim, type Phrase } from '@traffic/core/text';

export const messages = {
  signInAgain: { en: 'Your session has ended. Sign in again', tr: 'Oturumunuz sona erdi. Yeniden giriş yapın' },
  badKey: { en: 'The key is missing, wrong or revoked', tr: 'Anahtar eksik, yanlış veya iptal edilmiş' },
  keyForUser: {
    en: 'This address needs the token of a signed-in user, not a key',
    tr: 'Bu adres için anahtar değil, giriş yapmış bir kullanıcının belirteci gerekir',
  },
  needsJson: {
    en: 'Send the body as JSON, with the header Content-Type: application/json',
    tr: 'Gövdeyi JSON olarak, Content-Type: application/json başlığıyla gönderin',
  },
  notAllowed: { en: 'Your role may not do this', tr: 'Rolünüzün buna yetkisi yok' },
  notFound: { en: 'There is no such record', tr: 'Böyle bir kayıt yok' },
  noSuchAddress: { en: 'There is nothing at this address', tr: 'Bu adreste bir şey yok' },
  tooManyRequests: { en: 'Too many requests. Try again shortly', tr: 'Çok fazla istek. Birazdan yeniden deneyin' },
  tooLarge: (limitBytes: number): Phrase => ({
    en: `The request is larger than the limit of ${Math.round(limitBytes / 2 ** 20)} MB`,
    tr: `İstek, ${Math.round(limitBytes / 2 ** 20)} MB sınırından büyük`,
  }),
  tooDeep: (levels: number): Phrase => ({
    en: `The request is nested more than ${levels} levels deep`,
    tr: `İstek ${levels} düzeyden fazla iç içe`,
  }),
  malformed: (cause: string): Phrase => ({
    en: `The request could not be read: ${cause}`,
    tr: `İstek okunamadı: ${cause}`,
  }),
  keyReused: {
    en: 'This idempotency key was used for a different request',
    tr: 'Bu tekrar anahtarı başka bir istek için kullanıldı',
  },
  databaseAway: {
    en: 'The database is not answering. Try again shortly',
    tr: 'Veritabanı yanıt vermiyor. Birazdan yeniden deneyin',
  },
  diskFull: {
    en: 'The server’s disk is full, so nothing was saved',
    tr: 'Sunucunun diski dolu olduğu için hiçbir şey kaydedilmedi',
  },
  brokerAway: {
    en: 'The device broker is not answering. Try again shortly',
    tr: 'Cihaz aracısı yanıt vermiyor. Birazdan yeniden deneyin',
  },
  changingOwner: {
    en: 'The service is starting. Try again in a few seconds',
    tr: 'Hizmet başlatılıyor. Birkaç saniye sonra yeniden deneyin',
  },
  fault: {
    en: 'Something went wrong on the server. The fault has been logged',
    tr: 'Sunucuda bir sorun oluştu. Hata kayda alındı',
  },
};

/** The record, or a 404. */
export function found<Item>(item: Item | null | undefined): Item {
  if (item == null) throw new Refusal('not_found', messages.notFound);
  return item;
}

/** A reason not to start. Only whoever runs the command reads it, and the command speaks English. */
export const cannotStart = (reason: string): Refusal => new Refusal('invalid', verbatim(reason));
