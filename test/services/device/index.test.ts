import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {usesMetricSystem} from 'react-native-localize';
import {createDeviceServices} from '../../../services/device';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystem'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-localize', () => ({usesMetricSystem: jest.fn()}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

const createServices = () => createDeviceServices('https://example.com');

test.each([
  ['metric', true],
  ['imperial', false],
])('a phone in a region with %s units starts with them', (units, isMetric) => {
  usesMetricSystem.mockReturnValue(isMetric);
  expect(createServices().regionUnits).toBe(units);
});

test('the database keeps its name, or an update would lose the log', () => {
  createServices();
  expect(createAsyncStorage).toHaveBeenLastCalledWith('ingle');
});

test('system settings open at the app’s own page', async () => {
  await createServices().openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('an analysis goes to the address that the app was built with', async () => {
  const fetch = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue(new Response('{}'));
  const {signal} = new AbortController();
  await createServices().analysisClient.analyze({mode: 'setup'}, [], signal);
  expect(fetch.mock.lastCall[0]).toBe('https://example.com/v1/analyze');
});
