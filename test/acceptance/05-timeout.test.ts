import {screen} from '@testing-library/react-native';
import {analyzeSetup} from '../support/analyze';
import {press, renderApp, wait} from '../support/renderApp';

beforeEach(async () => {
  const {analysisClient} = await renderApp();
  analysisClient.answerWith('delay');
  await analyzeSetup();
});

test('the analysis is still pending after 29 seconds', async () => {
  await wait(29_000);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('it fails after 30 seconds, with Retry', async () => {
  await wait(30_000);
  expect(
    screen.getByText(/^No answer came within 30 seconds/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
});

test('its photos are kept', async () => {
  await wait(35_000);
  await press('Edit photos');
  expect(screen.getByLabelText('1 of 3 photos')).toBeOnTheScreen();
});
