import {screen} from '@testing-library/react-native';
import {analyzeSetup} from '../support/analyze';
import {renderApp, user} from '../support/renderApp';

beforeEach(async () => {
  const {analysisClient} = await renderApp();
  analysisClient.answerWith('high_flag');
  await analyzeSetup();
});

test('a high flag is a red banner', () => {
  expect(screen.getByTestId('high-flag')).toHaveStyle({
    backgroundColor: '#B3261E',
  });
});

test('the banner comes above the steps', () => {
  expect(screen.root).toHaveTextContent(
    /can burn is too close.*Wood stove.*Build it top-down/,
  );
});

test('a tap does not collapse the banner', async () => {
  await user.press(screen.getByRole('alert'));
  expect(screen.getByRole('alert')).toHaveTextContent(/Move it at least/);
});
