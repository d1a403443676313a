import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { expect } from '@playwright/test';
import { freePort } from '../../dev/run/ports';
import { signUp } from '../../dev/testing/accounts';
import { planOf } from '../../dev/testing/plan';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { readBack } from '../../dev/testing/uploads';
import { command, test } from './fixtures';

test('nothing is written where the object folder was, while its disk is unmounted', async ({
  deploy,
  request,
}) => {
  const deployment = await deploy({ METRICS_PORT: String(await freePort()) });
  const { OBJECTS_DIR: mountPoint, METRICS_PORT } = deployment.variables;
  const server = await deployment.startServer();
  const open = await newStudio(server);
  const [photo] = await addFiles(open, ['before.jpg']);

  renameSync(mountPoint, `${mountPoint}-disk`);
  mkdirSync(mountPoint);
  await expect(addFiles(open, ['after.jpg'])).rejects.toMatchObject({ code: 'store_missing' });
  await expect(readBack(open, photo)).rejects.toMatchObject({ code: 'store_missing' });
  expect(await (await request.get(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()).toMatch(
    /^glassine_store_duration_seconds_count\{call="put",outcome="failed"\} 1$/m,
  );
  expect((await request.get(`${server.url}/metrics`)).status()).toBe(404);
  await server.stop();
  await expect(deployment.startServer()).rejects.toThrow('Nothing started');
  expect(readdirSync(mountPoint)).toEqual([]);

  expect(await command(deployment, 'adopt-store')).toContain('now belongs to this database');
  await (await deployment.startServer()).stop();
  rmSync(mountPoint, { recursive: true });
  renameSync(`${mountPoint}-disk`, mountPoint);
  await deployment.startServer({ port: server.port });
  expect(String(await readBack(open, photo))).toBe('original of before.jpg');
});

test('a studio keeps its server to itself, and grants Pro with a command', async ({ deploy }) => {
  const deployment = await deploy({ ALLOWED_SIGN_UPS: '@Studio.example' });
  const server = await deployment.startServer();
  await expect(signUp(server, 'stranger@example.com')).rejects.toMatchObject({
    code: 'sign_up_closed',
  });
  expect(await command(deployment, 'grant-pro', 'mara@studio.example')).toContain('has no account');

  const owner = await signUp(server, 'mara@studio.example');
  expect(await command(deployment, 'grant-pro', ' Mara@Studio.example')).toContain('is on Pro');
  expect(await planOf(owner)).toBe('pro');
  await command(deployment, 'revoke-pro', owner.email);
  expect(await planOf(owner)).toBe('free');
});
