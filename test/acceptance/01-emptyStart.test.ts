import {screen} from '@testing-library/react-native';
import {openLog} from '../support/log';

beforeEach(() => openLog());

test('a fresh install’s log shows the empty message', () => {
  expect(
    screen.getByText('Save a fire after analysis to see it here.'),
  ).toBeOnTheScreen();
});

test('a fresh install’s log lists no entries', () => {
  expect(screen.queryByLabelText(/photo/i)).toBeNull();
});
