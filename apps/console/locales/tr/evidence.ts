import type { evidence as english } from '../en/evidence';
import type { Translation } from '../translation';

export const evidence: Translation<typeof english> = {
  raised: 'Bu uyarı neden verildi',
  reported: 'Buradaki trafik',
  confidence: '{{percent}} güven',
  views: { label: 'Kanıt', speed: 'Hız', queue: 'Kuyruğun seyri' },
  measured: 'Ölçülen, km/sa',
  usual: 'Olağan',
  began: 'Başlangıç {{time}}',
  speedSummary: 'Engelin olduğu yerde {{time}} itibarıyla hız {{speed}}; olağan hız {{usual}}',
  noSpeedSummary: 'Engelin olduğu yerden izlenen araç geçmedi',
  queueSummary: '{{from}} ile {{to}} arasında, engelin {{behind}} öncesinden {{ahead}} sonrasına kadar hızlar',
  queueHint: 'Trafik yukarı doğru akar, çizgi engeli gösterir. Boş: izlenen araç yok.',
  colours: { green: 'Akıcı', amber: 'Yavaş', red: 'Sıkışık' },
  noReadings: 'Burada henüz ölçüm yok. Veri geldikçe görünecek.',
};
