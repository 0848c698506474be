import {screen} from '@testing-library/react-native';
import {press, renderApp} from '../support/renderApp';

async function openCaptureWithCameraDenied() {
  const services = await renderApp();
  services.camera.access = 'denied';
  await press('Analyze setup');
  return services;
}

test('a denied camera is explained', async () => {
  await openCaptureWithCameraDenied();
  expect(screen.getByText('Ingle can’t use the camera')).toBeOnTheScreen();
});

test('the explanation opens system settings', async () => {
  const {systemSettings} = await openCaptureWithCameraDenied();
  await press('Open settings');
  expect(systemSettings.timesOpened).toBe(1);
});

test('a photo from the library can be analyzed instead', async () => {
  await openCaptureWithCameraDenied();
  await press('Choose from library');
  expect(screen.getByRole('button', {name: 'Analyze'})).toBeEnabled();
});
