import { HOUR } from '@glassine/core/clock';
import { afterAll, beforeAll, vi } from 'vitest';
import type { TestServer, TestServerOptions } from '../testing/server';
import { readRecorded, serveRecording, type RecordedStudio } from './recording';

export const keyedBy = <Row>(field: keyof Row, rows: readonly Row[]): Record<string, Row> =>
  Object.fromEntries(rows.map((row) => [row[field], row]));

/** Gives the suite a fresh copy of a recording, an hour after it was made. */
export function startFrom(
  release: string,
  begin: (server: TestServer) => Promise<void>,
  options: TestServerOptions = {},
): void {
  let server: TestServer;
  beforeAll(async () => {
    const now = readRecorded<RecordedStudio>(release, 'studio.json').recordedAt + HOUR;
    vi.useFakeTimers({ toFake: ['Date'], now, shouldAdvanceTime: true, advanceTimeDelta: 1 });
    await begin((server = await serveRecording(release, options)));
  });
  afterAll(async () => {
    await server.close();
    vi.useRealTimers();
  });
}
