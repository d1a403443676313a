import { bigint, customType } from 'drizzle-orm/pg-core';

/** Bytes in the database and base64 in code, which is how they arrive and leave. */
export const bytea = customType<{ data: string; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (text) => Buffer.from(text, 'base64'),
  fromDriver: (bytes) => bytes.toString('base64'),
});

/** A timestamp in the database and milliseconds in code. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: (time) => new Date(time).toISOString(),
  fromDriver: (text) => new Date(text).getTime(),
});

export const int64 = (): ReturnType<typeof bigint<'', 'number'>> => bigint({ mode: 'number' });
