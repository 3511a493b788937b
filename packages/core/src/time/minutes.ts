// Readings count time in whole minutes since the Unix epoch.

export const MINUTE_MS = 60_000;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = MINUTES_PER_HOUR * HOURS_PER_DAY;
export const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS;
export const DAY_MS = HOURS_PER_DAY * HOUR_MS;

export const minuteAt = (epochMs: number): number => Math.floor(epochMs / MINUTE_MS);

/** The start of a minute, such as `2026-10-05T04:07:00Z`. */
export const minuteToIso = (minute: number): string => new Date(minute * MINUTE_MS).toISOString().replace('.000', '');
