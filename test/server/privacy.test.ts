import sharp from 'sharp';
import {formOf, image, startService} from './support';

test('a photo reaches the model without its metadata', async () => {
  const service = await startService();
  const tagged = image().withExif({IFD3: {GPSLatitudeRef: 'N'}});

  await service.post(await formOf({photos: [await tagged.jpeg().toBuffer()]}));

  const [[photo]] = service.model.observe.mock.calls[0];
  expect((await sharp(photo).metadata()).exif).toBeUndefined();
});

test('an analysis is logged as a status and a duration', async () => {
  const service = await startService();

  await service.post();

  expect(await service.firstLogLine).toEqual({
    status: 200,
    durationMs: expect.any(Number),
  });
});

test('a bad field is logged by its code alone', async () => {
  const service = await startService();

  await service.post(await formOf({fields: {mode: 'my living room'}}));

  expect(await service.firstLogLine).toEqual({
    status: 400,
    code: 'bad_field',
    durationMs: expect.any(Number),
  });
});

describe('an unexpected error', () => {
  const observe = () =>
    Promise.reject(new Error('A private room\n    at a private address'));

  test('is answered without its text', async () => {
    const service = await startService({observe});

    expect(await (await service.post()).json()).toEqual({
      code: 'internal_error',
      message: 'The service failed unexpectedly.',
    });
  });

  test('is logged with where it was thrown, but not its text', async () => {
    const service = await startService({observe});

    await service.post();

    const line = JSON.stringify(await service.firstLogLine);
    expect(line).toContain('privacy.test.ts');
    expect(line).not.toMatch(/private (room|address)/);
  });
});

test('advice may not be cached', async () => {
  const service = await startService();

  expect((await service.post()).headers.get('cache-control')).toBe('no-store');
});

test.each(['/health', '/unknown', '/%zz'])(
  'the answer to %s may not be cached',
  async path => {
    const service = await startService();

    const response = await fetch(service.url + path);

    expect(response.headers.get('cache-control')).toBe('no-store');
  },
);
