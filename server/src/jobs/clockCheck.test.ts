import { DAY } from '@glassine/core/clock';
import { trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../dev/testing/server';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { purgeExpired } from '../trash/purge';
import { timeOfDatabase } from './clockCheck';
import { enqueue } from './job';
import { startWorker } from './worker';

const server = await startTestServer({ adapters: { timeOfDatabase } });
afterAll(() => server.close());

const setMachineAhead = (ms: number) => server.clock.advance(Date.now() + ms - server.clock.now());

test('a server whose clock jumps 31 days ahead purges nothing, and says why', async () => {
  const open = await newStudio(server);
  const [{ id }] = await addFiles(open, ['a.jpg']);
  await trashItems(open, [id]);

  server.expectErrors('clock reads');
  setMachineAhead(31 * DAY);
  await enqueue(server.ctx.db, purgeExpired, undefined);
  await server.jobsDone();
  expect((await server.pool.query('select from files where id = $1', [id])).rowCount).toBe(1);
  expect(server.logLines.find((line) => line.includes('purgeExpired'))).toContain('clock reads');
});

test.each([31, -31])('a server whose clock is %i days out does not start', async (days) => {
  setMachineAhead(days * DAY);
  await expect(startWorker(server.ctx, server.pool, [], [])).rejects.toThrow('clock reads');
});
