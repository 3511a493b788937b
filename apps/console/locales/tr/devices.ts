import type { devices as english } from '../en/devices';
import type { Translation } from '../translation';

export const devices: Translation<typeof english> = {
 "add": "Cihaz ekle",
 "search": "Cihaz ara",
 "online": "{{total}} cihazdan {{online}} tanesi çevrim içi",
 "none": "Henüz cihaz yok",
 "noneHint": "Kontrol cihazları, panolar ve sensörler bir amir ekledikten sonra burada görünür.",
 "kind": "Tür",
 "kinds": {
  "all": "Tümü",
  "controller": "Kontrol cihazı",
  "speed_sign": "Hız panosu",
  "message_sign": "Mesaj panosu",
  "sensor": "Yaklaşım sensörü"
 },
 "badges": {
  "online": "Çevrim içi",
  "no_contact": "Bağlantı yok",
  "never_seen": "Hiç bağlanmadı",
  "fault": "Arıza",
  "revert_pending": "Geri alma bekliyor"
 },
 "wanted": "İstenen",
 "reported": "Son onaylanan",
 "unknown": "Bilinmiyor",
 "revoked": "Gizli anahtarı iptal edildiği için bağlanamaz.",
 "revertPending": "Strateji bu cihazı bıraktı. Cihaz yanıt verir vermez düzeltilecek.",
 "commands": {
  "title": "Komutlar",
  "none": "Henüz komut gönderilmedi.",
  "accepted": "Kabul edildi",
  "refused": "Reddedildi",
  "unanswered": "Yanıt yok"
 },
 "credential": {
  "title": "Bağlantı bilgileri",
  "brokerUrl": "MQTT sunucusu",
  "username": "Kullanıcı adı",
  "secret": "Gizli anahtar",
  "topicPrefix": "Konu ön eki"
 },
 "renew": {
  "label": "Yeni gizli anahtar ver",
  "hint": "Yeni gizli anahtar girilene kadar “{{name}}” bağlanamaz."
 },
 "revoke": {
  "label": "Gizli anahtarı iptal et",
  "hint": "“{{name}}” bağlantısı hemen kesilir. Kontrol cihazı kendi planına döner, pano söner.",
  "done": "Gizli anahtar iptal edildi"
 },
 "remove": {
  "label": "Cihazı sil",
  "hint": "“{{name}}”, gizli anahtarı ve komut geçmişiyle birlikte silinecek.",
  "done": "Cihaz silindi"
 },
 "map": "Cihazın yeri. Pano için bulunduğu yola dokunun.",
 "name": "Ad",
 "junction": "Kavşak",
 "approach": "Gördüğü kol",
 "allApproaches": "Tüm kollar",
 "road": "Yol",
 "roadHint": "Haritada panonun durduğu yere, onu gören sürücülerin gittiği yönde dokunun.",
 "findRoad": "Yol bul"
};
