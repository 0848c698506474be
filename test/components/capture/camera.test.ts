import {act, screen} from '@testing-library/react-native';
import {press, renderApp} from '../../support/renderApp';

const denial = 'Ingle can’t use the camera';

test('the camera starts once the user allows it', async () => {
  const {camera} = await renderApp();
  camera.access = 'not_asked';
  await press('Analyze setup');
  expect(camera.active).toBe(true);
});

test('a first refusal is explained, though Android still says "not asked"', async () => {
  const {camera, inForeground} = await renderApp();
  camera.access = 'not_asked';
  camera.requestPermission = async () => 'denied';
  await press('Analyze setup');
  act(() => inForeground.set(false));
  act(() => inForeground.set(true));
  expect(screen.getByText(denial)).toBeOnTheScreen();
});

test('permission is read again on return from system settings', async () => {
  const {camera, inForeground} = await renderApp();
  camera.access = 'denied';
  await press('Analyze setup');
  act(() => inForeground.set(false));
  camera.access = 'granted';
  act(() => inForeground.set(true));
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

test('a phone with no camera offers the library', async () => {
  const {camera} = await renderApp();
  camera.status.set({state: 'unavailable'});
  await press('Analyze setup');
  await press('Choose from library');
  expect(screen.getByLabelText('1 of 3 photos')).toBeOnTheScreen();
});

test('the shutter waits until the camera has started', async () => {
  const {camera} = await renderApp();
  camera.status.set({state: 'starting'});
  await press('Analyze setup');
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

test('the camera stops in the background', async () => {
  const {camera, inForeground} = await renderApp();
  await press('Analyze setup');
  act(() => inForeground.set(false));
  expect(camera.active).toBe(false);
});

test('the camera stops while another screen covers Capture', async () => {
  const {camera} = await renderApp();
  await press('Diagnose a burning fire');
  await press('Emergency');
  expect(camera.active).toBe(false);
});

test('the flash fires once it is turned on', async () => {
  const {camera} = await renderApp();
  await press('Analyze setup');
  await press('Turn flash on');
  await press('Take photo');
  expect(camera.shots).toMatchObject([{flash: true}]);
});

test('a camera without a flash has no flash toggle', async () => {
  const {camera} = await renderApp();
  camera.status.set({state: 'ready', hasFlash: false});
  await press('Analyze setup');
  expect(screen.queryByRole('button', {name: /flash/})).toBeNull();
});
