import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ServiceError} from './errors';
import {noteFailure} from './requestLog';

function toServiceError(error: FastifyError): ServiceError {
  if (error instanceof ServiceError) {
    return error;
  }
  const {statusCode = 500} = error;
  return new ServiceError(statusCode < 500 ? 'bad_request' : 'internal_error');
}

/** The message is left out because it may quote a caller or the model. */
function stackFrames({stack = '', message}: Error): string[] {
  return stack.replace(message, '').match(/(?<=^ +at ).+$/gm) ?? [];
}

/** Turns anything thrown into `{code, message}`. No other error's text gets out. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, statusCode, retryAfterSeconds, modelStatus} =
    toServiceError(error);
  const stack = code === 'internal_error' ? stackFrames(error) : undefined;
  noteFailure(reply, {code, modelStatus, stack});

  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  // Android reads the answer only after sending its whole upload, so let the rest drain.
  request.raw.unpipe().resume();
  reply.status(statusCode).send({code, message});
}
