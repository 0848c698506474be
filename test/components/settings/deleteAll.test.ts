import {screen} from '@testing-library/react-native';
import {analyzeSetup} from '../../support/analyze';
import {press, renderApp, user, wait} from '../../support/renderApp';

async function typeConfirmation(text) {
  await press('Settings');
  await press('Delete all data');
  await user.type(screen.getByLabelText('Type DELETE to confirm'), text);
}

test('the wrong word deletes nothing', async () => {
  await renderApp();
  await typeConfirmation('DELET');
  expect(
    screen.getByRole('button', {name: 'Delete everything'}),
  ).toBeDisabled();
});

test('the confirmation forgives case and spaces', async () => {
  await renderApp();
  await typeConfirmation(' Delete ');
  expect(screen.getByRole('button', {name: 'Delete everything'})).toBeEnabled();
});

test('nothing is left, even of an analysis that was in flight', async () => {
  const {analysisClient, photoFiles, storage} = await renderApp();
  analysisClient.answerWith('delay');
  await analyzeSetup();
  await press('Back');
  await typeConfirmation('DELETE');
  await press('Delete everything');
  await wait(35_000);
  expect([...storage.rows, ...photoFiles.files]).toEqual([]);
});

test('a deletion that fails says so', async () => {
  const {photoFiles} = await renderApp();
  photoFiles.remove = () => Promise.reject(new Error('EBUSY'));
  await typeConfirmation('DELETE');
  await press('Delete everything');
  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
});
