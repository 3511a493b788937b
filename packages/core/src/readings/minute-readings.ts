/** One minute of floating car data, as columns in segment order. A segment with no probe has no entry. */
export interface MinuteReadings {
  /** The start of the minute measured, in whole minutes since the Unix epoch. */
  minute: number;
  segments: Uint32Array;
  /** NaN when the provider sent coverage but no speed. */
  speedKmh: Float32Array;
  coverage: Float32Array;
  /** 0 when the provider does not send it. */
  sampleCount: Uint8Array;
}
