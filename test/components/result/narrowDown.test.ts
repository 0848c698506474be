import {screen} from '@testing-library/react-native';
import {diagnose, reply} from '../../support/analyze';
import {press, renderApp, restartApp} from '../../support/renderApp';

const blockedFlue = 'The flue may be blocked';

/** The questions open with carbon monoxide, a chimney fire and a blocked flue. */
async function answerAboutSmoke(...replies) {
  const services = await renderApp();
  services.analysisClient.observe({fire: 'burning', causes: ['wet_wood']});
  await diagnose('Smoke into room');
  await reply(...replies);
  return services;
}

test('the diagnosis opens with the cause that the photo shows', async () => {
  await answerAboutSmoke();
  expect(screen.getByText('The wood is too wet')).toBeOnTheScreen();
});

test('Yes puts that cause in place of the first guess', async () => {
  await answerAboutSmoke('No', 'No', 'Yes');
  expect(screen.getByText(blockedFlue)).toBeOnTheScreen();
  expect(screen.queryByText('The wood is too wet')).toBeNull();
});

test('the analysis keeps the cause over a restart', async () => {
  await restartApp(await answerAboutSmoke('No', 'No', 'Yes'));
  await press(/^Continue Diagnosis/);
  expect(screen.getByText(blockedFlue)).toBeOnTheScreen();
});

test('fixes that did not help lead to the next question', async () => {
  await answerAboutSmoke('No', 'No', 'No', 'Yes', 'That didn’t help');
  expect(screen.getByText(/^5 of \d+$/)).toBeOnTheScreen();
});

test('Not sure about a blocked flue keeps its warning on screen', async () => {
  await answerAboutSmoke('No', 'No', 'Not sure', 'No');
  expect(screen.getByText(/blocked.*If so,/)).toBeOnTheScreen();
});

test('Yes to a danger sign puts the emergency steps in place of the advice', async () => {
  await answerAboutSmoke('Yes');
  expect(screen.getByText('CO alarm or symptoms')).toBeOnTheScreen();
  expect(screen.queryByText('Damper and vents')).toBeNull();
});

test('a blocked flue takes the lighting steps away', async () => {
  await answerAboutSmoke('No', 'No', 'Yes');
  expect(screen.queryByText(/^Next time/)).toBeNull();
});

describe('a fireplace that turns out to be gas', () => {
  beforeEach(async () => {
    const {analysisClient} = await renderApp();
    analysisClient.observe({setupType: 'open_fireplace', fire: 'burning'});
    await diagnose('Smoke into room');
    while (!screen.queryByText(/artificial gas logs/)) {
      await reply('No');
    }
    await reply('Yes');
  });

  test('gets no steps for a wood fire', () => {
    expect(screen.queryByText(/^Next time/)).toBeNull();
  });

  test('leads on to help, not to the fixes for wood', async () => {
    await press('That didn’t help');
    expect(screen.getByText('Stop and get help')).toBeOnTheScreen();
  });
});

test('a double tap answers only one question', async () => {
  await answerAboutSmoke('No');
  await press('No');
  expect(screen.getByText(/^2 of \d+$/)).toBeOnTheScreen();
});

test('an emergency outlasts a correction of the setup', async () => {
  await answerAboutSmoke('No', 'Yes');
  await press('Change setup type');
  await press(/Pellet stove/, 'radio');
  expect(screen.getByText('Chimney fire')).toBeOnTheScreen();
});

test('a saved diagnosis keeps its cause when the questions are tried again', async () => {
  await answerAboutSmoke('No', 'No', 'Yes');
  await press('Save to log');
  await press('Save');
  await press('Start the questions over');
  await press('Back');
  expect(screen.getByText(blockedFlue)).toBeOnTheScreen();
});

test('No to everything ends at getting help', async () => {
  await answerAboutSmoke();
  while (screen.queryByText('Narrow it down')) {
    await reply('No');
  }
  expect(screen.getByText('Stop and get help')).toBeOnTheScreen();
});

test('the questions can be started over', async () => {
  await answerAboutSmoke('Yes', 'Start the questions over');
  expect(screen.getByText(/^1 of \d+$/)).toBeOnTheScreen();
});
