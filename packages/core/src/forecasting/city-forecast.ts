export const horizonsMin = [0, 15, 30, 45, 60] as const;
export type HorizonMin = (typeof horizonsMin)[number];

/** Indexed by segment number. */
export interface ForecastLayer {
  speedKmh: Float32Array;
  /** The chance, in per cent, that the speed then measured is within 10 km/h of the forecast. */
  confidencePct: Uint8Array;
}

/** Covers every segment that the network had when it was issued. */
export interface CityForecast {
  /** The end of the newest minute of readings used. Horizons count from here. */
  issuedAtMs: number;
  layers: Record<HorizonMin, ForecastLayer>;
}
