import type {IncomingMessage, ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {createProxyServer} from 'httpxy';
import {loadConfig, runServer} from 'metro';
import sirv from 'sirv';

const staticFolders = ['page', '../scenes', '../../assets'];

interface PreviewOptions {
  host: string;
  port: number;
  serviceUrl: string;
  /** Null when the stand-in answers. */
  modelName: string | null;
}

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: unknown) => void,
) => unknown;

function route(
  url: string,
  respond: (
    request: IncomingMessage,
    response: ServerResponse,
  ) => Promise<unknown>,
): Middleware {
  return (request, response, next) =>
    request.url === url ? respond(request, response).catch(next) : next();
}

/** Resolves with the preview's address. */
export async function startPreview({
  host,
  port,
  serviceUrl,
  modelName,
}: PreviewOptions): Promise<string> {
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port,
  });
  // Reached through the page's own origin, the service needs no CORS.
  const service = createProxyServer({target: serviceUrl});

  const {httpServer} = await runServer(config, {
    host,
    waitForBundler: true,
    unstable_extraMiddleware: [
      route('/v1/analyze', service.web.bind(service)),
      route('/model-name', async (_, response) =>
        response.end(JSON.stringify(modelName)),
      ),
      ...staticFolders.map(folder =>
        sirv(path.join(__dirname, folder), {dev: true}),
      ),
    ],
  });
  return `http://${host}:${(httpServer.address() as AddressInfo).port}`;
}
