import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {
  hasVisionSettings,
  readServiceSettings,
  readVisionSettings,
} from '../../server/settings';

const vision = {
  VISION_BASE_URL: 'http://127.0.0.1:8080/v1',
  VISION_MODEL: 'vision',
  VISION_KEEPS_NO_PHOTOS: 'true',
};

test('by default the service listens on loopback and trusts no proxy', () => {
  expect(readServiceSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    trustedProxies: [],
  });
});

test('a fresh copy of .env.example changes nothing', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(readServiceSettings(example)).toEqual(readServiceSettings({}));
  expect(hasVisionSettings(example)).toBe(false);
});

test('one vision setting is enough to ask for a real model', () => {
  expect(hasVisionSettings({VISION_MODEL: 'vision'})).toBe(true);
});

test('every missing vision setting is named at once', () => {
  expect(() => readVisionSettings({})).toThrow(
    /VISION_BASE_URL is missing.*VISION_MODEL is missing.*VISION_KEEPS_NO_PHOTOS is missing/s,
  );
});

test('stray spaces and capitals are forgiven', () => {
  expect(
    readVisionSettings({
      ...vision,
      VISION_MODEL: ' vision ',
      VISION_KEEPS_NO_PHOTOS: 'True ',
    }).model,
  ).toBe('vision');
});

test('extra fields are read as JSON', () => {
  expect(
    readVisionSettings({...vision, VISION_EXTRA_FIELDS: '{"seed": 1}'})
      .extraFields,
  ).toEqual({seed: 1});
});

test('proxies are a list of addresses and ranges', () => {
  expect(
    readServiceSettings({TRUSTED_PROXIES: '::1, 10.0.0.0/8'}).trustedProxies,
  ).toEqual(['::1', '10.0.0.0/8']);
});

test.each([
  ['VISION_KEEPS_NO_PHOTOS', 'false'],
  ['VISION_BASE_URL', 'localhost:8080'],
  ['VISION_EXTRA_FIELDS', 'seed=1'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readVisionSettings({...vision, [name]: value})).toThrow(
    `${name} must`,
  );
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['DAILY_ANALYSIS_LIMIT', '1.5'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readServiceSettings({[name]: value})).toThrow(`${name} must`);
});
