// The columns of a readings file, under any spelling of their names.
import { searchKey } from '@traffic/core/text';

export const requiredColumns = ['segment_id', 'minute', 'speed_kmh', 'coverage'] as const;
const columnNames = [...requiredColumns, 'sample_count'] as const;
export type ColumnName = (typeof columnNames)[number];

const fold = (name: string) => searchKey(name).replace(/[^a-z0-9]/g, '');
const byFoldedName = new Map(columnNames.map((name) => [fold(name), name]));

/** `speed_kmh`, `speedKmh` and `Speed (km/h)` are the same column. */
export const columnNamed = (heading: string): ColumnName | undefined => byFoldedName.get(fold(heading));

/** Which cell of a row holds each value. `samples` is -1 when the file has no such column. */
export type ColumnPositions = ReturnType<typeof positionsIn>;

export const positionsIn = (columns: (ColumnName | undefined)[]) => ({
  id: columns.indexOf('segment_id'),
  minute: columns.indexOf('minute'),
  speed: columns.indexOf('speed_kmh'),
  coverage: columns.indexOf('coverage'),
  samples: columns.indexOf('sample_count'),
});
