import { generateKeyPairSync } from 'node:crypto';
import formbody from '@fastify/formbody';
import type { ServiceAccount } from '@glassine/server/adapters/google/serviceAccount';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

const ACCESS_TOKEN = 'loopback-access-token';

export interface FcmMessage {
  token: string;
  android: Record<string, string>;
  data: Record<string, string>;
}

interface Answer {
  status: number;
  headers?: Record<string, string>;
  body: object;
}

export interface LoopbackFcm {
  url: string;
  account: ServiceAccount;
  close(): Promise<void>;
}

/** Speaks FCM's v1 API and Google's token exchange. `answer` may return a fault to reply with. */
export async function startLoopbackFcm(
  answer: (message: FcmMessage) => Answer | void | Promise<Answer | void>,
): Promise<LoopbackFcm> {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formbody);

  app.post<{ Body: { assertion: string } }>('/token', async ({ body }) => {
    await jwtVerify(body.assertion, publicKey, {
      audience: `${url}/token`,
      requiredClaims: ['scope', 'iss', 'exp'],
    });
    return { access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' };
  });
  app.post<{ Body: { message: FcmMessage } }>(
    '/v1/projects/loopback/messages::send',
    async (request, reply) => {
      if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
        return reply.status(401).send({});
      const fault = await answer(request.body.message);
      if (!fault) return { name: 'projects/loopback/messages/1' };
      return reply
        .status(fault.status)
        .headers(fault.headers ?? {})
        .send(fault.body);
    },
  );

  const url: string = await app.listen({ host: '127.0.0.1', port: 0 });
  const account = {
    project_id: 'loopback',
    client_email: 'push@loopback.test',
    private_key: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    token_uri: `${url}/token`,
  };
  return { url, account, close: () => app.close() };
}
