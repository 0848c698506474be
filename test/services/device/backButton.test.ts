import {BackHandler} from 'react-native';
import {backButton} from '../../../services/device/backButton';

const remove = jest.fn();
const listen = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue({remove});

function pressBack() {
  const [, listener] = listen.mock.lastCall;
  return {handled: listener()};
}

test('a press reaches whoever intercepts it', () => {
  const onPress = jest.fn();
  backButton.intercept(onPress);
  pressBack();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('an intercepted press does not also leave the screen', () => {
  backButton.intercept(() => {});
  expect(pressBack()).toEqual({handled: true});
});

test('releasing the button hands it back to Android', () => {
  const release = backButton.intercept(() => {});
  release();
  expect(remove).toHaveBeenCalledTimes(1);
});
