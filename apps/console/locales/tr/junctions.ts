import type { junctions as english } from '../en/junctions';
import type { Translation } from '../translation';

export const junctions: Translation<typeof english> = {
 "count_one": "{{count}} kavşak",
 "count_other": "{{count}} kavşak",
 "needAttention_one": "{{count}} tanesi ilgi bekliyor",
 "needAttention_other": "{{count}} tanesi ilgi bekliyor",
 "search": "Kavşak ara",
 "filterLabel": "Durum",
 "none": "Henüz kavşak yok",
 "noneHint": "Kavşakları bir amir Ağ Kurulumu’ndan ekler.",
 "addFirst": "İlk kavşağınızı ekleyin",
 "noMatchesHint": "Başka bir ad ya da durum deneyin.",
 "cycleOf": "{{seconds}} sn devre",
 "underStrategy": "strateji uygulanıyor",
 "neverSeen": "Hiç bağlanmadı",
 "noContactSince": "Bağlantı yok; son haber {{time}}",
 "waiting": "{{count}} bekleyen",
 "diagram": "Kavşağın üstten görünümü, ışıkları ve kuyrukları. Yaklaşım kolları aşağıda listelenir.",
 "phaseGreen": "{{name}}: {{seconds}} sn yeşil",
 "approaches": "Yaklaşım kolları",
 "states": {
  "normal": "Normal",
  "coordinated": "Koordineli",
  "priority": "Öncelik",
  "manual": "Elle",
  "fault": "Arıza"
 },
 "filters": {
  "all": "Tümü",
  "no_contact": "Bağlantı yok",
  "local_control": "Yerel kumanda",
  "not_set_up": "Kurulmamış",
  "normal": "Normal",
  "coordinated": "Koordineli",
  "priority": "Öncelik",
  "manual": "Elle",
  "fault": "Arıza"
 },
 "modes": {
  "adaptive": "Uyarlamalı",
  "fixed": "Sabit plan",
  "manual": "Elle bekletme",
  "coordinated": "Koordineli",
  "priority": "Acil durum önceliği",
  "fault": "Arıza"
 },
 "returnsTo": {
  "adaptive": "uyarlamalı moda",
  "fixed": "sabit plana",
  "manual": "elle bekletmeye",
  "coordinated": "koordinasyona",
  "priority": "önceliğe",
  "fault": "kendi planına"
 },
 "obstacles": {
  "no_controller": "Cihaz yok",
  "draft_plan": "Taslak plan",
  "no_contact": "Bağlantı yok",
  "local_control": "Yerel kumanda"
 },
 "obstacleHints": {
  "no_controller": "Merkeze bağlı değil",
  "draft_plan": "Planı onay bekliyor",
  "fault": "Kontrol cihazı arıza bildiriyor",
  "local_control": "Kabinden yönetiliyor"
 },
 "guidance": {
  "tracked": "Kameralar",
  "loops": "Loop dedektörleri",
  "floating_car": "Araç verisi",
  "none": "Plan"
 },
 "lamps": {
  "protected": "Yeşil",
  "permissive": "Yeşil, yol vererek",
  "yellow": "Sarı",
  "red": "Kırmızı",
  "unknown": "Işık durumu bilinmiyor"
 },
 "notices": {
  "no_controller": "Kontrol cihazı bağlı olmadığından merkez bu kavşağı göremez ve yönetemez.",
  "attach": "Bağla",
  "draft_plan": "Planı taslak. Bir amir onaylayana kadar kontrol cihazına hiçbir şey gönderilmez.",
  "review": "İncele",
  "no_contact": "Merkez olmadan kontrol cihazı kendi sabit planını uygular.",
  "local_control": "Kavşak kabinden elle yönetiliyor. Bu sürede komut almaz.",
  "fault": "Kontrol cihazı arıza bildiriyor: {{fault}}",
  "refused": "Kontrol cihazı son komutu reddetti. {{reason}}."
 },
 "plan": {
  "title": "Sinyal planı",
  "adjust": "Ayarla",
  "cycle": "Devre",
  "offset": "Ofset",
  "guidedBy": "Dayanak",
  "followsDemand": "Bunlar plandaki yeşil süreleridir. Gerçek süreler trafiğe göre her saniye belirlenir."
 },
 "splits": {
  "title": "Yeşil sürelerini ayarla",
  "confirm": "Süreleri uygula",
  "done": "Yeşil süreleri ayarlandı",
  "range": "{{low}}–{{high}} sn",
  "less": "{{name}} için daha az yeşil",
  "more": "{{name}} için daha çok yeşil",
  "cycle": "Devre {{seconds}} sn",
  "reset": "Plana dön",
  "notInForce": "Bu süreler Sabit plan modunda aynen uygulanır. Diğer modlar bunları temel alır ya da geçersiz kılar."
 },
 "mode": {
  "title": "Mod",
  "adaptive": "Yeşil, kavşaktaki en iyi algılamaya göre trafiğin olduğu yöne verilir.",
  "fixed": "Plan, trafikten bağımsız olarak aynen uygulanır.",
  "manual": "Süre dolunca {{next}} döner.",
  "coordinated": "Devreyi ve ofseti koridor belirler. Burada seçilen mod, koordinasyon kapalıyken geçerlidir.",
  "priority": "Acil durum önceliği devrede. Araç geçince {{next}} döner.",
  "fault": "Komut almıyor. Arıza giderilince {{next}} döner.",
  "strategy": "Yeşil sürelerini bir strateji düzenliyor",
  "strategyHint": "İlgili olayı aç",
  "corridorHint": "Bağlı çalıştığı koridor"
 },
 "switch": {
  "adaptive": {
   "title": "Uyarlamalı moda geç",
   "hint": "Yeşil süreleri trafiğe göre belirlenir. Elle bekletme varsa sona erer.",
   "confirm": "Uyarlamalı moda geç",
   "done": "Uyarlamalı moda geçildi"
  },
  "fixed": {
   "title": "Sabit plana geç",
   "hint": "Plan aynen uygulanır. Elle bekletme varsa sona erer.",
   "confirm": "Sabit plana geç",
   "done": "Sabit plana geçildi"
  },
  "manual": {
   "title": "Elle bekletme",
   "hint": "Süre dolana kadar tek bir faz yeşil kalır. Acil durum araçları yine öncelik alır.",
   "confirm": "{{minutes}} dk beklet",
   "done": "Bekletme kontrol cihazına gönderildi"
  },
  "corridorFirst": "Koordinasyonu kapatılana kadar bu kavşağın sürelerini “{{name}}” koridoru belirler."
 },
 "hold": {
  "phase": "Yeşil kalacak faz",
  "duration": "Süre",
  "holding": "{{phase}} yeşilde tutuluyor",
  "left": "{{time}} kaldı",
  "end": "Bekletmeyi bitir",
  "waiting": "Kırmızıda bekleyenler: {{names}}",
  "crossingWaits": "Tüm kollarda yeşil yanar; diğer dönüşler ve yaya geçitleri bekler.",
  "unconfirmed": "Kontrol cihazının onayı bekleniyor."
 },
 "reasons": {
  "police": "Polis talebi",
  "queue": "Kuyruğu eritme",
  "event": "Etkinlik trafiği",
  "sensors": "Sensör sorunu",
  "works": "Yol çalışması",
  "normal": "Trafik normale döndü",
  "repaired": "Sensörler onarıldı"
 },
 "changes": {
  "title": "Son değişiklikler",
  "none": "Burada henüz bir değişiklik yapılmadı.",
  "automatic": "Otomatik"
 },
 "equipment": {
  "title": "Ekipman",
  "plans": "Sinyal planları",
  "plansHint": "Fazlar, güvenlik süreleri ve çakışmalar"
 },
 "inForce": {
  "title": "Şu an yürürlükte",
  "none": "Bekletme, strateji ya da arıza yok.",
  "since": "başlangıç {{time}}",
  "active": "Etkin",
  "applying": "Uygulanıyor",
  "kinds": {
   "hold": "Elle",
   "fault": "Arıza",
   "no_contact": "Bağlantı yok",
   "local_control": "Yerel kumanda",
   "revert_pending": "Geri alma bekliyor"
  },
  "strategies": {
   "vsl": "Değişken hız sınırı",
   "alt_route": "Alternatif güzergâh",
   "bottleneck": "Darboğaz yönetimi",
   "corridor": "Koridor yönetimi"
  }
 },
 "editor": {
  "name": "Plan adı",
  "newName": "Plan {{number}}",
  "addPlan": "Plan ekle",
  "offsetSec": "Ofset (sn)",
  "isDraft": "Bu bir taslak. Sahadaki durum ve kabinle karşılaştırıp onaylayın.",
  "isInUse": "Onaylı ve kullanımda.",
  "isConfirmed": "Onaylı. Operatörler kavşak sayfasından seçebilir.",
  "phase": "Faz {{number}}",
  "phaseName": "Ad",
  "earlier": "Yukarı taşı",
  "addPhase": "Faz ekle",
  "greenSec": "Yeşil (sn)",
  "minGreenSec": "En az (sn)",
  "maxGreenSec": "En çok (sn)",
  "yellowSec": "Sarı (sn)",
  "allRedSec": "Tüm kırmızı (sn)",
  "pedestrianClearanceSec": "Yaya süresi (sn)",
  "protectedGroups": "Korumalı yeşil",
  "permissiveGroups": "Yol vererek yeşil",
  "groups": "Sinyal grupları",
  "addGroup": "Grup ekle",
  "groupName": "Grup",
  "controls": "Yönettiği yer",
  "crossing": "Yaya geçidi",
  "conflictsOf": "{{name}} ile çakışanlar",
  "save": "Planı kaydet",
  "confirm": {
   "label": "Planı onayla",
   "hint": "“{{name}}” planının bu kavşağın şeritlerine, geçitlerine ve bağlantılarına uyduğunu onaylıyorsunuz. Ardından kontrol cihazına gönderilebilir.",
   "done": "Plan onaylandı"
  },
  "remove": {
   "label": "Planı sil",
   "hint": "“{{name}}” kalıcı olarak silinecek.",
   "done": "Plan silindi"
  },
  "replace": {
   "label": "Kullanımdaki planı değiştir",
   "hint": "“{{name}}” sahada çalışıyor. Değişiklik hemen kontrol cihazına gider; geçiş tüm kırmızı üzerinden yapılır."
  }
 }
};
