// `traffic replay`: a city's own history through the server's detection and forecasting.
import { MINUTE_MS, minutesShowing } from '@traffic/core/time';
import { InvalidArgumentError, type Command } from 'commander';
import { readInputs } from './read-inputs';
import { replay } from './replay';

interface ReplayOptions {
  network: string;
  readings: string[];
  out: string;
  timezone: string;
  forecastsFrom?: (timezone: string) => number;
}

function parseTimezone(timezone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: timezone }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Give an IANA time zone, such as Europe/Istanbul.');
  }
}

/** A time with no offset is on the city's own clock, which is only known once every option has been read. */
function parseTime(text: string): ReplayOptions['forecastsFrom'] {
  const [, date, time = '00:00', offset] =
    /^(\d{4}-\d\d-\d\d)(?:[T ]([\d:.]+)(Z|[+-][\d:]+)?)?$/i.exec(text.trim()) ?? [];
  const minute = Math.ceil(Date.parse(`${date}T${time}${offset ?? 'Z'}`) / MINUTE_MS);
  if (Number.isNaN(minute)) throw new InvalidArgumentError('Give a time such as 2026-10-12T06:00:00Z.');
  return (timezone) =>
    offset ? minute : (minutesShowing(minute, timezone)[0] ?? minutesShowing(minute + 60, timezone)[0]!);
}

export function addReplayCommand(program: Command): void {
  program
    .command('replay')
    .description("run past readings through the server's detection and forecasting, minute by minute")
    .requiredOption('--network <file>', 'OpenStreetMap or GeoJSON')
    .requiredOption('--readings <files...>', 'CSV, plain or gzipped, in any order')
    .requiredOption('--out <folder>', 'where incidents.csv and forecasts.csv are written')
    .option('--timezone <zone>', "the city's time zone", parseTimezone, 'Europe/Istanbul')
    .option('--forecasts-from <time>', 'also write a forecast for each quarter hour from this time', parseTime)
    .action(async ({ network, readings, out, timezone, forecastsFrom }: ReplayOptions) => {
      const inputs = await readInputs(network, readings, timezone);
      const { incidents, forecasts } = await replay({
        ...inputs,
        out,
        timezone,
        forecastsFromMinute: forecastsFrom?.(timezone),
      });
      console.log(
        `Replayed ${inputs.minutes.length} minutes: ${incidents} incidents and ${forecasts} forecasts, written to ${out}`,
      );
    });
}
