import {screen} from '@testing-library/react-native';
import {analyzeSetup} from '../support/analyze';
import {fire} from '../support/fire';
import {openLog, shownOf} from '../support/log';
import {press, renderApp} from '../support/renderApp';

test('an unsaved result can be continued from Home', async () => {
  await renderApp();
  await analyzeSetup();
  await press('Back');
  await press(/^Continue Setup analysis/);
  expect(screen.getByText('Build it top-down')).toBeOnTheScreen();
});

test('discarding an unsaved result removes its photo', async () => {
  const {photoFiles} = await renderApp();
  await analyzeSetup();
  await press('Back');
  await press(/^Discard Setup analysis/);
  await press('Discard');
  expect(photoFiles.files.size).toBe(0);
});

test('a draft without photos is not offered', async () => {
  await renderApp();
  await press('Analyze setup');
  await press('Logs', 'checkbox');
  await press('Close');
  expect(screen.queryByText('Pick up where you left off')).toBeNull();
});

test('symptoms left without a photo are not carried to the next fire', async () => {
  await renderApp();
  await press('Diagnose a burning fire');
  await press('Weak draw', 'checkbox');
  await press('Close');
  await press('Diagnose a burning fire');
  expect(screen.getByRole('checkbox', {name: 'Weak draw'})).not.toBeChecked();
});

test('a result that is about to be replaced is not offered', async () => {
  const {analysisClient} = await renderApp();
  await analyzeSetup();
  await press('Back');
  analysisClient.answerWith('delay');
  await analyzeSetup();
  await press('Back');
  expect(screen.queryByText('Ready, not saved to the log')).toBeNull();
});

test('a mode’s button returns to its pending analysis', async () => {
  const {analysisClient} = await renderApp();
  analysisClient.answerWith('delay');
  await analyzeSetup();
  await press('Back');
  await press('Analyze setup');
  expect(screen.getByText('Reading your setup…')).toBeOnTheScreen();
});

test('Home shows the last three fires', async () => {
  const days = ['01', '02', '03', '04'];
  await openLog(
    ...days.map(day => fire(day, {createdAt: `2026-03-${day}T12:00:00.000Z`})),
  );
  await press('Home', 'tab');
  expect(shownOf(...days)).toEqual(['04', '03', '02']);
});

test('with no fires, Home leads to the guides', async () => {
  await renderApp();
  await press('Browse the guides');
  expect(screen.getByLabelText('Search the guides')).toBeOnTheScreen();
});
