import { ApiError } from '@glassine/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { LostObjectError } from '../adapters/objects/objectStore';

function toApiError(error: FastifyError): ApiError {
  const status = error.statusCode ?? 500;
  if (error instanceof ApiError) return error;
  if (error instanceof LostObjectError) {
    return new ApiError(500, 'damaged', 'The server’s copy of this file is incomplete.');
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1);
    return new ApiError(400, 'invalid', [field, issue?.message].filter(Boolean).join(': '));
  }
  if (status === 413)
    return new ApiError(413, 'body_too_large', 'That is too much to send at once.');
  if (status < 500) return new ApiError(status, 'invalid', 'The request could not be read.');
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, retryAfterSeconds } = toApiError(error);
  if (status >= 500 && !request.socket.destroyed)
    request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
  return reply.status(status).type('application/json').send({ code, message, retryAfterSeconds });
}
