import sharp from 'sharp';
import {preparePhoto} from '../../server/photos';
import {image} from './support';

async function metadataAfter(upload: Promise<Buffer>) {
  return sharp(await preparePhoto(await upload)).metadata();
}

/** A black picture with a white square in one corner. */
async function markedIn(gravity: string) {
  const input = await image(16, 16).negate().png().toBuffer();
  return image().composite([{input, gravity}]);
}

test.each([
  [1, 'northwest'],
  [2, 'northeast'],
  [3, 'southeast'],
  [4, 'southwest'],
  [5, 'northwest'],
  [6, 'southwest'],
  [7, 'southeast'],
  [8, 'northeast'],
])(
  'orientation %i brings the stored %s corner to the top left',
  async (orientation, corner) => {
    const stored = (await markedIn(corner)).withMetadata({orientation});

    const prepared = await preparePhoto(await stored.jpeg().toBuffer());

    const [topLeft] = await sharp(prepared).raw().toBuffer();
    expect(topLeft).toBeGreaterThan(200);
  },
);

test('a large photo is shrunk to a long edge of 1280 px', async () => {
  expect(
    await metadataAfter(image(3000, 4000).jpeg().toBuffer()),
  ).toMatchObject({width: 960, height: 1280});
});

test('a small photo is not enlarged', async () => {
  expect(await metadataAfter(image(64, 48).jpeg().toBuffer())).toMatchObject({
    width: 64,
    height: 48,
  });
});

test('location and camera details are removed', async () => {
  const tagged = image().withExif({
    IFD0: {Make: 'Phone'},
    IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100'},
  });

  expect((await metadataAfter(tagged.jpeg().toBuffer())).exif).toBeUndefined();
});

test.each([
  ['progressive', () => image().jpeg({progressive: true})],
  ['CMYK', () => image().toColorspace('cmyk').jpeg()],
  ['grayscale', () => image().toColorspace('b-w').jpeg()],
])('a %s JPEG becomes an ordinary one', async (_kind, make) => {
  expect(await metadataAfter(make().toBuffer())).toMatchObject({
    space: 'srgb',
    isProgressive: false,
  });
});

test('a JPEG with stray bytes before its end marker is taken', async () => {
  const jpeg = await image().jpeg().toBuffer();
  const padded = Buffer.concat([
    jpeg.subarray(0, -2),
    Buffer.alloc(40, 1),
    jpeg.subarray(-2),
  ]);

  await expect(preparePhoto(padded)).resolves.toBeInstanceOf(Buffer);
});

test.each([
  ['a PNG', () => image().png().toBuffer()],
  ['an SVG', () => Buffer.from('<svg width="9" height="9"></svg>')],
  ['an empty file', () => Buffer.alloc(0)],
])('%s is not a JPEG', async (_kind, make) => {
  await expect(preparePhoto(await make())).rejects.toMatchObject({
    code: 'not_jpeg',
  });
});

test.each([
  ['header', 20],
  ['picture', -200],
])('a JPEG cut short in its %s is damaged', async (_place, end) => {
  const jpeg = await image(640, 480).jpeg().toBuffer();

  await expect(preparePhoto(jpeg.subarray(0, end))).rejects.toMatchObject({
    code: 'damaged_photo',
  });
});

test('a photo over 25 megapixels is too large', async () => {
  const jpeg = await image(5001, 5000).jpeg().toBuffer();

  await expect(preparePhoto(jpeg)).rejects.toMatchObject({
    code: 'photo_too_large',
    message: 'A photo has more than 25 megapixels.',
  });
});
