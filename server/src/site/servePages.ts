import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isAppAddress } from '@glassine/core/rules/appAddresses';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { browserLanguage } from '../http/language';
import { allowInlineScripts } from '../http/securityHeaders';

export interface BuiltPages {
  app: string;
  portal: string;
}

const FILES = { preCompressed: true, cacheControl: false, index: false } as const;
const HASHED_FILE = /^\/(_expo\/static|assets|portal\/assets)\//;

function cacheHashedFiles(site: FastifyInstance): void {
  site.addHook('onSend', async ({ url, routeOptions }, reply) => {
    const forever = reply.statusCode < 400 && routeOptions.url !== '/*' && HASHED_FILE.test(url);
    void reply.header(
      'cache-control',
      forever ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  });
}

export async function servePortal(server: FastifyInstance, root: string): Promise<void> {
  async function sendPage(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    // Read each time, as the page is, so that the two agree after a new build.
    const hashes = await readFile(path.join(root, 'inline.sha256'), 'utf8');
    allowInlineScripts(reply, hashes.split('\n'));
    const language = browserLanguage(request);
    return reply.header('x-robots-tag', 'noindex').sendFile(`index.${language}.html`);
  }

  await server.register(async (site) => {
    cacheHashedFiles(site);
    site.addHook('onSend', async ({ url }, reply) => {
      // The worker that streams downloads lives under /portal/ and serves pages under /s/.
      if (url === '/portal/worker.js') void reply.header('service-worker-allowed', '/s/');
    });
    await site.register(fastifyStatic, { ...FILES, root, prefix: '/portal/' });
    site.get('/s/*', sendPage);
    site.get('/verify', sendPage);
  });
}

async function serveApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(async (site) => {
    cacheHashedFiles(site);
    await site.register(fastifyStatic, { ...FILES, root, wildcard: false });
    // A mistyped address is a 404 that still shows the app, so that there is a way on.
    site.get('/*', ({ url, headers }, reply) =>
      url === '/' || headers.accept?.includes('text/html')
        ? reply.code(isAppAddress(url) ? 200 : 404).sendFile('index.html')
        : reply.callNotFound(),
    );
  });
}

/** Serves the built browser app and portal beside the API. */
export async function servePages(server: FastifyInstance, folders: BuiltPages): Promise<void> {
  await servePortal(server, folders.portal);
  await serveApp(server, folders.app);
}
