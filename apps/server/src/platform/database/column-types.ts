// Column types that read the same from both drivers.
import { bigint, customType } from 'drizzle-orm/pg-core';

/** A moment, as an ISO string in code. */
export const instant = customType<{ data: string; driverData: Date | string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Uint8Array; driverData: Uint8Array }>({ dataType: () => 'bytea' });

/** The order of insertion, which pages of history are cut by. */
export const sequence = () => bigint({ mode: 'number' }).generatedByDefaultAsIdentity();
