// A place as people write it and as map apps copy it: latitude first.
import type { LonLat } from '@traffic/core/geo';

const degrees = String.raw`(-?\d{1,3}(?:[.,]\d+)?)°?`;
const place = new RegExp(String.raw`^\(?${degrees}\s*(?:[,;]\s*|\s)${degrees}\)?$`);

export const placeText = ([lon, lat]: LonLat, decimals = 6): string =>
  `${lat.toFixed(decimals)}, ${lon.toFixed(decimals)}`;

/** Reads "40.99, 29.03" and "40,99 29,03" alike. */
export function parsePlace(text: string): LonLat | undefined {
  // "40,99" is one number, not two.
  if (/^[^,;.\s]*,[^,;.\s]*$/.test(text.trim())) return undefined;
  const [lat = NaN, lon = NaN] =
    place
      .exec(text.trim())
      ?.slice(1)
      .map((part) => Number(part.replace(',', '.'))) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? [lon, lat] : undefined;
}
