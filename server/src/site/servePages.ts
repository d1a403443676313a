import { isAppAddress } from '@glassine/core/rules/appAddresses';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Server } from '../buildServer';
import { portalPage } from './portalPage';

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

export async function servePortal({ app, ctx }: Server, root: string): Promise<void> {
  const sendPage = portalPage(ctx, root);
  await app.register(async (site) => {
    cacheHashedFiles(site);
    site.addHook('onSend', async ({ url }, reply) => {
      // The worker that streams downloads lives under /portal/ and serves pages under /s/.
      if (url === '/portal/worker.js') void reply.header('service-worker-allowed', '/s/');
      // A chat in a browser shows these on a page of its own.
      if (url.startsWith('/portal/cards/'))
        void reply.header('cross-origin-resource-policy', 'cross-origin');
    });
    // The plugin's own wildcard route would list the folder of assets for every request.
    await site.register(fastifyStatic, { ...FILES, root, serve: false });
    site.get<{ Params: { '*': string } }>('/portal/*', ({ params }, reply) =>
      reply.sendFile(params['*']),
    );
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
export async function servePages(server: Server, folders: BuiltPages): Promise<void> {
  await servePortal(server, folders.portal);
  await serveApp(server.app, folders.app);
}
