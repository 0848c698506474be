import {createDailyLimit} from '../../server/limits';
import {failureOf, formOf, startService, waitingModel} from './support';

const from = (address: string) => ({headers: {'x-forwarded-for': address}});

async function expectToBeToldToWait(response: Response, failure: object) {
  expect(await failureOf(response)).toMatchObject(failure);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
}

describe('the rate limit', () => {
  test('tells an address over it when to come back', async () => {
    const service = await startService({rateLimitPerMinute: 1});
    await service.post();

    await expectToBeToldToWait(await service.post(), {
      status: 429,
      code: 'rate_limited',
    });
  });

  test('tells clients apart behind a trusted proxy', async () => {
    const service = await startService({
      rateLimitPerMinute: 1,
      trustedProxies: ['127.0.0.1'],
    });
    await service.post(undefined, from('192.0.2.1'));

    expect((await service.post(undefined, from('192.0.2.2'))).status).toBe(200);
    expect((await service.post(undefined, from('192.0.2.1'))).status).toBe(429);
  });

  test('ignores the address that any other caller claims', async () => {
    const service = await startService({rateLimitPerMinute: 1});
    await service.post(undefined, from('192.0.2.1'));

    expect((await service.post(undefined, from('192.0.2.2'))).status).toBe(429);
  });

  test('leaves the health check alone', async () => {
    const service = await startService({rateLimitPerMinute: 1});
    await fetch(`${service.url}/health`);

    expect((await fetch(`${service.url}/health`)).status).toBe(200);
  });
});

describe('the limit on analyses at once', () => {
  test('turns away one too many', async () => {
    const {observe, called, answer} = waitingModel();
    const service = await startService({observe, maxConcurrentAnalyses: 1});
    const running = service.post();
    await called;

    const response = await service.post();
    answer();
    await running;

    await expectToBeToldToWait(response, {status: 503, code: 'busy'});
  });

  test('gets a place back when an analysis fails', async () => {
    const service = await startService({maxConcurrentAnalyses: 1});
    await service.post(await formOf({photos: []}));

    expect((await service.post()).status).toBe(200);
  });
});

describe('the daily limit', () => {
  afterEach(() => jest.useRealTimers());

  test('stops model calls once it is reached', async () => {
    const service = await startService({dailyAnalysisLimit: 1});
    await service.post();

    await expectToBeToldToWait(await service.post(), {
      status: 503,
      code: 'daily_limit',
    });
    expect(service.model.observe).toHaveBeenCalledTimes(1);
  });

  test('does not count a refused upload', async () => {
    const service = await startService({dailyAnalysisLimit: 1});
    await service.post(await formOf({photos: [Buffer.from('text')]}));

    expect((await service.post()).status).toBe(200);
  });

  test('starts again at midnight UTC', async () => {
    jest.useFakeTimers({now: new Date('2027-01-07T23:59:00Z')});
    const limit = createDailyLimit(1);
    const work = async () => 'done';
    await limit(work);
    await expect(limit(work)).rejects.toMatchObject({retryAfterSeconds: 60});

    jest.advanceTimersByTime(60_000);

    await expect(limit(work)).resolves.toBe('done');
  });
});
