import type { corridors as english } from '../en/corridors';
import type { Translation } from '../translation';

export const corridors: Translation<typeof english> = {
 "add": "Koridor ekle",
 "edit": "Koridoru düzenle",
 "none": "Henüz koridor yok",
 "noneHint": "Koridor, yeşil dalgayla birlikte çalışabilen kavşaklar zinciridir. Koridorları bir amir ekler.",
 "on": "Koordineli",
 "off": "Kapalı",
 "extent": "{{count}} kavşak · {{length}}",
 "travelTime": "Seyahat süresi",
 "baseline": "Referans",
 "difference": "Fark",
 "noData": "Veri yok",
 "tripTime": "{{minutes}} dk {{seconds}} sn",
 "restsOn": "Yolun ölçülen kısmı: {{share}}",
 "freeFlowBaseline": "referans serbest akış süresidir",
 "fromTo": "{{from}} – {{to}} yönü",
 "offset": "ofset {{seconds}} sn",
 "metered": "trafiği tutuyor",
 "plan": {
  "inForce": "Ofset planı",
  "preview": "Açılırsa uygulanacak ofset planı",
  "direction": "Gösterilen yön",
  "cycle": "Ortak devre",
  "favours": "Öncelikli yön"
 },
 "diagram": {
  "label": "Koridor boyunca yeşil sürelerinin zaman-yol diyagramı. Ofsetler aşağıda listelenir.",
  "hint": "Her bant, bir yeşilde yola çıkan trafiği şu an ölçülen hızla gösterir."
 },
 "switch": {
  "label": "Koordinasyon",
  "event": "Etkinlik trafiği",
  "on": {
   "title": "Koordinasyonu aç",
   "hint": "Kavşaklar ortak devreyle çalışır; ofsetler trafiğe göre belirlenir.",
   "usualReason": "Yoğun saat",
   "confirm": "Aç",
   "done": "Koordinasyon açıldı"
  },
  "off": {
   "title": "Koordinasyonu kapat",
   "hint": "Her kavşak kendi modunda çalışır.",
   "usualReason": "Yoğunluk bitti",
   "confirm": "Kapat",
   "done": "Koordinasyon kapatıldı"
  }
 },
 "setup": {
  "map": "Koridorun kavşakları. Eklemek için bir kavşağa dokunun.",
  "name": "Ad",
  "junctions": "Sürüş sırasıyla kavşaklar",
  "junctionsHint": "En az iki kavşak. Haritada dokunarak ya da buradan ekleyin; sıralamak için sürükleyin.",
  "addJunction": "Kavşak ekle",
  "away": "Son kavşağa {{distance}}",
  "up": "{{name}}: yukarı taşı",
  "down": "{{name}}: aşağı taşı",
  "takeOut": "{{name}}: çıkar",
  "baseline": "Referans seyahat süresi (sn)",
  "baselineHint": "Serbest akış süresini kullanmak için boş bırakın.",
  "delete": "Koridoru sil",
  "deleteHint": "“{{name}}” silinecek. Kavşakları kalır ve kendi modlarına döner.",
  "deleted": "Koridor silindi"
 }
};
