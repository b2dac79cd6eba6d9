import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, RateLimitError } from '../errors';

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof RateLimitError) {
    reply.header('Retry-After', error.retryAfterSeconds);
  }
  if (error instanceof ApiError) {
    if (error.statusCode >= 500) {
      request.log.error(error);
    } else if (error.cause) {
      request.log.warn(error);
    }
    return reply.code(error.statusCode).send({ code: error.code, message: error.message });
  }
  // Fastify's own errors: malformed JSON, an oversized body, a failed schema.
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'invalid_request', message: error.message });
  }
  request.log.error(error);
  return reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
}

export function handleNotFound(request: FastifyRequest): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
}
