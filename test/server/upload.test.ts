import {once} from 'node:events';
import {failureOf, formOf, image, startService, startUpload} from './support';

const MEGABYTE = 1024 * 1024;

/** Sends a request that the service must turn away before it calls the model. */
async function refusalOf(form?: FormData, init?: RequestInit) {
  const service = await startService();
  const failure = await failureOf(await service.post(form, init));
  expect(service.model.observe).not.toHaveBeenCalled();
  return failure;
}

async function jpegOfLength(bytes: number) {
  return Buffer.concat([await image().jpeg().toBuffer()], bytes);
}

test('a request with no photo is refused', async () => {
  expect(await refusalOf(await formOf({photos: []}))).toMatchObject({
    status: 400,
    code: 'no_photo',
  });
});

test('a fourth photo is refused', async () => {
  const photos = Array(4).fill(await image().jpeg().toBuffer());

  expect(await refusalOf(await formOf({photos}))).toMatchObject({
    status: 400,
    code: 'too_many_photos',
  });
});

test('a photo of exactly 4 MB is taken', async () => {
  const service = await startService();
  const photos = [await jpegOfLength(4 * MEGABYTE)];

  expect((await service.post(await formOf({photos}))).status).toBe(200);
});

test('a photo over 4 MB is refused', async () => {
  const photos = [await jpegOfLength(4 * MEGABYTE + 1)];

  expect(await refusalOf(await formOf({photos}))).toEqual({
    status: 413,
    code: 'photo_too_large',
    message: 'A photo is larger than 4 MB.',
  });
});

test('an oversized photo is refused before its upload ends', async () => {
  const upload = startUpload(await startService());

  upload.write(Buffer.alloc(5 * MEGABYTE));

  const [response] = await once(upload, 'response');
  expect(response.statusCode).toBe(413);
});

test('one bad photo among good ones fails the request', async () => {
  const photos = [
    await image().jpeg().toBuffer(),
    await image().png().toBuffer(),
  ];

  expect(await refusalOf(await formOf({photos}))).toMatchObject({
    status: 415,
    code: 'not_jpeg',
  });
});

test('a file under another name is refused, with the name to use', async () => {
  const form = await formOf({photos: []});
  form.append('image', new Blob([await image().jpeg().toBuffer()]));

  expect(await refusalOf(form)).toMatchObject({
    code: 'bad_field',
    message: 'A file part is named “image”. Name each one photos.',
  });
});

test('a bad field is refused', async () => {
  const form = await formOf({fields: {mode: 'roast'}});

  expect(await refusalOf(form)).toMatchObject({status: 400, code: 'bad_field'});
});

test.each([
  ['JSON', 'application/json', '{"mode":"setup"}'],
  ['multipart with no boundary', 'multipart/form-data', 'mode'],
  [
    'multipart that stops inside a photo',
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="photos"; filename="a"\r\n\r\nab',
  ],
])('a body of %s is refused', async (_kind, type, body) => {
  const init = {headers: {'content-type': type}, body};

  expect(await refusalOf(undefined, init)).toMatchObject({
    status: 400,
    code: 'bad_request',
  });
});
