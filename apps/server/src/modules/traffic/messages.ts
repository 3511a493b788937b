export const messages = {
  feedBusy: {
    en: 'Earlier deliveries are still being stored. Send this one again in a moment.',
    tr: 'Önceki gönderimler hâlâ kaydediliyor. Bunu biraz sonra yeniden gönderin.',
  },
  clickHouseUnavailable: (cause: string) => ({
    en: `Older traffic history is unavailable, because ClickHouse is not answering (${cause}). New readings are still being kept.`,
    tr: `ClickHouse yanıt vermediği için eski trafik geçmişine ulaşılamıyor (${cause}). Yeni ölçümler saklanmaya devam ediyor.`,
  }),
  clickHouseNotSet: {
    en: "This city's traffic history is kept in ClickHouse. Set CLICKHOUSE_URL to reach it.",
    tr: "Bu şehrin trafik geçmişi ClickHouse'ta tutuluyor. Ulaşmak için CLICKHOUSE_URL ayarını verin.",
  },
};
