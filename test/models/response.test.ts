import {parseResponse} from '../../models/response';

function parse(changes: object) {
  return parseResponse({
    setupType: 'insert',
    method: 'top_down',
    steps: ['Light it.'],
    ...changes,
  });
}

test.each([
  [{}],
  ['Bad gateway'],
  [null],
  [undefined],
  [42],
  [[]],
  [{error: {code: 'busy'}}],
])('%j is not a response', body => {
  expect(parseResponse(body)).toBeNull();
});

test.each([
  {setupType: 3},
  {method: null},
  {steps: 'Light it.'},
  {steps: [{}]},
])('a response with %j is invalid', changes => {
  expect(parse(changes)).toBeNull();
});

test('a response too large to store is invalid', () => {
  expect(parse({ventNote: 'a'.repeat(200_000)})).toBeNull();
});

test('unknown words become unknown, other or nothing', () => {
  expect(
    parse({
      setupType: 'kiln',
      method: 'star',
      detectedFuels: ['peat'],
      damper: 'ajar',
      fire: 'roaring',
    }),
  ).toMatchObject({
    setupType: 'unknown',
    method: 'other',
    detectedFuels: ['unknown'],
    damper: null,
    fire: undefined,
  });
});

test('stray spaces, capitals and hyphens are forgiven', () => {
  expect(
    parse({
      setupType: ' Fire Pit ',
      method: 'TOP-DOWN',
      detectedFuels: ['Coal '],
      airVents: 'Fully open',
    }),
  ).toMatchObject({
    setupType: 'fire_pit',
    method: 'top_down',
    detectedFuels: ['coal'],
    airVents: 'fully_open',
  });
});

test.each([undefined, null, 'high', -0.1, 92, NaN])(
  'a confidence of %s counts as 0',
  setupConfidence => {
    expect(parse({setupConfidence})?.setupConfidence).toBe(0);
  },
);

test.each([undefined, null])('flags that are %s count as none', safetyFlags => {
  expect(parse({safetyFlags})?.safetyFlags).toEqual([]);
});

test.each([
  [
    'an unknown severity',
    [{code: 'rug', severity: 'severe', message: 'Move the rug.'}],
  ],
  ['no code or severity', [{message: 'Move the rug.'}]],
  ['only its words', ['Move the rug.']],
  ['no list around it', {message: 'Move the rug.'}],
])('a flag with %s is kept, as high', (_, safetyFlags) => {
  expect(parse({safetyFlags})?.safetyFlags).toMatchObject([
    {severity: 'high', message: 'Move the rug.'},
  ]);
});

test('fields that are not part of a response are left out', () => {
  expect(parse({id: 'another-analysis'})).not.toHaveProperty('id');
});
