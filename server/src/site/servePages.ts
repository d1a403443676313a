import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isPortalPage, PORTAL_ASSETS } from './portalPaths';

export interface BuiltPages {
  app: string;
  portal: string;
}

const HASHED_FILE = /^\/(_expo\/static|assets|portal\/assets)\//;

/** Serves the built browser app and portal beside the API. */
export async function servePages(server: FastifyInstance, folders: BuiltPages): Promise<void> {
  function sendPage({ url, headers }: FastifyRequest, reply: FastifyReply): FastifyReply {
    if (isPortalPage(url)) {
      return reply.header('x-robots-tag', 'noindex').sendFile('index.html', folders.portal);
    }
    // The app's screens have addresses of their own, which only the app knows.
    if (url === '/' || headers.accept?.includes('text/html')) return reply.sendFile('index.html');
    reply.callNotFound();
    return reply;
  }

  await server.register(async (site) => {
    const options = {
      preCompressed: true,
      cacheControl: false,
      wildcard: false,
      index: false as const,
    };
    site.addHook('onSend', async ({ url, routeOptions }, reply) => {
      const forever = routeOptions.url !== '/*' && HASHED_FILE.test(url);
      void reply.header(
        'cache-control',
        forever ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    });
    await site.register(fastifyStatic, { ...options, root: folders.app });
    await site.register(fastifyStatic, {
      ...options,
      root: folders.portal,
      prefix: PORTAL_ASSETS,
      decorateReply: false,
    });
    site.get('/*', sendPage);
  });
}
