import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Writes one line for each request, with its route and without its IP address, query or headers. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    // Health probes and entitlement checks are nearly all of the traffic.
    const isRoutine = request.method === 'GET' && reply.statusCode === 200 && !error;
    request.log[isRoutine ? 'debug' : 'info'](
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        err: error ?? undefined,
      },
      'Request completed',
    );
  }
}
