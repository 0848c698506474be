import {screen} from '@testing-library/react-native';
import {analyzeSetup} from '../support/analyze';
import {renderApp} from '../support/renderApp';

beforeEach(async () => {
  const {analysisClient} = await renderApp();
  analysisClient.answerWith('pellet_stove');
  await analyzeSetup();
});

test('a pellet stove’s method is pellet startup', () => {
  expect(
    screen.getByRole('heading', {name: 'Pellet startup'}),
  ).toBeOnTheScreen();
});

test('a pellet stove’s damper is not applicable', () => {
  expect(screen.getByLabelText('Damper: Not applicable')).toBeOnTheScreen();
});
