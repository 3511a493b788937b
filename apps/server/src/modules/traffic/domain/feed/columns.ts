// The columns of a readings file, under any spelling of their names.
import { searchKey } from '@traffic/core/text';

export const requiredColumns = ['segment_id', 'minute', 'speed_kmh', 'coverage'] as const;
export const columnNames = [...requiredColumns, 'sample_count'] as const;
export type ColumnName = (typeof columnNames)[number];

const fold = (name: string) => searchKey(name).replace(/[^a-z0-9]/g, '');
const byFoldedName = new Map(columnNames.map((name) => [fold(name), name]));

/** `speed_kmh`, `speedKmh` and `Speed (km/h)` are the same column. */
export const columnNamed = (heading: string): ColumnName | undefined => byFoldedName.get(fold(heading));
