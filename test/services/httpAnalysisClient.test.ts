import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import type {AnalysisRequest} from '../../models/request';
import {createHttpAnalysisClient} from '../../services/httpAnalysisClient';

const request: AnalysisRequest = {
  mode: 'diagnose',
  userFuels: ['logs', 'paper'],
  symptoms: ['weak_draw'],
  userOverrideSetup: null,
  hints: {fuels: ['logs'], method: 'top_down'},
  units: 'imperial',
};

const MISSING_PHOTO = 'file:///missing.jpg';

async function photoPart(uri: string) {
  if (uri === MISSING_PHOTO) {
    throw new Error('ENOENT');
  }
  return new Blob([`bytes of ${uri}`], {type: 'image/jpeg'});
}

let server: Server;
let origin: string;
let received: {message: IncomingMessage; body: Buffer}[];
let reply: (response: ServerResponse) => void;

beforeEach(async () => {
  received = [];
  replyWith(200, '{}');
  server = createServer(async (message, response) => {
    received.push({message, body: await buffer(message)});
    reply(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(async () => {
  jest.restoreAllMocks();
  server.close().closeAllConnections();
  await once(server, 'close');
});

function replyWith(status: number, body: string) {
  reply = response => response.writeHead(status).end(body);
}

function analyze({
  baseUrl = origin,
  photoUris = ['file:///a.jpg'],
  signal = new AbortController().signal,
} = {}) {
  const client = createHttpAnalysisClient({baseUrl, photoPart});
  return client.analyze(request, photoUris, signal);
}

function receivedForm() {
  const {message, body} = received[0]!;
  const headers = {'content-type': message.headers['content-type']!};
  return new Response(body, {headers}).formData();
}

describe('the request', () => {
  test('is one POST to /v1/analyze', async () => {
    await analyze();
    expect(received.map(({message}) => [message.method, message.url])).toEqual([
      ['POST', '/v1/analyze'],
    ]);
  });

  test('keeps the address’s path, and ignores a slash at its end', async () => {
    await analyze({baseUrl: `${origin}/ingle/`});
    expect(received[0]?.message.url).toBe('/ingle/v1/analyze');
  });

  test('carries each field as JSON, and no other', async () => {
    await analyze();
    const fields = [...(await receivedForm())]
      .filter(([name]) => name !== 'photos')
      .map(([name, value]) => [name, JSON.parse(String(value))]);
    expect(Object.fromEntries(fields)).toEqual(request);
  });

  test('carries the photos in order', async () => {
    await analyze({photoUris: ['file:///a.jpg', 'file:///b.jpg']});
    const photos = (await receivedForm()).getAll('photos') as File[];
    expect(await Promise.all(photos.map(photo => photo.text()))).toEqual([
      'bytes of file:///a.jpg',
      'bytes of file:///b.jpg',
    ]);
  });

  test('neither sends nor keeps cookies', async () => {
    // Node has no cookie jar, so only the option can be seen.
    const send = jest.spyOn(globalThis, 'fetch');
    await analyze();
    expect(send.mock.calls[0]?.[1]?.credentials).toBe('omit');
  });

  test('is not sent when a photo is missing', async () => {
    await expect(
      analyze({photoUris: ['file:///a.jpg', MISSING_PHOTO]}),
    ).rejects.toMatchObject({code: 'photo_missing'});
    expect(received).toEqual([]);
  });

  test('hangs up when it is aborted', async () => {
    const controller = new AbortController();
    const hungUp = new Promise(resolve => {
      reply = response => {
        response.on('close', () => resolve(true));
        controller.abort();
      };
    });
    await expect(analyze({signal: controller.signal})).rejects.toThrow();
    expect(await hungUp).toBe(true);
  });
});

describe('the reply', () => {
  test('is handed on as it came', async () => {
    replyWith(200, '{"setupType":"rocket_heater","ventNote":"200 °C"}');
    expect(await analyze()).toEqual({
      setupType: 'rocket_heater',
      ventNote: '200 °C',
    });
  });

  test.each([
    [
      'the service’s own error',
      'rate_limited',
      429,
      '{"code":"rate_limited","message":"Slow down."}',
    ],
    [
      'an error code from a newer service',
      'http_error',
      400,
      '{"code":"brand_new"}',
    ],
    ['a proxy’s error page', 'http_error', 502, '<h1>Bad Gateway</h1>'],
    ['a Wi-Fi sign-in page', 'invalid_response', 200, '<h1>Sign in</h1>'],
    ['no body', 'invalid_response', 200, ''],
  ])('with %s fails as %s', async (_name, code, status, body) => {
    replyWith(status, body);
    await expect(analyze()).rejects.toMatchObject({code});
  });

  test('that never starts is a network failure', async () => {
    reply = response => response.destroy();
    await expect(analyze()).rejects.toMatchObject({code: 'network'});
  });

  test('that is cut short is a network failure', async () => {
    reply = response => response.write('{"setup', () => response.destroy());
    await expect(analyze()).rejects.toMatchObject({code: 'network'});
  });
});
