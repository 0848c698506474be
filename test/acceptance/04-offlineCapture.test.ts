import {screen} from '@testing-library/react-native';
import {press, renderApp, restartApp} from '../support/renderApp';

async function takePhotoOffline() {
  const services = await renderApp();
  services.online.set(false);
  await press('Analyze setup');
  await press('Take photo');
  return services;
}

test('Analyze is disabled offline, with a notice', async () => {
  await takePhotoOffline();
  expect(screen.getByRole('button', {name: 'Analyze'})).toBeDisabled();
  expect(
    screen.getByText('Analysis needs a connection. Guides work offline.'),
  ).toBeOnTheScreen();
});

test('the draft is still there after a restart', async () => {
  await restartApp(await takePhotoOffline());
  await press('Analyze setup');
  expect(screen.getByLabelText('1 of 3 photos')).toBeOnTheScreen();
});
