import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {analyzeSetup} from '../../support/analyze';
import {press, renderApp} from '../../support/renderApp';

async function resultFor(observed = {}, ...fuels) {
  const {analysisClient} = await renderApp();
  analysisClient.observe(observed);
  await analyzeSetup(...fuels);
}

test.each([
  ['unlit', 'Lighting'],
  ['burning', 'Burning'],
  ['embers', 'Embers'],
])('a fire seen as %s opens on %s', async (fire, name) => {
  await resultFor({fire});
  expect(screen.getByRole('radio', {name})).toBeChecked();
});

test('choosing another phase moves the vents', async () => {
  await resultFor();
  await press('Burning', 'radio');
  expect(screen.getByLabelText('Air vents: Half open')).toBeOnTheScreen();
});

test('a burning fire’s method is headed "Next time"', async () => {
  await resultFor({fire: 'burning'});
  expect(screen.getByText('Next time: top-down')).toBeOnTheScreen();
});

test('the model’s sentence is shown as plain text', async () => {
  const summary = 'Three <b>big</b> splits & {{some}} kindling 🔥.';
  await resultFor({summary});
  expect(screen.getByText(summary)).toBeOnTheScreen();
});

test('what the model saw is shown as plain text', async () => {
  const seen = 'A rug $t(common.back) {{seen}}';
  await resultFor({hazards: [{code: 'items_close', certainty: 'clear', seen}]});
  expect(screen.getByText(seen, {exact: false})).toBeOnTheScreen();
});

test('a high flag is announced to screen readers', async () => {
  await resultFor({
    hazards: [{code: 'items_close', certainty: 'clear', seen: ''}],
  });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Danger\. .*too close/),
  );
});

test('coal in an open fireplace shows its caution before the setup', async () => {
  await resultFor({setupType: 'open_fireplace'}, 'Coal');
  expect(screen.root).toHaveTextContent(/rated for coal.*Open fireplace/);
});

test('with no flags, one line says what a photo cannot check', async () => {
  await resultFor();
  expect(screen.getByText(/^A photo cannot check the flue/)).toBeOnTheScreen();
});

test('advice carries the guidance line', async () => {
  await resultFor();
  expect(
    screen.getByText(
      'Guidance only. Follow your appliance manual and local burn rules.',
    ),
  ).toBeOnTheScreen();
});

test('the method links to its guide', async () => {
  await resultFor();
  await press('Read the top-down guide');
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/top-down/i);
});

test('a hazard links to its guide', async () => {
  await resultFor({
    hazards: [{code: 'wet_wood', certainty: 'clear', seen: ''}],
  });
  await press(/^Read the guide:/);
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(
    /wood dry enough/,
  );
});

test('Diagnose again opens Capture in Diagnose mode', async () => {
  await resultFor();
  await press('Diagnose again');
  expect(screen.getByText('What is wrong?')).toBeOnTheScreen();
});
