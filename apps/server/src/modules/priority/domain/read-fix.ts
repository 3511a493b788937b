// Turns what trackers send into a Fix: our own JSON, and both forms of the OsmAnd protocol.
import { trackerFixSchema, type TrackerFix } from '@traffic/contract/priority';
import type { Fix } from '@traffic/core/priority';
import { MINUTE_MS, minutesShowing } from '@traffic/core/time';
import { z } from 'zod';

export type FixReading = Fix | 'malformed' | 'no_position';

export interface Arrival {
  nowMs: number;
  timezone: string;
}

const MPS_PER_KNOT = 1852 / 3600;
/** A smaller count since the epoch is in seconds, and a larger one in milliseconds. */
const FIRST_MILLISECOND_COUNT = 1e11;
const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?)(Z|[-+ ]\d\d:?\d\d)?$/i;

export const fixFromJson = ({ at, lon, lat, speedKmh, headingDeg, accuracyM }: TrackerFix, nowMs: number): Fix => ({
  atMs: at === undefined ? nowMs : Date.parse(at),
  location: [lon, lat],
  speedMps: speedKmh === undefined ? undefined : speedKmh / 3.6,
  headingDeg,
  accuracyM,
});

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function readMqttFix(payload: unknown, nowMs: number): FixReading {
  const { data } = trackerFixSchema.safeParse(payload);
  return data ? fixFromJson(data, nowMs) : 'malformed';
}

/** NaN when it cannot be read. */
function timeIn(text: string, { nowMs, timezone }: Arrival): number {
  if (/^\d+(\.\d+)?$/.test(text)) return Number(text) * (Number(text) < FIRST_MILLISECOND_COUNT ? 1000 : 1);
  const [, date, time, zone] = DATE_AND_TIME.exec(text) ?? [];
  // An unescaped plus arrives as a space.
  const asWrittenMs = Date.parse(`${date}T${time}${zone?.replace(' ', '+').toUpperCase() ?? 'Z'}`);
  if (zone || Number.isNaN(asWrittenMs)) return asWrittenMs;
  // With no zone it is UTC or the city's time. They are hours apart and a usable fix is seconds old, so one fits.
  const wallMinute = Math.floor(asWrittenMs / MINUTE_MS);
  const localMs = minutesShowing(wallMinute, timezone).map((minute) => asWrittenMs + (minute - wallMinute) * MINUTE_MS);
  return [asWrittenMs, ...localMs].sort((a, b) => Math.abs(a - nowMs) - Math.abs(b - nowMs))[0]!;
}

/** Trackers send -1 for what they do not know. */
const measureSchema = z
  .number()
  .nullish()
  .transform((value) => (value != null && value >= 0 ? value : undefined));
const coordsSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  speed: measureSchema,
  heading: measureSchema,
  accuracy: measureSchema,
});
const osmAndJsonSchema = z.object({ location: z.object({ timestamp: z.string(), coords: z.unknown().optional() }) });

function fixFrom(coords: unknown, timestamp: string | undefined, arrival: Arrival): FixReading {
  const { data } = coordsSchema.safeParse(coords);
  const atMs = timestamp === undefined ? arrival.nowMs : timeIn(timestamp, arrival);
  if (!data || !Number.isFinite(atMs)) return 'malformed';
  const { longitude, latitude, speed, heading, accuracy } = data;
  return { atMs, location: [longitude, latitude], speedMps: speed, headingDeg: heading, accuracyM: accuracy };
}

function readOsmAndJson(body: string, arrival: Arrival): FixReading {
  const location = osmAndJsonSchema.safeParse(jsonIn(body)).data?.location;
  if (!location) return 'malformed';
  return location.coords === undefined ? 'no_position' : fixFrom(location.coords, location.timestamp, arrival);
}

/** The query and form send speed in knots, and the JSON form in metres a second. */
export function readOsmAndFix(query: Record<string, unknown>, body: string, arrival: Arrival): FixReading {
  if (body.trimStart().startsWith('{')) return readOsmAndJson(body, arrival);
  const fields = { ...query, ...Object.fromEntries(new URLSearchParams(body)) };
  const text = (name: string) => String(fields[name] ?? '').trim() || undefined;
  const numberIn = (given: string | undefined) => (given ? Number(given) : undefined);
  const [lat, lon] = text('location')?.split(',') ?? [text('lat'), text('lon')];
  if ((!lat && !lon) || /^(false|0)$/i.test(text('valid') ?? '')) return 'no_position';
  const knots = numberIn(text('speed'));
  const coords = {
    latitude: numberIn(lat),
    longitude: numberIn(lon),
    speed: knots === undefined ? undefined : knots * MPS_PER_KNOT,
    heading: numberIn(text('bearing') ?? text('heading')),
    accuracy: numberIn(text('accuracy')),
  };
  return fixFrom(coords, text('timestamp'), arrival);
}
