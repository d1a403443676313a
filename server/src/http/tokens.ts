import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Only this is stored, so a copy of the database lets nobody in. */
export const hashToken = (token: string): string => hash('sha256', token);

/** Empty when the request has none. */
export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
