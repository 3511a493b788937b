// Names such as any Turkish town has. When they run out, streets are numbered, as they are in Ankara.

const words = (text: string) => text.trim().split(/\s+/);

const collectorNames = words(`
  Hürriyet İstiklal Kurtuluş Zafer Barış Fatih Çarşı Hastane Okul Pazar Sanayi Üniversite Bağlar Değirmen Hamam Kale
  Çamlık Yeşiltepe Bahçelievler Selçuklu Anadolu Sakarya Kızılırmak Dumlupınar Lozan Millet Vatan Egemenlik Kültür
  Stadyum Fuar Esentepe Harman Kavaklı Pınarbaşı Gölbaşı Ilıca Köprübaşı Yenidoğan Şirinevler
`);

const streetNames = words(`
  Lale Gül Menekşe Papatya Karanfil Sümbül Nergis Zambak Leylak Manolya Yasemin Orkide Çiğdem Gelincik Fesleğen Kardelen
  Begonya Mimoza Nilüfer Akasya Çınar Ihlamur Kestane Meşe Söğüt Ardıç Defne Ladin Sedir Erguvan Ceviz Badem Kiraz Vişne
  Ayva İncir Zeytin Nar Dut Fındık Bülbül Serçe Kırlangıç Turna Güvercin Martı Keklik Şahin Kumru Leylek Bahar Şafak
  Güneş Yıldız Hilal Mehtap Poyraz Meltem Lodos Yağmur Irmak Çağlayan Çeşme Fırın Bakırcılar Demirciler Dokumacılar
  Çiniciler Saraçlar Kuyumcular Huzur Umut Sevgi Dostluk Emek Bereket Şenlik Gurbet Sıla Işık İnci Mercan Zümrüt Yakut
`);

export function streetNamer(): (collector: boolean) => string {
  const unused = { collectors: [...collectorNames], streets: [...streetNames] };
  let number = 100;
  return (collector) => {
    const word = (collector ? unused.collectors : unused.streets).shift();
    if (collector) return word ? `${word} Caddesi` : `${++number}. Cadde`;
    return `${word ?? `${++number}.`} Sokak`;
  };
}

export const junctionNames = words(`
  Otogar Sanayi Üniversite Hastane Stadyum Fuar Bağlar Şehitlik Hal Çamlık Havalimanı Değirmen Fabrika Kışla Belediye
  Valilik Çarşı Adliye Müze Postane Gar Kütüphane Anıt Lise Pazar Kale İtfaiye Saathane Hamam Tiyatro
`).map((name) => `${name} Kavşağı`);
