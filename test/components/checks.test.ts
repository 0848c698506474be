import {screen} from '@testing-library/react-native';
import {reply} from '../support/analyze';
import {press, renderApp} from '../support/renderApp';

beforeEach(async () => {
  const {online} = await renderApp();
  online.set(false);
  await press('Diagnose a burning fire');
  await press('Smoke into room', 'checkbox');
  await press('Check the fire without a photo');
  await press(/Pellet stove/, 'radio');
});

test('the offline checks fit the chosen setup', () => {
  expect(screen.getByText(/^Press off, leave it plugged in/)).toBeOnTheScreen();
});

test('the offline checks say that they are not an analysis', () => {
  expect(screen.getByText(/not an analysis/)).toBeOnTheScreen();
});

test('the offline questions can reach an emergency', async () => {
  await reply('No', 'Yes');
  expect(screen.getByText('Smoke from a pellet hopper')).toBeOnTheScreen();
});
