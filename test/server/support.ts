import {mkdtempSync, rmSync} from 'node:fs';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {
  completionOf,
  sendJson,
  startChatServer,
  type ChatCall,
  type ChatReply,
} from '../../dev/bench/service/chatServer';
import type {Observation} from '../../playbook';
import {buildServer} from '../../server/app';
import type {LogLine} from '../../server/requestLog';
import {readServiceSettings, type ServiceSettings} from '../../server/settings';
import type {VisionModel} from '../../server/vision/visionModel';

export const stove: Observation = {
  subject: 'solid_fuel',
  setupType: 'freestanding_stove',
  setupConfidence: 0.9,
  fuels: ['logs', 'kindling'],
  fire: 'unlit',
  method: 'top_down',
  hazards: [],
  causes: [],
  summary: 'Those split logs make a good base.',
};

const cleanups: (() => unknown)[] = [];
afterEach(() => Promise.all(cleanups.splice(0).map(cleanup => cleanup())));

export function afterThisTest(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'ingle-'));
  afterThisTest(() => rmSync(folder, {recursive: true}));
  return folder;
}

export function image(width = 64, height = 48) {
  return sharp({create: {width, height, channels: 3, background: 'black'}});
}

/** One photo in setup mode, unless told otherwise. */
export async function formOf({
  photos,
  fields = {mode: 'setup'},
}: {photos?: Buffer[]; fields?: Record<string, string>} = {}) {
  const form = new FormData();
  for (const photo of photos ?? [await image().jpeg().toBuffer()]) {
    form.append('photos', new Blob([photo]), 'photo.jpg');
  }
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  return form;
}

export function deferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(settle => {
    resolve = settle;
  });
  return {promise, resolve};
}

/** A model that keeps its caller waiting until `answer` is called. */
export function waitingModel() {
  const call = deferred<AbortSignal>();
  const observation = deferred<Observation>();
  const observe: VisionModel['observe'] = (_photos, _request, signal) => {
    call.resolve(signal);
    return observation.promise;
  };
  return {
    observe,
    called: call.promise,
    answer: () => observation.resolve(stove),
  };
}

interface ServiceOptions extends Partial<ServiceSettings> {
  observe?: VisionModel['observe'];
  deadlineMs?: number;
}

export async function startService({
  observe = async () => stove,
  deadlineMs,
  ...settings
}: ServiceOptions = {}) {
  const model = {observe: jest.fn(observe)};
  const firstLogLine = deferred<LogLine>();
  const app = buildServer({
    model,
    settings: {...readServiceSettings({}), ...settings},
    log: firstLogLine.resolve,
    deadlineMs,
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});
  afterThisTest(() => {
    app.server.close().closeAllConnections();
  });

  return {
    url,
    model,
    firstLogLine: firstLogLine.promise,
    post: async (form?: FormData, init?: RequestInit) =>
      fetch(`${url}/v1/analyze`, {
        method: 'POST',
        body: form ?? (await formOf()),
        ...init,
      }),
  };
}

/** Sends the start of a photo, and leaves the rest to the test. */
export function startUpload({url}: {url: string}) {
  const upload = request(`${url}/v1/analyze`, {
    method: 'POST',
    headers: {'content-type': 'multipart/form-data; boundary=x'},
  });
  upload.write(
    '--x\r\nContent-Disposition: form-data; name="photos"; filename="a"\r\n\r\n',
  );
  afterThisTest(() => upload.destroy());
  return upload;
}

export async function failureOf(response: Response) {
  return {status: response.status, ...(await response.json())};
}

export function answers(answer: unknown): ChatReply {
  return response => sendJson(response, completionOf(answer));
}

/** A Chat Completions server that gives these replies in turn, and then repeats the last. */
export async function startProvider(...replies: ChatReply[]) {
  const calls: ChatCall[] = [];
  const {baseUrl, close} = await startChatServer((response, call) => {
    calls.push(call);
    replies[Math.min(calls.length, replies.length) - 1](response, call);
  });
  afterThisTest(close);
  return {baseUrl, calls};
}
