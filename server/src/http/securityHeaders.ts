import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";

/** Pages hold keys, so they run our scripts only and talk to no other host. */
function policy(...scriptHashes: string[]): Parameters<typeof helmet.contentSecurityPolicy>[0] {
  return {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: [SELF, "'wasm-unsafe-eval'", ...scriptHashes.map((hash) => `'sha256-${hash}'`)],
      // React Native for Web writes its styles at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'blob:', 'data:'],
      mediaSrc: [SELF, 'blob:'],
      fontSrc: [SELF, 'data:'],
      connectSrc: [SELF, 'blob:'],
      workerSrc: [SELF],
      manifestSrc: [SELF],
      frameSrc: [SELF],
      frameAncestors: [SELF],
      formAction: [SELF],
      baseUri: ["'none'"],
    },
  };
}

/** Helmet is set up once here. Its Fastify plugin would do that again for every request. */
export function addSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet({
    // The Apple and Google sign-in pop-up answers through its opener.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: policy(),
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}

/** Lets this page run the inline scripts that have these SHA-256 hashes, in base 64. */
export function allowInlineScripts({ request, raw }: FastifyReply, hashes: string[]): void {
  helmet.contentSecurityPolicy(policy(...hashes))(request.raw, raw, () => undefined);
}
