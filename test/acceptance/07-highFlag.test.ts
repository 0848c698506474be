import {screen, within} from '@testing-library/react-native';
import {analyzeSetup} from '../support/analyze';
import {renderApp} from '../support/renderApp';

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

test('the banner’s only control is its link to a guide, so it cannot be collapsed', () => {
  const banner = within(screen.getByTestId('high-flag'));
  expect(banner.getByRole('button')).toHaveAccessibleName(/^Read the guide/);
});
