import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { createS3Client } from '@glassine/server/adapters/objects/s3Objects';
import { test as base } from '@playwright/test';
import { createDeployment, type Deployment } from '../../dev/testing/deployment';
import { startNginx } from './nginx';
import { RELEASE } from './releases';

export const test = base.extend<{
  deploy: (variables?: Record<string, string>) => Promise<Deployment>;
  nginxFor: typeof startNginx;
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
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  nginxFor: async ({}, use) => {
    const started = [];
    await use(async (...options) => {
      started.unshift(await startNginx(...options));
      return started[0];
    });
    await Promise.all(started.map(({ stop }) => stop()));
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

/** What one of the operator's commands prints. */
export async function command({ folder, variables }: Deployment, ...words: string[]) {
  const options = { cwd: folder, env: { ...variables, PUBLIC_URL: 'http://localhost' } };
  const script = `${RELEASE}/server/dist/commands.js`;
  const running = promisify(execFile)(process.execPath, [script, ...words], options);
  const { stdout, stderr } = await running.catch((failure) => failure);
  return stdout || stderr;
}

export const checkStorage = (deployment: Deployment) => command(deployment, 'check-storage');
