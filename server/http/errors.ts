// The one error handler: whatever was thrown leaves as `{code, message}`.
import { codeForStatus } from '@faodoi/core/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../db/outage';
import { Refusal } from './Refusal';

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const problems = error.validation.map(
      ({ instancePath, message }) => `${instancePath.slice(1) || error.validationContext}: ${message}`,
    );
    return new Refusal('invalid_request', problems.join('; '));
  }
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(codeForStatus(error.statusCode), error.message);
  return new Refusal(isDatabaseOutage(error) ? 'unavailable' : 'server_error');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toRefusal(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  void reply
    .code(statusCode)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message });
}
