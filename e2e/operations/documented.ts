import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { repoPath } from '../../dev/run/environment';

/** Runs a script as an operator's shell would, with none of the test runner's settings. */
export async function shell(script: string, cwd: string) {
  const env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    npm_config_update_notifier: 'false',
  };
  return (await promisify(execFile)('bash', ['--norc', '-euc', script], { cwd, env })).stdout;
}

/** The one block of shell commands in the docs that has these words. */
export function documentedSteps(words: string) {
  const blocks = readdirSync(repoPath('docs'), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.md'))
    .flatMap((name) => [
      ...readFileSync(repoPath(`docs/${name}`), 'utf8').matchAll(/```sh\n(.*?)```/gs),
    ])
    .map(([, block]) => block)
    .filter((block) => block.includes(words));
  if (blocks.length !== 1) throw new Error(`${blocks.length} blocks in the docs have “${words}”`);
  return blocks[0];
}

/** A built release's own files, with a link to its packages, which would take a minute to copy. */
export const copyCheckout = (release: string, to: string) =>
  shell(
    `mkdir -p '${to}'
    rsync -aR package.json .env.example server portal/dist mobile/dist '${to}'
    ln -s "$PWD/node_modules" '${to}'`,
    release,
  );

export const asEnvFile = (variables: Record<string, string>) =>
  Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
