import {screen} from '@testing-library/react-native';
import {lightPalette} from '../../stylesheets/palettes';
import {fire} from '../support/fire';
import {openLog} from '../support/log';
import {press} from '../support/renderApp';

const highlight = {backgroundColor: lightPalette.cautionGround};

beforeEach(async () => {
  await openLog(fire('Monday'), fire('Sunday', {}, {method: 'log_cabin'}));
  await press('Select');
  await press(/Monday/, 'checkbox');
  await press(/Sunday/, 'checkbox');
  await press('Compare');
});

test('the two methods stand side by side, marked in words', () => {
  expect(screen.getByLabelText(/^Method/)).toHaveTextContent(
    /Differs.*Top-down.*Log cabin/,
  );
});

test('the method row is highlighted', () => {
  expect(screen.getByLabelText(/^Method/)).toHaveStyle(highlight);
});

test('a row that is the same in both is not highlighted', () => {
  expect(screen.getByLabelText(/^Setup/)).not.toHaveStyle(highlight);
});
