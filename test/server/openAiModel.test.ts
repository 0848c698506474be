import {inspect} from 'node:util';
import {sendJson, type ChatReply} from '../../dev/bench/service/chatServer';
import {analysisRequestSchema} from '../../models/request';
import {createOpenAiModel} from '../../server/vision/openAiModel';
import {answers, startProvider, stove} from './support';

const request = analysisRequestSchema.parse({mode: 'setup'});

async function observeWith(
  replies: ChatReply[],
  {apiKey, signal}: {apiKey?: string; signal?: AbortSignal} = {},
) {
  const {baseUrl, calls} = await startProvider(...replies);
  const model = createOpenAiModel({
    baseUrl,
    model: 'vision',
    apiKey,
    extraFields: {},
  });
  const outcome = await model
    .observe(
      [Buffer.from('photo')],
      request,
      signal ?? new AbortController().signal,
    )
    .catch(error => error);
  return {outcome, calls};
}

function fails(status: number, headers = {}): ChatReply {
  return (response, call) => response.writeHead(status, headers).end(call.body);
}

function chooses(choice: object): ChatReply {
  return response => sendJson(response, {choices: [choice]});
}

const dropsConnection: ChatReply = response => response.destroy();
const stopsMidAnswer: ChatReply = response =>
  response.write('{"choices":', () => response.destroy());
const sendsWebPage: ChatReply = response => response.end('<html></html>');

afterEach(() => jest.restoreAllMocks());

test('one call gives the model’s observation', async () => {
  const {outcome, calls} = await observeWith([answers(stove)]);

  expect(outcome).toEqual(stove);
  expect(calls).toHaveLength(1);
});

test('a setup answer needs no causes', async () => {
  const {outcome} = await observeWith([answers({...stove, causes: undefined})]);

  expect(outcome.causes).toEqual([]);
});

test('the request is JSON of a stated length, since not every server takes chunks', async () => {
  const {calls} = await observeWith([answers(stove)]);

  expect(calls[0].headers).toMatchObject({
    'content-type': 'application/json',
    'content-length': String(calls[0].body.length),
  });
});

test('the key is sent as a bearer token', async () => {
  const {calls} = await observeWith([answers(stove)], {apiKey: 'ours'});

  expect(calls[0].headers.authorization).toBe('Bearer ours');
});

test('credentials in OPENAI_ variables are not sent', async () => {
  jest.replaceProperty(process, 'env', {
    OPENAI_API_KEY: 'unrelated',
    OPENAI_ADMIN_KEY: 'unrelated',
    OPENAI_ORG_ID: 'unrelated',
    OPENAI_PROJECT_ID: 'unrelated',
  });

  const {calls} = await observeWith([answers(stove)]);

  expect(JSON.stringify(calls[0].headers)).not.toContain('unrelated');
});

test('OPENAI_LOG cannot put photos in the log', async () => {
  jest.replaceProperty(process, 'env', {OPENAI_LOG: 'debug'});
  const debug = jest.spyOn(console, 'debug');

  await observeWith([answers(stove)]);

  expect(debug).not.toHaveBeenCalled();
});

test('photos do not follow a redirect', async () => {
  const elsewhere = await startProvider(answers(stove));

  const {outcome} = await observeWith([
    fails(307, {location: elsewhere.baseUrl}),
  ]);

  expect(outcome.code).toBe('model_unavailable');
  expect(elsewhere.calls).toEqual([]);
});

test.each([
  ['a refusal', {message: {content: null, refusal: 'No.'}}],
  ['a content filter', {finish_reason: 'content_filter'}],
])('%s is reported as refused', async (_kind, choice) => {
  const {outcome} = await observeWith([chooses(choice)]);

  expect(outcome.code).toBe('model_refused');
});

test.each([
  ['prose', chooses({message: {content: 'What a nice stove!'}})],
  ['an empty answer', chooses({message: {content: null}})],
  ['an answer without hazards', answers({...stove, hazards: undefined})],
  ['a made-up setup', answers({...stove, setupType: 'volcano'})],
  ['a web page', sendsWebPage],
])('%s is invalid, and not paid for twice', async (_kind, reply) => {
  const {outcome, calls} = await observeWith([reply]);

  expect(outcome.code).toBe('model_invalid');
  expect(calls).toHaveLength(1);
});

test('an answer that ran out of tokens says so', async () => {
  const {outcome} = await observeWith([
    chooses({finish_reason: 'length', message: {content: '{"subject":'}}),
  ]);

  expect(outcome.message).toContain('token limit');
});

test.each([
  ['a 429', fails(429, {'retry-after': '0'})],
  ['a 500', fails(500)],
  ['a dropped connection', dropsConnection],
  ['a connection dropped mid-answer', stopsMidAnswer],
])('%s is tried again', async (_kind, failure) => {
  const {outcome} = await observeWith([failure, answers(stove)]);

  expect(outcome).toEqual(stove);
});

test('a retry sends the photos again', async () => {
  const {calls} = await observeWith([fails(500), answers(stove)]);

  expect(String(calls[1].body)).toContain(btoa('photo'));
});

test('there is only one retry', async () => {
  const {outcome, calls} = await observeWith([fails(503)]);

  expect(outcome.code).toBe('model_unavailable');
  expect(calls).toHaveLength(2);
});

test.each([
  ['a rejected key', fails(401)],
  ['a long Retry-After', fails(429, {'retry-after': '20'})],
])('%s is not tried again', async (_kind, failure) => {
  const {outcome} = await observeWith([failure, answers(stove)]);

  expect(outcome.code).toBe('model_unavailable');
});

test('a provider’s error keeps its status and loses its text', async () => {
  const {outcome} = await observeWith([fails(400)]);

  expect(outcome.modelStatus).toBe(400);
  expect(inspect(outcome)).not.toContain('base64');
});

test('an abort ends a stalled answer, with no retry', async () => {
  const caller = new AbortController();
  const stalls: ChatReply = response =>
    response.write('{"choices":', () => caller.abort());

  const {outcome, calls} = await observeWith([stalls], {signal: caller.signal});

  expect(outcome).toBeInstanceOf(Error);
  expect(calls).toHaveLength(1);
});
