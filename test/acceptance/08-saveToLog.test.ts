import {screen, within} from '@testing-library/react-native';
import {fire} from '../support/fire';
import {fillIn, openLog, openNewEntry, shownOf} from '../support/log';
import {press} from '../support/renderApp';

const row = () =>
  within(screen.getByRole('button', {name: /Cold morning stove/}));

beforeEach(async () => {
  await openLog(fire('Last winter'));
  await press('Home', 'tab');
  await openNewEntry();
  await fillIn('Title', 'Cold morning stove');
  await press('4 of 5 stars', 'radio');
  await fillIn('Place', 'Cabin');
  await press('Save');
  await press('Back');
  await press('Back');
  await press('Log', 'tab');
});

test('the saved entry is at the top of the log', () => {
  expect(shownOf('Last winter', 'Cold morning stove')).toEqual([
    'Cold morning stove',
    'Last winter',
  ]);
});

test('its row has the photo as a thumbnail', () => {
  expect(row().getByLabelText('Photo')).toHaveProp('source', {
    uri: 'file:///documents/photos/photo-1.jpg',
  });
});

test('its row has the rating', () => {
  expect(row().getByLabelText('4 of 5 stars')).toBeOnTheScreen();
});

test('its row has the place', () => {
  expect(row().getByText('Cabin')).toBeOnTheScreen();
});
