import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes';
import {press, renderApp} from '../support/renderApp';

async function launchWithOneFailedRead() {
  const services = createFakeServices();
  jest
    .spyOn(services.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(services);
}

test('a failed load shows an error, never an empty log', async () => {
  await launchWithOneFailedRead();
  expect(screen.getByText(/could not read its data/)).toBeOnTheScreen();
});

test('a failed load still offers the emergency numbers', async () => {
  await launchWithOneFailedRead();
  expect(screen.getByRole('button', {name: /^Call 911/})).toBeOnTheScreen();
});

test('Retry opens the app after a failed load', async () => {
  await launchWithOneFailedRead();
  await press('Retry');
  expect(screen.getByText('Ready for a good fire?')).toBeOnTheScreen();
});

test('a render error offers a way back to Home', async () => {
  // React reports every error that a boundary catches.
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {camera} = await renderApp();
  camera.Viewfinder = () => {
    throw new Error('The native view is missing.');
  };
  await press('Analyze setup');
  await press('Back to Home');
  report.mockRestore();
  expect(screen.getByText('Ready for a good fire?')).toBeOnTheScreen();
});
