import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { isTemporary } from '@glassine/core/api/errors';
import { expect } from '@playwright/test';
import fc from 'fast-check';
import { query } from '../../dev/run/databases';
import { arriveAs } from '../../dev/testing/activity';
import { publishShoot } from '../../dev/testing/activityShoot';
import { requestOf, requestSignatures, signAs } from '../../dev/testing/signatures';
import { readBack, uploadFiles } from '../../dev/testing/uploads';
import { checkStorage, test } from './fixtures';

const CUT_CONNECTIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid()`;

const PAUSES_MS = fc.sample(fc.integer({ min: 300, max: 2500 }), { seed: 1, numRuns: 12 });

/** Repeats `work` until told to stop, and gives the results that the server acknowledged. */
async function keepDoing(signal: AbortSignal, work) {
  const acknowledged = [];
  for (let round = 0; !signal.aborted || acknowledged.length === 0; round++) {
    try {
      acknowledged.push(await work(round));
    } catch (error) {
      if (!isTemporary(error)) throw error;
    }
    await sleep(200);
  }
  return acknowledged;
}

test('kills and cut database connections lose nothing that was acknowledged', async ({
  deploy,
}) => {
  const deployment = await deploy();
  let server = await deployment.startServer();
  const { open, url, photos } = await publishShoot(server, 100);
  const ana = await arriveAs(server, url, 'Ana');
  const calm = new AbortController();

  async function causeFaults() {
    for (const [round, pauseMs] of PAUSES_MS.entries()) {
      await sleep(pauseMs);
      if (round % 2) {
        await query(deployment.databaseUrl, CUT_CONNECTIONS);
      } else {
        await server.stop('SIGKILL');
        server = await deployment.startServer({ port: server.port });
      }
    }
    calm.abort();
  }

  const [uploads, hearts, signatures] = await Promise.all([
    keepDoing(calm.signal, async (round) => {
      const bytes = randomBytes(round % 5 === 4 ? 20e6 : 200e3);
      const [file] = await uploadFiles(open, [{ name: `${round}.raw`, bytes }]);
      return { file, bytes };
    }),
    keepDoing(calm.signal, async (round) => {
      await ana.heart(photos[round % photos.length]);
      return photos[round % photos.length];
    }),
    keepDoing(calm.signal, async () => {
      const requested = await requestSignatures(open);
      await signAs(server, requested, 'Mia Model');
      return requested;
    }),
    causeFaults(),
  ]);

  for (const { file, bytes } of uploads)
    expect((await readBack(open, file)).equals(bytes)).toBe(true);
  expect((await ana.api.call(readOwnPicks)).hearts).toEqual(expect.arrayContaining(hearts));
  for (const requested of signatures)
    expect((await requestOf(open, requested)).status).toBe('signed');
  expect(await checkStorage(deployment)).toMatch(/^Files: \d+\. Objects: \d+\. Differences: 0\./);
});
