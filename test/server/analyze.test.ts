import {adviceSchema} from '../../models/advice';
import {knownSetups, modes} from '../../models/enums';
import {ServiceError} from '../../server/errors';
import {failureOf, formOf, image, startService, stove} from './support';

describe.each(modes)('in %s mode', mode => {
  test.each(knownSetups)('a photo of %s gets advice', async setupType => {
    const service = await startService({
      observe: async () => ({...stove, setupType}),
    });

    const response = await service.post(await formOf({fields: {mode}}));

    const advice = adviceSchema.parse(await response.json());
    expect(advice.setupType).toBe(setupType);
    expect(mode === 'setup' ? advice.steps : advice.fixes).not.toEqual([]);
  });
});

test('three photos and their fields reach the model in one call', async () => {
  const service = await startService();
  const photo = await image().jpeg().toBuffer();

  await service.post(
    await formOf({
      photos: [photo, photo, photo],
      fields: {mode: '"diagnose"', symptoms: '["weak_draw"]'},
    }),
  );

  expect(service.model.observe).toHaveBeenCalledTimes(1);
  const [photos, request] = service.model.observe.mock.calls[0];
  expect(photos).toHaveLength(3);
  expect(request).toMatchObject({mode: 'diagnose', symptoms: ['weak_draw']});
});

test('a model’s failure is answered with its code and no advice', async () => {
  const service = await startService({
    observe: () => Promise.reject(new ServiceError('model_refused')),
  });

  expect(await failureOf(await service.post())).toEqual({
    status: 502,
    code: 'model_refused',
    message: expect.stringContaining('declined'),
  });
});

test('the health check answers without calling the model', async () => {
  const service = await startService();

  const response = await fetch(`${service.url}/health`);

  expect(await response.json()).toEqual({status: 'ok'});
  expect(service.model.observe).not.toHaveBeenCalled();
});

test('an unknown path is answered with a code', async () => {
  const service = await startService();

  expect(await failureOf(await fetch(`${service.url}/v2`))).toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('a malformed path is answered with a code', async () => {
  const service = await startService();

  expect(await failureOf(await fetch(`${service.url}/%zz`))).toMatchObject({
    status: 400,
    code: 'bad_request',
  });
});
