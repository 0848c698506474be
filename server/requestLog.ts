import type {FastifyReply} from 'fastify';
import type {ServiceErrorCode} from '../models/failures';

/** The status that proxies log when the caller hangs up before the answer. */
const CALLER_HUNG_UP = 499;

interface LoggedFailure {
  code: ServiceErrorCode;
  modelStatus?: number;
  /** Where an unexpected error was thrown, without its message. */
  stack?: string[];
}

/**
 * All that is recorded of a request. Fastify's own logger stays off, because
 * its lines hold addresses, URLs and the text of errors.
 */
export interface LogLine extends Partial<LoggedFailure> {
  status: number;
  durationMs: number;
}

export type Log = (line: LogLine) => void;

const failures = new WeakMap<FastifyReply, LoggedFailure>();

export function noteFailure(reply: FastifyReply, failure: LoggedFailure): void {
  failures.set(reply, failure);
}

export function logWhenClosed(reply: FastifyReply, log: Log): void {
  const startedAt = performance.now();
  reply.raw.once('close', () =>
    log({
      status: reply.raw.writableEnded ? reply.statusCode : CALLER_HUNG_UP,
      ...failures.get(reply),
      durationMs: Math.round(performance.now() - startedAt),
    }),
  );
}

export function logToConsole(line: LogLine): void {
  console.log(JSON.stringify(line));
}
