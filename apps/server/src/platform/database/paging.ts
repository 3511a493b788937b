// Newest-first pages, cut by a `sequence` column so that a page costs the same however long the history is.
import { lt, type Column, type SQL } from 'drizzle-orm';

export const beforeCursor = (column: Column, before: number | undefined): SQL | undefined =>
  before === undefined ? undefined : lt(column, before);

/** Pass the rows of a query limited to `limit + 1`. */
export function toPage<Row extends { sequence: number }>(rows: Row[], limit: number) {
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? items.at(-1)!.sequence : null };
}
