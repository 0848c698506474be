import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {locator} from '../../../services/device/locator';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const {getCurrentPosition, requestAuthorization} = Geolocation;
const found = {outcome: 'found', lat: 44.26, lng: -72.58};
const succeed = onFound =>
  onFound({coords: {latitude: 44.26, longitude: -72.58}});
const timeOut = (_onFound, onError) => onError({code: 3});
const optionsUsed = () => getCurrentPosition.mock.calls.map(call => call[2]);

function androidAnswers(precise, approximate) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': precise,
    'android.permission.ACCESS_COARSE_LOCATION': approximate,
  });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestAuthorization.mockResolvedValue('granted');
  getCurrentPosition.mockReset().mockImplementation(succeed);
});

test('with permission the position is found', async () => {
  expect(await locator.read()).toEqual(found);
});

test.each([
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'unavailable'],
])('when iOS answers “%s” the outcome is %s', async (status, outcome) => {
  requestAuthorization.mockResolvedValue(status);
  expect(await locator.read()).toEqual({outcome});
});

test('an approximate position is enough on Android', async () => {
  androidAnswers('denied', 'granted');
  expect(await locator.read()).toEqual(found);
});

test.each(['denied', 'never_ask_again'])(
  'when Android answers “%s” the outcome is denied',
  async answer => {
    androidAnswers(answer, answer);
    expect(await locator.read()).toEqual({outcome: 'denied'});
  },
);

test('where only satellites give a fix, the position is still found', async () => {
  getCurrentPosition.mockImplementation((onFound, onError, options) =>
    options.enableHighAccuracy ? succeed(onFound) : timeOut(onFound, onError),
  );
  expect(await locator.read()).toEqual(found);
});

describe('with no fix at all', () => {
  beforeEach(() => getCurrentPosition.mockImplementation(timeOut));

  test('the position is unavailable', async () => {
    expect(await locator.read()).toEqual({outcome: 'unavailable'});
  });

  test('the wait ends after 15 seconds', async () => {
    await locator.read();
    expect(optionsUsed()).toMatchObject([{timeout: 5_000}, {timeout: 10_000}]);
  });

  test('no try settles for a position over a minute old', async () => {
    await locator.read();
    const recent = {maximumAge: 60_000};
    expect(optionsUsed()).toMatchObject([recent, recent]);
  });

  test('no try goes through Google Play services', async () => {
    await locator.read();
    const direct = {forceLocationManager: true};
    expect(optionsUsed()).toMatchObject([direct, direct]);
  });
});
