import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { expect } from '@playwright/test';
import { repoPath } from '../../dev/run/environment';
import { freePort } from '../../dev/run/ports';
import { shell } from './documented';

const TEMPORARY_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** The example on one worker, changed only in where it listens and keeps its files. */
export async function startNginx(folder: string, serverPort: number, { tls = true } = {}) {
  const port = await freePort();
  await shell(
    `openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=localhost \
      -keyout photos.key -out photos.pem`,
    folder,
  );
  const temporary = TEMPORARY_PATHS.map((kind) => `${kind}_temp_path ${folder}/${kind};`);
  const config = readFileSync(repoPath('server/nginx.conf'), 'utf8')
    .replace('worker_processes auto', 'worker_processes 1')
    .replace('443 ssl http2', `127.0.0.1:${port} ${tls ? 'ssl http2' : ''}`)
    .replace('127.0.0.1:4000;', `127.0.0.1:${serverPort};`)
    .replaceAll(/\/run|\/var\/log\/nginx|\/etc\/ssl/g, folder)
    .replace('http {', `http { ${temporary.join(' ')}`);
  writeFileSync(`${folder}/nginx.conf`, config);

  const options = [
    '-c',
    `${folder}/nginx.conf`,
    '-e',
    'stderr',
    '-g',
    'daemon off; error_log stderr;',
  ];
  const nginx = spawn('nginx', options, {
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: 'inherit',
  });
  await once(nginx, 'spawn');
  await expect(() => once(connect(port, '127.0.0.1').end(), 'connect')).toPass({ timeout: 15_000 });
  return {
    port,
    certificate: readFileSync(`${folder}/photos.pem`),
    errorLog: () => readFileSync(`${folder}/error.log`, 'utf8'),
    stop: async () => nginx.kill() && once(nginx, 'exit'),
  };
}
