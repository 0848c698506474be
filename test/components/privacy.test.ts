import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {createFakeServices} from '../../dev/fakes';
import {createHttpAnalysisClient} from '../../services/httpAnalysisClient';
import {fire} from '../support/fire';
import {renderApp} from '../support/renderApp';
import {tourTheApp} from '../support/tour';

const fetch = jest.fn(async () => ({
  ok: true,
  text: async () => JSON.stringify(fire('Answer').analysis),
}));
const otherChannel = jest.fn();
const imageSchemes = new Set();

beforeAll(async () => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    fetch,
    XMLHttpRequest: otherChannel,
    WebSocket: otherChannel,
  });
  await renderApp({
    ...createFakeServices(),
    analysisClient: createHttpAnalysisClient({
      baseUrl: 'https://analysis.example.com',
      photoPart: async () => new Blob(['pixels']),
    }),
  });
  await tourTheApp(() => {
    for (const image of screen.UNSAFE_queryAllByType(Image)) {
      imageSchemes.add(new URL(image.props.source.uri).protocol);
    }
  });
});

describe('with every feature used', () => {
  test('the only requests are the four analyses', () => {
    expect(
      fetch.mock.calls.map(([url, {method}]) => `${method} ${url}`),
    ).toEqual(Array(4).fill('POST https://analysis.example.com/v1/analyze'));
  });

  test('nothing is sent any other way', () => {
    expect(otherChannel).not.toHaveBeenCalled();
  });

  test('every picture comes from the phone', () => {
    expect([...imageSchemes]).toEqual(['file:']);
  });

  test('no request has a header or a cookie', () => {
    for (const [, {headers, credentials}] of fetch.mock.calls) {
      expect({headers, credentials}).toEqual({credentials: 'omit'});
    }
  });

  test('a setup reused from a filled-in entry carries a photo and enums alone', () => {
    const [, {body}] = fetch.mock.calls[2];
    expect(Object.fromEntries(body)).toEqual({
      photos: expect.any(Blob),
      mode: '"setup"',
      userFuels: '["logs","kindling"]',
      symptoms: '[]',
      userOverrideSetup: 'null',
      hints: '{"fuels":["logs","kindling"],"method":"top_down"}',
      units: '"imperial"',
    });
  });

  // Every title, note and place of the tour has a capital, and ids and coordinates have digits.
  test('no field of any request holds a capital, a space or a digit', () => {
    const values = fetch.mock.calls.flatMap(([, {body}]) => [...body.values()]);
    expect(
      values.filter(value => typeof value === 'string').join(),
    ).not.toMatch(/[A-Z \d]/);
  });
});
