import { execFileSync, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';
import { createProxyServer } from 'http-proxy-3';
import { build } from 'vite';
import { repoPath } from './environment';
import { freePort, untilServing } from './ports';

export interface Metro {
  url: string;
  /** Resolves once the browser app has been bundled, so that the first page opens at once. */
  warm(): Promise<void>;
}

/** Rebuilds the portal whenever its source changes. */
export async function watchPortal(): Promise<void> {
  await build({ root: repoPath('portal'), logLevel: 'error', build: { watch: {} } });
}

export async function startMetro(serverPort: number): Promise<Metro> {
  execFileSync(process.execPath, [repoPath('mobile/web/prepare.mjs')], { cwd: repoPath('dev') });
  const port = await freePort(8081);
  const url = `http://localhost:${port}`;
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = spawn(
    process.execPath,
    [expo, 'start', '--dev-client', '--scheme', 'glassine', '--port', String(port)],
    {
      cwd: repoPath('dev'),
      env: {
        ...process.env,
        NODE_ENV: 'development',
        EXPO_PUBLIC_SERVER_PORT: String(serverPort),
        // Otherwise `warm` would bundle only what comes before Welcome.
        EXPO_NO_METRO_LAZY: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => child.kill());

  return {
    url,
    async warm() {
      await untilServing(child, `${url}/status`);
      const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text();
      const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
      if (bundle) await (await fetch(url + bundle)).arrayBuffer();
    },
  };
}

/** Hands Metro whatever the API and the portal do not answer, so that all share one origin. */
export function forwardToMetro(app: FastifyInstance, metro: Metro): void {
  // Metro refuses requests that come from another origin than its own.
  const proxy = createProxyServer({
    target: metro.url,
    changeOrigin: true,
    headers: { origin: metro.url },
  });
  proxy.on('error', (_error, _request, response) => response.destroy());
  app.server.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head));
  app.get('/*', (request, reply) => {
    // Fast refresh evaluates code, which the production policy forbids.
    reply.raw.removeHeader('content-security-policy');
    void reply.hijack();
    proxy.web(request.raw, reply.raw);
  });
}
