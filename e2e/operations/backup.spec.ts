import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { expect } from '@playwright/test';
import { publishShoot } from '../../dev/testing/activityShoot';
import { visit } from '../../dev/testing/sharing';
import { readText } from '../../dev/testing/sharingStudio';
import { checkStorage, test } from './fixtures';

test('a backup restores into an empty database and store, and an old link opens', async ({
  deploy,
}) => {
  const old = await deploy();
  const server = await old.startServer();
  const { url } = await publishShoot(server);
  const dump = `${old.folder}/glassine.dump`;
  execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, old.databaseUrl]);
  await server.stop();

  const { SERVER_SECRET, RECEIPT_KEY } = old.variables;
  const restored = await deploy({ SERVER_SECRET, RECEIPT_KEY });
  execFileSync('pg_restore', ['--no-owner', `--dbname=${restored.databaseUrl}`, dump]);
  expect(await checkStorage(restored)).toMatch(/Objects: 0\. Differences: [1-9]/);
  cpSync(old.variables.OBJECTS_DIR, restored.variables.OBJECTS_DIR, { recursive: true });
  expect(await checkStorage(restored)).toMatch(/Differences: 0\./);

  const link = await visit(await restored.startServer({ port: server.port }), url);
  expect(await readText(link, link.listing.items[0])).toBe('original of DSC_1.jpg');
});
