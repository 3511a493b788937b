import { textColumnOf } from '@traffic/core/graph';
import { gzipSync } from 'node:zlib';
import { unpackMinute } from '@traffic/core/readings';
import { Refusal } from '@traffic/core/text';
import { minuteToIso } from '@traffic/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseReadings } from './parse-readings';
import { segmentFinder } from './segment-finder';

const HEADER = 'segment_id,minute,speed_kmh,coverage,sample_count';
const AT = '2027-01-06T05:14:00Z';
const segmentOf = segmentFinder({ providerIds: textColumnOf(['a41', 'a42', 'gone']), flags: Uint8Array.of(0, 0, 1) });

const parse = (file, options = {}) =>
  parseReadings(Buffer.from(file), { segmentOf, timezone: 'Europe/Istanbul', ...options });

const rowsOf = (file, options = {}) =>
  parse(file, options)
    .minutes.map(unpackMinute)
    .flatMap(({ minute, segments, speedKmh, coverage, sampleCount }) =>
      [...segments].map((segment, row) =>
        [segment, minuteToIso(minute), speedKmh[row].toFixed(1), coverage[row].toFixed(2), sampleCount[row]].join(' '),
      ),
    );

const clean = `${HEADER}\na41,${AT},22.4,0.6,3\na42,${AT},0,1,5\n`;
const asJson = [
  { segment_id: 'a41', minute: AT, speed_kmh: 22.4, coverage: 0.6, sample_count: 3 },
  { segmentId: 'a42', minute: AT, speedKmh: '0', coverage: 1, sampleCount: 5, provider: { name: '"[' } },
];

test.each([
  ['a clean file', clean],
  ['gzip', gzipSync(clean)],
  ['a JSON list', JSON.stringify(asJson)],
  ['gzipped JSON under "readings"', gzipSync(JSON.stringify({ readings: asJson }))],
  ['Windows line ends', clean.replaceAll('\n', '\r\n')],
  ['old Mac line ends and no last one', clean.trim().replaceAll('\n', '\r')],
  ['tabs', clean.replaceAll(',', '\t')],
  ['padded cells', clean.replaceAll(',', ' , ')],
  ['quoted cells', clean.replace(/[^,\n]+/g, '"$&"')],
  ['quoted decimal commas', clean.replace('22.4,0.6', '"22,4","0,6"')],
  ['a title, a sep= line and empty rows', `sep=,\n[Kadıköy], January\n\n${clean.replace('a42', ',,,,\n\na42')}`],
  ['months by name', `${HEADER}\na41,06-Jan-2027 08:14,22.4,0.6,3\na42,6 OCAK 2027 08:14,0,1,5`],
  ['quoted text, as R writes it', `${HEADER}\n"a41","${AT}",22.4,0.6,3\n"a42","${AT}",0,1,5`],
  ['two files joined', clean.replace('a42', `${HEADER}\na42`)],
  ['rows out of order, the last repeat winning', `${HEADER}\na42,${AT},9,1,1\na41,${AT},22.44,0.6,3\na42,${AT},0,1,5`],
  [
    'Turkish Excel',
    '\uFEFFSEGMENT_İD;Minute;Speed (km/h);Coverage;Sample Count\r\na41;06.01.2027 08:14;22,4;%60;3\r\na42;6.01.2027 08:14:30;0;1;5\r\n',
  ],
  [
    'other column order and an extra column',
    `coverage,"road, as signed",sample_count,speed_kmh,minute,segment_id\n0.6,"Bağdat,\nCad.",3,22.4,${AT},a41\n1,,5,0,${AT},a42`,
  ],
])('reads %s', (_, file) => {
  expect(rowsOf(file)).toEqual([`0 ${AT} 22.4 0.60 3`, `1 ${AT} 0.0 1.00 5`]);
  expect(parse(file).rejected).toBe(0);
});

test('keeps a missing speed apart from a standstill, and a little coverage apart from none', () => {
  expect(rowsOf(`segment_id,minute,speed_kmh,coverage\na41,${AT},,0\na42,${AT},0,0.001`)).toEqual([
    `0 ${AT} NaN 0.00 0`,
    `1 ${AT} 0.0 0.01 0`,
  ]);
});

test.each([
  ['2027-01-06T08:14:59.999+03:00', AT],
  ['2027-01-06 00:14-0500', AT],
  ['2027/01/06 08:14', AT],
  ['1799212440', AT],
  ['1799212440000', AT],
  ['13/01/2027 08:14', '2027-01-13T05:14:00Z'],
  ['1/13/2027 12:14 AM', '2027-01-12T21:14:00Z'],
])('reads the minute %s', (written, meant) => {
  expect(rowsOf(`${HEADER}\na41,${written},1,1,1`)).toEqual([`0 ${meant} 1.0 1.00 1`]);
});

describe.each([
  ['plain', clean],
  ['quoted', clean.replace('a41', '"a41"')],
])('a %s file keeps its good rows', (_, good) => {
  test.each([
    [`a99,${AT},1,1,1`, 'unknown_segment'],
    [`gone,${AT},1,1,1`, 'unknown_segment'],
    [`a41,${AT},251,1,1`, 'bad_speed'],
    [`a41,${AT},-1,1,1`, 'bad_speed'],
    [`a41,${AT},0x10,1,1`, 'bad_speed'],
    [`a41,${AT},1,60,1`, 'bad_coverage'],
    [`a41,${AT},1,,1`, 'bad_coverage'],
    [`a41,${AT},1,1,1.5`, 'bad_sample_count'],
    [`a41,${AT},22,4,0,6,3`, 'malformed_row'],
    [`a41,${AT},0.6,1`, 'malformed_row'],
    ['a41,06/01/2027 08:14,1,1,1', 'ambiguous_minute'],
    ['a41,2026-10-25 02:30,1,1,1', 'ambiguous_minute'],
    ['a41,30.02.2026 08:14,1,1,1', 'bad_minute'],
    ['a41,6 Foo 2026 08:14,1,1,1', 'bad_minute'],
    ['a41,2027-01-06,1,1,1', 'bad_minute'],
    ['a41,2027-01-06T05:15:00Z,1,1,1', 'future_minute'],
    ['a41,2001-01-06T05:15:00Z,1,1,1', 'expired_minute'],
  ])('and reports %s as %s', (row, fault) => {
    const latestMinute = Date.parse(AT) / 60_000;
    const options = { timezone: 'Europe/Berlin', latestMinute, earliestMinute: latestMinute - 1e6 };
    const file = `Title\n${good.replace('a42', `\n${row}\na42`)}`;
    expect(rowsOf(file, options)).toEqual(rowsOf(clean));
    expect(parse(file, options).problems).toMatchObject([{ line: 5, fault, message: { en: /^Line 5: / } }]);
  });
});

test('reports a quotation mark that is never closed', () => {
  const { minutes, problems } = parse(clean.replace('a42', '"a42'));
  expect(minutes[0].segments).toHaveLength(1);
  expect(problems).toMatchObject([{ line: 3, fault: 'malformed_row' }]);
});

test.each([
  [' \n', /is empty/],
  [gzipSync(clean).subarray(0, 30), /damaged or cut short/],
  [gzipSync(Buffer.alloc(3 << 20)), /more than 2 MB/],
  [Buffer.from(clean, 'utf16le').toString('latin1').replace(/[a-z]/g, '?'), /No header row/],
  [clean.replace('speed_kmh', 'speed_mph'), /line 1 lacks: speed_kmh/],
  [clean.replace('sample_count', 'Coverage'), /has coverage twice/],
  ['[{"segment_id": ', /not valid JSON/],
  [clean + 'x\n'.repeat(20_001), /Too many rows are malformed.*Line 4/],
  ['{"rows": []}', /must be a list/],
  ['['.repeat(100_000), /must be a list/],
  [`[{"segment_id": "a41", "minute": "${AT}", "coverage": 1}]`, /Reading 1: speed_kmh/],
  [clean.replaceAll('\n', ''), /all on one line/],
  [`${HEADER}${`a41,${AT},22.4,0.6,3`.repeat(5000)}`, /all on one line/],
  [`${HEADER}\nx,${AT},1,1,1`, /No reading could be used. Line 2: the network has no segment "x"/],
])('refuses an unusable file, naming the cause (%#)', (file, cause) => {
  expect(() => parse(file, { maxBytes: 2 << 20 })).toThrow(cause);
});

test('any damage to a file gives sound readings or a refusal', () => {
  const edit = fc.tuple(fc.nat(300), fc.nat(3), fc.constantFrom(...'",;\r\n\0.-e9[{\\ ', ''));
  const outcome = (file) => {
    try {
      return parse(file).minutes.map(unpackMinute);
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  };
  fc.assert(
    fc.property(fc.constantFrom(clean, JSON.stringify(asJson)), fc.array(edit, { maxLength: 6 }), (file, edits) => {
      const damaged = edits.reduce((text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut), file);
      for (const { minute, speedKmh, coverage } of outcome(damaged)) {
        expect(Number.isInteger(minute)).toBe(true);
        expect(speedKmh.some((speed) => speed < 0 || speed > 250)).toBe(false);
        expect(coverage.every((share) => share >= 0 && share <= 1)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('finds every id, and nothing else', () => {
  const id = fc.string({ unit: fc.constantFrom(...'ab1İ'), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.uniqueArray(id, { maxLength: 100 }), id, (providerIds, other) => {
      const find = segmentFinder({ providerIds: textColumnOf(providerIds), flags: new Uint8Array(providerIds.length) });
      for (const wanted of [...providerIds, other]) {
        expect(find(Buffer.from(`,${wanted},`), 1, Buffer.byteLength(wanted) + 1) ?? -1).toBe(
          providerIds.indexOf(wanted),
        );
      }
    }),
    { seed: 1 },
  );
});

test('the quick path for plain rows agrees with csv-parse', () => {
  const cell = (...usual) =>
    fc.oneof(
      { arbitrary: fc.constantFrom(...usual), weight: 5 },
      fc.constantFrom('', ' ', '.', '1.2.3', ' 7', '300', '1e1', '5%', '"1"', '""', '"0,5"', '1"', '"a41"'),
    );
  const row = fc.tuple(
    cell('a41', 'a42', 'gone'),
    cell(AT, '06.01.2027 08:15'),
    cell('22.4', '0'),
    cell('0.6', '1'),
    cell('3', '2.0'),
  );
  const rows = fc.array(fc.tuple(row, fc.integer({ min: 4, max: 8 })), { maxLength: 8 });
  fc.assert(
    fc.property(rows, fc.constantFrom('\n', '\r\n'), (list, lineEnd) => {
      const body = list
        .map(([cells, width]) => [...cells, '1'].slice(0, width === 8 ? 6 : Math.min(width, 5)).join() + lineEnd)
        .join('');
      // A space before a quotation mark hands the rest of the file to csv-parse.
      const startingWith = (id) => parse(`${HEADER}${lineEnd}${id},${AT},1,1,1${lineEnd}${body}`);
      expect(startingWith('"a41"')).toEqual(startingWith(' "a41"'));
    }),
    { seed: 1, numRuns: 300 },
  );
});
