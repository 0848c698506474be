import {once} from 'node:events';
import {json} from 'node:stream/consumers';
import {
  failureOf,
  startService,
  startUpload,
  stove,
  waitingModel,
} from './support';

test('a silent model gets a timeout, and its call is aborted', async () => {
  const {observe, called} = waitingModel();
  const service = await startService({observe, deadlineMs: 2000});

  expect(await failureOf(await service.post())).toMatchObject({
    status: 504,
    code: 'model_timeout',
  });
  expect((await called).aborted).toBe(true);
});

test('an upload that stalls gets a timeout', async () => {
  const upload = startUpload(await startService({deadlineMs: 50}));

  const [response] = await once(upload, 'response');

  expect(response.statusCode).toBe(408);
  expect(await json(response)).toMatchObject({code: 'upload_timeout'});
});

describe('a caller who hangs up', () => {
  async function hangUpOnTheModel() {
    const {observe, called} = waitingModel();
    const service = await startService({observe, maxConcurrentAnalyses: 1});
    const caller = new AbortController();
    const sending = service.post(undefined, {signal: caller.signal});
    const signal = await called;
    caller.abort();
    await Promise.allSettled([sending, service.firstLogLine]);
    return {service, signal};
  }

  test('aborts the model call', async () => {
    const {signal} = await hangUpOnTheModel();

    expect(signal.aborted).toBe(true);
  });

  test('frees their place', async () => {
    const {service} = await hangUpOnTheModel();
    service.model.observe.mockResolvedValue(stove);

    expect((await service.post()).status).toBe(200);
  });

  test('is not logged as a failure of the model', async () => {
    const {service} = await hangUpOnTheModel();

    expect(await service.firstLogLine).toEqual({
      status: 499,
      durationMs: expect.any(Number),
    });
  });
});
