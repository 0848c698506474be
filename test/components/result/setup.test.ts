import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {analyzeSetup} from '../../support/analyze';
import {press, renderApp} from '../../support/renderApp';

const prompt = 'Not sure. Please confirm the setup type';

async function resultFor(observed = {}) {
  const services = await renderApp();
  services.analysisClient.observe(observed);
  await analyzeSetup();
  return services;
}

async function changeToInsert() {
  await press('Change setup type');
  await press(/Fireplace insert/, 'radio');
}

test('low confidence asks for the setup before the steps', async () => {
  await resultFor({setupConfidence: 0.49});
  expect(screen.root).toHaveTextContent(
    /Please confirm the setup type.*Build it top-down/,
  );
});

test('confirming the setup ends the prompt', async () => {
  await resultFor({setupConfidence: 0.3});
  await press('That’s right');
  expect(screen.queryByText(prompt)).toBeNull();
});

test('a correction runs the analysis again with the override', async () => {
  const {analysisClient} = await resultFor();
  await changeToInsert();
  expect(analysisClient.requests[1].request.userOverrideSetup).toBe('insert');
});

test('a corrected result shows the new setup', async () => {
  await resultFor();
  await changeToInsert();
  expect(
    screen.getByRole('heading', {name: 'Fireplace insert'}),
  ).toBeOnTheScreen();
});

test('a failed correction says so beside the earlier result', async () => {
  const {analysisClient} = await resultFor();
  analysisClient.answerWith('failure');
  await changeToInsert();
  expect(screen.root).toHaveTextContent(/Wood stove.*still the earlier advice/);
});

test('a red flag stays up while a correction is pending', async () => {
  const {analysisClient} = await resultFor({
    hazards: [{code: 'items_close', certainty: 'clear', seen: 'a rug'}],
  });
  analysisClient.answerWith('delay');
  await changeToInsert();
  expect(screen.getByRole('alert')).toHaveTextContent(/a rug/i);
});

test('Android’s back button closes the setup sheet', async () => {
  await resultFor();
  await press('Change setup type');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Which setup is it?')).toBeNull();
});

test('unknown values from the service lead to the prompt', async () => {
  const {analysisClient} = await renderApp();
  analysisClient.answerWith('unknown_enums');
  await analyzeSetup();
  expect(screen.getByText(prompt)).toBeOnTheScreen();
});

test.each(['gas_or_electric', 'no_hearth', 'unclear'])(
  'a photo read as %s gets no steps or settings',
  async subject => {
    await resultFor({subject});
    expect(screen.queryByRole('listitem')).toBeNull();
    expect(screen.queryByText('Damper and vents')).toBeNull();
  },
);

test('a gas fire gets a red banner against burning wood', async () => {
  await resultFor({subject: 'gas_or_electric'});
  expect(screen.getByRole('alert')).toHaveTextContent(/no wood/);
});

test('a photo with no hearth says how to retake it', async () => {
  await resultFor({subject: 'no_hearth'});
  expect(
    screen.getByText(/^Take another photo from a few steps back/),
  ).toBeOnTheScreen();
});

test('Diagnose again keeps a corrected setup', async () => {
  const {analysisClient} = await renderApp();
  await analyzeSetup();
  await press('Change setup type');
  await press(/Pellet stove/, 'radio');
  await press('Diagnose again');
  await press('Take photo');
  await press('Analyze');
  expect(analysisClient.requests[2].request.userOverrideSetup).toBe(
    'pellet_stove',
  );
});

test('a photo with no hearth leads back to the camera', async () => {
  const {analysisClient} = await renderApp();
  analysisClient.observe({subject: 'no_hearth'});
  await analyzeSetup();
  await press('New photo');
  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});
