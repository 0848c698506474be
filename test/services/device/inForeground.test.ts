import {AppState} from 'react-native';
import {inForeground} from '../../../services/device/inForeground';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('when the app state is %s, “in the foreground” is %s', (state, expected) => {
  AppState.currentState = state;
  expect(inForeground.current()).toBe(expected);
});

test('a subscriber listens for changes of the app state', () => {
  const onChange = jest.fn();
  inForeground.subscribe(onChange);
  expect(AppState.addEventListener).toHaveBeenCalledWith('change', onChange);
});

test('unsubscribing removes the listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});
  const unsubscribe = inForeground.subscribe(() => {});
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
