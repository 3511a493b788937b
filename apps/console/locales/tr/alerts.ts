import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  new: 'Yeni',
  open: 'Aç',
  allRead: 'Okunmamış uyarı yok',
  markAllRead: 'Tümünü okundu say',
  none: 'Henüz uyarı yok',
  noneHint: 'Tespit edilen olaylar, uygulanan stratejiler, cihaz arızaları ve acil geçiş öncelikleri burada görünür.',
  backgroundOff: 'Arka plan uyarıları kapalı. Konsol açıkken uyarılar yine burada görünür.',
  turnOn: 'Etkinleştir',
  allowInBrowser: 'Tarayıcı ayarlarından bu site için bildirimlere izin verip yeniden deneyin.',
};
