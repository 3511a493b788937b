// Averages of hourly travel times.
import type { TravelFigures } from '@traffic/contract/analytics';
import type { TravelTime } from '../../traffic';
import { isWeekend, type LocalHour } from './local-hours';

export const USUAL_OVER_DAYS = 28;

export interface MeasuredHour extends Omit<LocalHour, 'utcHour'> {
  travel: TravelTime;
}

export const toTenths = (value: number): number => Math.round(value * 10) / 10;

const figures = (lengthM: number, travelSec: number, measuredShare: number): TravelFigures => ({
  speedKmh: toTenths((3.6 * lengthM) / travelSec),
  travelSec: toTenths(travelSec),
  measuredShare: Math.round(measuredShare * 1000) / 1000,
});

/** Each counts by the share of road that it rests on, so an hour with one probe cannot sway a day. */
export function averageOf(times: readonly TravelTime[]): TravelFigures {
  const measured = times.filter(({ measuredShare }) => measuredShare > 0);
  if (measured.length === 0) return null;
  const weights = measured.reduce((sum, { measuredShare }) => sum + measuredShare, 0);
  const weightedSec = measured.reduce((sum, { measuredShare, travelSec }) => sum + measuredShare * travelSec, 0);
  return figures(measured[0]!.lengthM, weightedSec / weights, weights / measured.length);
}

/** The median leaves out the earlier days that had an incident of their own. */
export function usualAt({ day, hourOfDay }: LocalHour, hours: readonly MeasuredHour[]): TravelFigures {
  const alike = hours
    .filter((hour) => hour.hourOfDay === hourOfDay && hour.day < day && hour.day >= day - USUAL_OVER_DAYS)
    .filter((hour) => isWeekend(hour.day) === isWeekend(day) && hour.travel.measuredShare > 0)
    .map(({ travel }) => travel)
    .sort((a, b) => a.travelSec - b.travelSec);
  return averageOf(alike.slice(Math.floor((alike.length - 1) / 2), Math.floor(alike.length / 2) + 1));
}
