import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes';
import {version} from '../../../package.json';
import {analyzeSetup} from '../../support/analyze';
import {press, renderApp, restartApp} from '../../support/renderApp';

test('units start as the region’s', async () => {
  await renderApp({...createFakeServices(), regionUnits: 'imperial'});
  await press('Settings');
  expect(screen.getByRole('radio', {name: /Imperial/})).toBeChecked();
});

test('new advice follows the chosen units', async () => {
  const {analysisClient} = await renderApp();
  analysisClient.observe({
    hazards: [{code: 'items_close', certainty: 'clear', seen: ''}],
  });
  await press('Settings');
  await press(/Imperial/, 'radio');
  await press('Back');
  await analyzeSetup();
  expect(screen.getByRole('alert')).toHaveTextContent(/3\sft/);
});

test('the location default is off at first', async () => {
  await renderApp();
  await press('Settings');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the location default holds after a restart', async () => {
  const services = await renderApp();
  await press('Settings');
  await press('Save location by default', 'switch');
  await restartApp(services);
  await press('Settings');
  expect(screen.getByRole('switch')).toBeChecked();
});

test('the version leads to the font and icon licenses', async () => {
  await renderApp();
  await press('Settings');
  await press(`Ingle ${version}`);
  expect(screen.getAllByText(/SIL Open Font License|ISC License/)).toHaveLength(
    3,
  );
});
