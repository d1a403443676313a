import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyInstance, FastifyReply } from 'fastify';

const SELF = "'self'";

/** Pages hold keys, so they run our scripts only and talk to no other host. */
function policy(...scriptHashes: string[]): FastifyHelmetOptions['contentSecurityPolicy'] {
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

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    // The Apple and Google sign-in pop-up answers through its opener.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: policy(),
  });
}

/** Lets this page run the inline scripts that have these SHA-256 hashes, in base 64. */
export function allowInlineScripts(reply: FastifyReply, hashes: string[]): void {
  reply.helmet({ contentSecurityPolicy: policy(...hashes) });
}
