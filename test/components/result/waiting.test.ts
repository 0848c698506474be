import {screen} from '@testing-library/react-native';
import {diagnose} from '../../support/analyze';
import {press, renderApp, restartApp} from '../../support/renderApp';

async function diagnoseSmoke(answer) {
  const services = await renderApp();
  services.analysisClient.answerWith(answer);
  await diagnose('Smoke into room');
  return services;
}

test.each(['delay', 'failure'])(
  'first aid shows through a %s',
  async answer => {
    await diagnoseSmoke(answer);
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Add no fuel/);
  },
);

test('Cancel returns to the draft', async () => {
  await diagnoseSmoke('delay');
  await press('Cancel');
  expect(screen.getByRole('checkbox', {name: 'Smoke into room'})).toBeChecked();
});

test.each([
  ['failure', /The AI is not available/],
  ['garbage', /The answer could not be read/],
])('%s gets its reason in plain words', async (answer, reason) => {
  await diagnoseSmoke(answer);
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('Retry brings the result', async () => {
  const {analysisClient} = await diagnoseSmoke('failure');
  analysisClient.answerWith('stove');
  await press('Retry');
  expect(screen.getByText('Narrow it down')).toBeOnTheScreen();
});

test('an analysis that was pending when the app closed opens as failed', async () => {
  await restartApp(await diagnoseSmoke('delay'));
  await press(/^Continue Diagnosis/);
  expect(
    screen.getByText('Ingle was closed before the answer came.'),
  ).toBeOnTheScreen();
});

test('a failed diagnosis still offers the questions', async () => {
  await diagnoseSmoke('failure');
  await press('Check the fire without a photo');
  await press(/Wood stove/, 'radio');
  expect(screen.getByText('Narrow it down')).toBeOnTheScreen();
});
