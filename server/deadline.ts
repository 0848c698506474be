import type {FastifyReply} from 'fastify';
import type {ServiceErrorCode} from '../models/failures';
import {ServiceError} from './errors';

/**
 * Aborts when time runs out or the caller hangs up. Fastify's `request.signal`
 * won't do: on an upload it aborts as soon as the body has been read.
 */
export function startDeadline(reply: FastifyReply, ms: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), ms);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    if (!reply.raw.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
}

/** Rejects with the code as soon as the signal aborts, even if the work never settles. */
export function beforeDeadline<Result>(
  signal: AbortSignal,
  code: ServiceErrorCode,
  work: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new ServiceError(code));
    if (signal.aborted) {
      giveUp();
    } else {
      signal.addEventListener('abort', giveUp);
      work().then(resolve, reject);
    }
  });
}
