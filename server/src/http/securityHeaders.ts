import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";

/** Pages hold keys, so they run our scripts only and talk to no other host. */
export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    // The Apple and Google sign-in pop-up answers through its opener.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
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
    },
  });
}
