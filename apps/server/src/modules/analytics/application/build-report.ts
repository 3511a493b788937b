// Gathers a corridor's or a segment's history, incidents and strategies into one report.
import {
  AFTER_STRATEGY_MIN,
  BEFORE_STRATEGY_MIN,
  rangeFaultOf,
  type AnalyticsReport,
  type DayRange,
  type StrategyEffect,
} from '@traffic/contract/analytics';
import { groupBy } from '@traffic/core/collections';
import { Refusal, type Phrase } from '@traffic/core/text';
import { HOURS_PER_DAY, minuteAt, MINUTES_PER_HOUR, minuteToIso } from '@traffic/core/time';
import type { Incidents } from '../../incidents';
import type { Strategies } from '../../strategies';
import type { Traffic } from '../../traffic';
import { dateOf, dayNumberOf, localHourAt, localHoursOf, type LocalHour } from '../domain/local-hours';
import { averageOf, toTenths, usualAt, USUAL_OVER_DAYS, type MeasuredHour } from '../domain/travel-figures';
import { messages } from '../messages';
import type { TravelAround } from './travel-around';

export interface ReportSources {
  traffic: Traffic;
  incidents: Pick<Incidents, 'overlapping'>;
  strategies: Pick<Strategies, 'appliedBetween'>;
  travelAround: TravelAround;
  timezone: string;
  nowMs: number;
}

export interface Road {
  name: Phrase;
  segments: number[];
}

async function measure({ traffic }: ReportSources, road: Road, hours: LocalHour[]): Promise<MeasuredHour[]> {
  const times = await traffic.hourlyTravel(road.segments, hours[0]!.utcHour, hours.at(-1)!.utcHour + 1);
  return hours.map(({ day, hourOfDay }, index) => ({ day, hourOfDay, travel: times[index]! }));
}

function averagesBy(hours: MeasuredHour[], keyOf: (hour: MeasuredHour) => number) {
  const groups = groupBy(hours, keyOf);
  return (key: number) => averageOf((groups.get(key) ?? []).map(({ travel }) => travel));
}

async function compareAround(
  { travelAround, timezone }: ReportSources,
  road: Road,
  startedAt: string,
  hours: MeasuredHour[],
) {
  const start = minuteAt(Date.parse(startedAt));
  const { before, after } = await travelAround(road.segments, start);
  const usualAround = (minute: number) => usualAt(localHourAt(Math.floor(minute), timezone), hours);
  return {
    before: { measured: averageOf([before]), usual: usualAround(start - BEFORE_STRATEGY_MIN / 2) },
    after: { measured: averageOf([after]), usual: usualAround(start + AFTER_STRATEGY_MIN / 2) },
  };
}

export async function buildReport(
  sources: ReportSources,
  road: Road,
  { from, to }: DayRange,
): Promise<AnalyticsReport> {
  const fault = rangeFaultOf(from, to);
  if (fault) throw new Refusal('invalid', messages[fault], 'to');
  const [firstDay, lastDay] = [dayNumberOf(from), dayNumberOf(to)];
  const localHours = localHoursOf(firstDay, lastDay, sources.timezone);
  const scope = {
    segments: road.segments,
    from: minuteToIso(localHours[0]!.utcHour * MINUTES_PER_HOUR),
    to: minuteToIso((localHours.at(-1)!.utcHour + 1) * MINUTES_PER_HOUR),
  };
  const [hours, incidents, inForce] = await Promise.all([
    measure(sources, road, localHours),
    sources.incidents.overlapping(scope),
    sources.strategies.appliedBetween(scope),
  ]);

  const dayAt = (epochMs: number) => localHourAt(minuteAt(epochMs), sources.timezone).day;
  const openDays = incidents
    .filter(({ status }) => status !== 'false_alarm')
    .map(({ onsetEstimateAt, closedAt }) => ({
      first: dayAt(Date.parse(onsetEstimateAt)),
      last: dayAt(closedAt ? Date.parse(closedAt) : sources.nowMs),
    }));
  const incidentsOn = (fromDay: number, toDay: number) =>
    openDays.filter(({ first, last }) => first <= toDay && last >= fromDay).length;

  const applied = inForce
    .filter(({ startedAt }) => Date.parse(startedAt) >= Date.parse(scope.from))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  const weeksBefore = () => localHoursOf(firstDay - USUAL_OVER_DAYS, firstDay - 1, sources.timezone);
  const known = applied.length > 0 ? [...(await measure(sources, road, weeksBefore())), ...hours] : [];
  const strategies: StrategyEffect[] = [];
  for (const { id, incidentId, type, startedAt } of applied) {
    strategies.push({ id, incidentId, type, startedAt, ...(await compareAround(sources, road, startedAt, known)) });
  }

  const onDay = averagesBy(hours, ({ day }) => day);
  const atHour = averagesBy(hours, ({ hourOfDay }) => hourOfDay);
  const { lengthM, freeFlowSec } = hours[0]!.travel;
  return {
    name: road.name,
    from,
    to,
    lengthM,
    freeFlowKmh: toTenths((3.6 * lengthM) / freeFlowSec),
    freeFlowSec: toTenths(freeFlowSec),
    overall: averageOf(hours.map(({ travel }) => travel)),
    incidentCount: incidentsOn(firstDay, lastDay),
    days: Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index).map((day) => ({
      date: dateOf(day),
      travel: onDay(day),
      incidentCount: incidentsOn(day, day),
    })),
    hoursOfDay: Array.from({ length: HOURS_PER_DAY }, (_, hourOfDay) => atHour(hourOfDay)),
    strategies,
  };
}
