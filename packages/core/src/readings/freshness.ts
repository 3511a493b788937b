import { MINUTE_MS } from '../time';

const FRESH_FOR_MIN = 3;

/** A reading older than this is history: it colours no road and raises no alert by itself. */
export const isFresh = (minute: number, nowMs: number): boolean => nowMs <= (minute + FRESH_FOR_MIN) * MINUTE_MS;
