import {transformSync} from '@babel/core';
import {execFileSync} from 'node:child_process';
import inlineServiceUrl from '../../tooling/inlineServiceUrl';

const READ_SETTING = 'connect(process.env.ANALYSIS_SERVICE_URL);';

function compile(envName, address, source = READ_SETTING) {
  jest.replaceProperty(process, 'env', {ANALYSIS_SERVICE_URL: address});
  const plugins = [inlineServiceUrl];
  return transformSync(source, {envName, plugins, configFile: false}).code;
}

function metroCacheVersion(address) {
  return execFileSync(
    process.execPath,
    ['--print', 'require("./metro.config").cacheVersion'],
    {encoding: 'utf8', env: {ANALYSIS_SERVICE_URL: address}},
  );
}

afterEach(() => jest.restoreAllMocks());

test('a debug build defaults to the dev service', () => {
  expect(compile('development', undefined)).toBe(
    'connect("http://localhost:8787");',
  );
});

test('a debug build may use plain HTTP on the local network', () => {
  expect(compile('development', 'http://laptop.local:8787')).toBe(
    'connect("http://laptop.local:8787");',
  );
});

test('a release build gets its https address', () => {
  expect(compile('production', 'https://example.com/ingle')).toBe(
    'connect("https://example.com/ingle");',
  );
});

test('stray spaces, capitals and a closing slash are tidied', () => {
  expect(compile('production', ' HTTPS://Example.com/ ')).toBe(
    'connect("https://example.com");',
  );
});

test('a release build without an address fails and names the setting', () => {
  expect(() => compile('production', undefined)).toThrow(
    'A release build needs ANALYSIS_SERVICE_URL to start with https://, but it is not set.',
  );
});

test.each(['http://example.com', 'example.com', 'https://'])(
  'a release build refuses %s',
  address => {
    expect(() => compile('production', address)).toThrow(`it is "${address}"`);
  },
);

test('a debug build refuses an address with no scheme', () => {
  expect(() => compile('development', 'localhost:8787')).toThrow(
    'start with http:// or https://',
  );
});

test('no other setting is written into the app', () => {
  const source = 'connect(process.env.VISION_API_KEY);';
  expect(compile('production', undefined, source)).toBe(source);
});

test('a new address does not reuse what Metro cached for the old one', () => {
  expect(metroCacheVersion('https://new.example.com')).not.toBe(
    metroCacheVersion('https://old.example.com'),
  );
});
