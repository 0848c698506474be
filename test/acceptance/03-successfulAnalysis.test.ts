import {screen} from '@testing-library/react-native';
import {analyzeSetup} from '../support/analyze';
import {renderApp} from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await analyzeSetup();
});

test('the result names the setup type', () => {
  expect(screen.getByRole('heading', {name: 'Wood stove'})).toBeOnTheScreen();
});

test('the result gives its confidence and the fuels seen', () => {
  expect(screen.getByText('92% sure · Logs, kindling')).toBeOnTheScreen();
});

test('the result gives a method with steps', () => {
  expect(screen.getByText('Build it top-down')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem').length).toBeGreaterThanOrEqual(4);
});

test('the result gives the damper and vent settings', () => {
  expect(screen.getByLabelText(/^Damper: Fully open/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Air vents: Fully open')).toBeOnTheScreen();
});
