import {DeviceEventEmitter, NativeModules} from 'react-native';

// Only NetInfo's native half is replaced, so its own ping logic is under test.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: () => new Promise(() => {}),
};
const {watchConnection} = require('../../../services/device/connection');

const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});

function phoneReports(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});
}

test('watching the connection sends no request', () => {
  watchConnection();
  phoneReports(true);
  expect(fetch).not.toHaveBeenCalled();
});

test('the phone counts as online until it says otherwise', () => {
  expect(watchConnection().current()).toBe(true);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('when “connected” is %s, online is %s', (isConnected, expected) => {
  const online = watchConnection();
  phoneReports(isConnected);
  expect(online.current()).toBe(expected);
});

test('a subscriber sees the new value when it is told', () => {
  const online = watchConnection();
  const seen = [];
  online.subscribe(() => seen.push(online.current()));
  phoneReports(false);
  expect(seen).toEqual([false]);
});

test('a subscriber that has left is not told', () => {
  const onChange = jest.fn();
  const unsubscribe = watchConnection().subscribe(onChange);
  unsubscribe();
  phoneReports(false);
  expect(onChange).not.toHaveBeenCalled();
});
