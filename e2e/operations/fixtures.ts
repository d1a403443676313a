import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { createS3Client } from '@glassine/server/adapters/objects/s3Objects';
import { test as base } from '@playwright/test';
import { createDeployment, type Deployment } from '../../dev/testing/deployment';

/** Named after the test runner, which every worker has as its parent. */
export const CLONE = `${tmpdir()}/glassine-release-${process.ppid}`;

/** `RELEASE_DIR` names a checkout that is already built, to save building the clone. */
export const RELEASE = process.env.RELEASE_DIR ?? CLONE;

export const test = base.extend<{
  deploy: (variables?: Record<string, string>) => Promise<Deployment>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  deploy: async ({}, use) => {
    const deployments: Deployment[] = [];
    await use(async (variables) => {
      deployments.unshift(await createDeployment(RELEASE, variables));
      return deployments[0];
    });
    await Promise.all(deployments.map((deployment) => deployment.close()));
  },
});

/** A new bucket at `TEST_S3_URL`. Without that setting, the servers share a folder. */
export async function sharedStore() {
  if (!process.env.TEST_S3_URL) return {};
  const { origin, username, password } = new URL(process.env.TEST_S3_URL);
  const bucket = `glassine-${randomUUID()}`;
  const settings = {
    endpoint: origin,
    region: 'us-east-1',
    bucket,
    accessKeyId: username,
    secretAccessKey: password,
  };
  await createS3Client(settings).send(new CreateBucketCommand({ Bucket: bucket }));
  return {
    S3_ENDPOINT: origin,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: password,
  };
}

/** What `npm run check-storage` prints. */
export async function checkStorage({ folder, variables }: Deployment) {
  const options = { cwd: folder, env: { ...variables, PUBLIC_URL: 'http://localhost' } };
  const command = promisify(execFile)(
    process.execPath,
    [`${RELEASE}/server/dist/checkStorage.js`],
    options,
  );
  return (await command.catch((failure) => failure)).stdout;
}
