import {screen} from '@testing-library/react-native';
import {fire} from '../../support/fire';
import {openLog} from '../../support/log';
import {press} from '../../support/renderApp';

const lit = {outcome: 'lit_first_try'};

beforeEach(async () => {
  await openLog(
    fire('One', lit),
    fire('Two', lit),
    fire('Three', {outcome: 'smoky'}),
    fire('Pit', lit, {setupType: 'fire_pit', method: 'teepee'}),
  );
  await press('What worked');
});

test('it opens on the most used setup, with each method’s count', () => {
  expect(screen.getByLabelText('Top-down: 2 of 3')).toBeOnTheScreen();
});

test('the best start can be used again', async () => {
  await press('Use this setup again');
  expect(screen.getByText('Hint from your log: Top-down')).toBeOnTheScreen();
});

test('a setup with too few fires says so', async () => {
  await press('Fire pit', 'radio');
  expect(screen.getByText('Too few fires to tell')).toBeOnTheScreen();
});
