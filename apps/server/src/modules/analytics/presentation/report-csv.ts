// The report as one table that Excel opens by double-click. Turkish Excel expects semicolons and decimal commas.
import { isAfterComplete, type AnalyticsReport, type TravelFigures } from '@traffic/contract/analytics';
import { strategyNames } from '@traffic/core/incidents';
import type { Language } from '@traffic/core/text';
import { minuteAt, minuteToIso, wallMinuteOf } from '@traffic/core/time';
import { stringify } from 'csv-stringify/sync';
import { csvHeadings, csvPeriods } from '../messages';

const dialects = {
  en: { delimiter: ',', decimalMark: '.', date: (iso: string) => iso },
  tr: { delimiter: ';', decimalMark: ',', date: (iso: string) => iso.split('-').reverse().join('.') },
};

const cellsOf = (travel: TravelFigures) => [
  travel?.speedKmh,
  travel?.travelSec,
  travel ? Math.round(travel.measuredShare * 100) : undefined,
];

export function reportCsv(report: AnalyticsReport, language: Language, timezone: string, nowMs: number): string {
  const { delimiter, decimalMark, date } = dialects[language];
  const name = report.name[language];

  const days = report.days.map((day) => [
    ...[name, date(day.date), csvPeriods.day[language], ...cellsOf(day.travel), day.incidentCount],
    ...['', '', '', ''],
  ]);
  const strategies = report.strategies.toReversed().flatMap((strategy) => {
    const wallTime = minuteToIso(wallMinuteOf(minuteAt(Date.parse(strategy.startedAt)), timezone));
    return (['before', 'after'] as const).map((period) => {
      const { measured, usual } = strategy[period];
      const label =
        csvPeriods[period === 'after' && !isAfterComplete(strategy.startedAt, nowMs) ? 'afterSoFar' : period];
      return [
        ...[name, date(wallTime.slice(0, 10)), label[language], ...cellsOf(measured), ''],
        ...[strategyNames[strategy.type][language], wallTime.slice(11, 16), usual?.speedKmh, usual?.travelSec],
      ];
    });
  });

  return stringify([csvHeadings.map((heading) => heading[language]), ...days, ...strategies], {
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Opened in the other language's Excel, a name must not split into cells that begin with a formula.
    quoted_match: /[;,].*[=+@-]|[\r\n]/,
    cast: { number: (value) => String(value).replace('.', decimalMark) },
  });
}
