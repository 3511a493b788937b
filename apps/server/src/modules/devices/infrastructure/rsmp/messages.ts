import type { Phrase } from '@traffic/core/text';

export const messages = {
  badSetting: (field: string): Phrase => ({
    en: `The RSMP setting “${field}” is missing or out of range`,
    tr: `“${field}” RSMP ayarı eksik veya sınırların dışında`,
  }),
  repeated: (value: number): Phrase => ({
    en: `Number ${value} is used twice`,
    tr: `${value} numarası iki kez kullanılmış`,
  }),
  needsSecurityCode: { en: 'Enter the controller’s security code 2', tr: 'Kontrol cihazının 2. güvenlik kodunu girin' },
  siteTaken: {
    en: 'Another controller already has this site id',
    tr: 'Bu saha kimliği başka bir kontrol cihazında kayıtlı',
  },
  needsCabinetLimit: {
    en: 'Inputs and emergency routes never end by themselves. Enter the time limit that the cabinet puts on them',
    tr: 'Girişler ve acil durum güzergâhları kendiliğinden sona ermez. Kabinin bunlara koyduğu süre sınırını girin',
  },
};
