import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnreachable } from '../database/errors';
import { Refusal } from '../refusal';

const MAX_ISSUES = 20;

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const issues = error.validation.slice(0, MAX_ISSUES).map(({ instancePath, message }) => ({
      field: instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
      message,
    }));
    const message = issues.map((issue) => `${issue.field}: ${issue.message}`).join('; ');
    return new Refusal('INVALID_INPUT', { message, issues });
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('TOO_LARGE', { maxBytes: request.routeOptions.bodyLimit });
  if (statusCode === 415) return new Refusal('UNSUPPORTED_TYPE');
  if (statusCode < 500) return new Refusal('INVALID_INPUT', { message: error.message });
  request.log.error({ err: error, route: request.routeOptions.url }, 'call failed');
  return new Refusal(isUnreachable(error) ? 'UNAVAILABLE' : 'SERVER_ERROR');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = toRefusal(error, request);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  void reply.code(status).type('application/json; charset=utf-8').send(body);
}
