import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const bearer = (description: string): { type: 'http'; scheme: string; description: string } => ({
  type: 'http',
  scheme: 'bearer',
  description,
});

/** Serves the contracts of every route that is added after this call. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  const securitySchemes = {
    session: bearer('A session token.'),
    unlocked: bearer('The token of a session that has answered its challenge.'),
    link: bearer('The link id, its access token and the browser’s own token, joined by dots.'),
  };
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Glassine', version: '1' },
      components: { securitySchemes },
    },
    // Pages and files have no contract.
    transform: (route) =>
      route.schema?.summary ? jsonSchemaTransform(route) : { ...route, schema: { hide: true } },
  });
  app.get('/openapi.json', async () => app.swagger());
}
