import {setTimeout as sleep} from 'node:timers/promises';
import fastify, {type FastifyInstance} from 'fastify';
import {analyzeRoute} from './analyzeRoute';
import {handleError} from './errorHandler';
import {ServiceError} from './errors';
import {logToConsole, logWhenClosed, type Log} from './requestLog';
import type {ServiceSettings} from './settings';
import type {VisionModel} from './vision/visionModel';

/** Under the phone's 30 s, so that the phone gets a reason rather than silence. */
const DEADLINE_MS = 25_000;
/** How long after the deadline a caller that is still sending gets to read its answer. */
const GRACE_MS = 2000;

const HEALTH_PATH = '/health';
const NO_STORE = {'cache-control': 'no-store'};

interface ServerOptions {
  model: VisionModel;
  settings: ServiceSettings;
  log?: Log;
  /** Covers the upload, the model call and its retry. */
  deadlineMs?: number;
}

/** Lets running analyses finish, without waiting on connections that are only kept alive. */
function drainOnClose(app: FastifyInstance, limitMs: number): void {
  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
    sleep(limitMs, undefined, {ref: false}).then(() =>
      app.server.closeAllConnections(),
    );
  });
  app.addHook('onSend', async (_request, reply) => {
    if (closing) {
      reply.header('connection', 'close');
    }
  });
}

/** Builds the analysis service. The caller makes it listen. */
export function buildServer({
  model,
  settings,
  log = logToConsole,
  deadlineMs = DEADLINE_MS,
}: ServerOptions): FastifyInstance {
  const app = fastify({
    trustProxy: settings.trustedProxies,
    requestTimeout: deadlineMs + GRACE_MS,
    // A malformed URL is refused before any hook runs.
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, reply.headers(NO_STORE)),
    // Fastify's own answer while closing has no code.
    return503OnClosing: false,
  });

  app.removeAllContentTypeParsers();
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ServiceError('not_found');
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(NO_STORE);
    if (request.routeOptions.url !== HEALTH_PATH) {
      logWhenClosed(reply, log);
    }
  });
  drainOnClose(app, deadlineMs + GRACE_MS);

  app.get(HEALTH_PATH, () => ({status: 'ok'}));
  app.register(analyzeRoute, {model, settings, deadlineMs});
  return app;
}
