import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createThrowawayDatabase } from '../run/databases';
import { repoPath } from '../run/environment';
import { startMailSink } from '../run/mailSink';
import { freePort, untilServing } from '../run/ports';
import type { Service } from './service';

type Variables = Record<string, string>;

export interface ServerProcess extends Service {
  port: number;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** What a production build needs around it: a database, an object folder and a mail server. */
export interface Deployment {
  databaseUrl: string;
  /** Scratch space, removed on close. The objects are in `objects` below it. */
  folder: string;
  variables: Variables;
  logLines: string[];
  /** With a `checkout`, it starts from there, and has only the settings in its `.env`. */
  startServer(options?: {
    port?: number;
    variables?: Variables;
    checkout?: string;
  }): Promise<ServerProcess>;
  close(): Promise<void>;
}

async function stop(child: ChildProcess, signal: NodeJS.Signals): Promise<number | null> {
  if (child.kill(signal)) await once(child, 'exit');
  return child.exitCode;
}

/** `root` is a checkout in which `npm run build` has run. */
export async function createDeployment(
  root = repoPath('.'),
  overrides: Variables = {},
): Promise<Deployment> {
  const database = await createThrowawayDatabase();
  const sink = await startMailSink();
  const folder = await mkdtemp(path.join(tmpdir(), 'glassine-'));
  const children: ChildProcess[] = [];
  const logLines: string[] = [];
  const variables = {
    DATABASE_URL: database.url,
    SERVER_SECRET: randomBytes(32).toString('hex'),
    RECEIPT_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: sink.smtpUrl,
    MAIL_FROM: 'Glassine <hello@example.com>',
    OBJECTS_DIR: path.join(folder, 'objects'),
    AWS_EC2_METADATA_DISABLED: 'true',
    ...overrides,
  };

  return {
    databaseUrl: database.url,
    folder,
    variables,
    logLines,
    async startServer(options = {}) {
      const port = options.port ?? (await freePort());
      const url = `http://localhost:${port}`;
      const { checkout } = options;
      const child = spawn(process.execPath, [path.join(checkout ?? root, 'server/dist/main.js')], {
        // Away from `root`, whose .env would add to the settings.
        cwd: checkout ?? folder,
        env: checkout
          ? {}
          : { PORT: String(port), PUBLIC_URL: url, ...variables, ...options.variables },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      children.push(child);
      createInterface(child.stdout).on('line', (line) => logLines.push(line));
      await untilServing(child, `${url}/ready`);
      return {
        url,
        port,
        pid: Number(child.pid),
        databaseUrl: database.url,
        mail: sink.mailbox,
        stop: (signal = 'SIGTERM') => stop(child, signal),
      };
    },
    async close() {
      await Promise.all(children.map((child) => stop(child, 'SIGKILL')));
      await Promise.all([sink.close(), database.drop(), rm(folder, { recursive: true })]);
    },
  };
}
