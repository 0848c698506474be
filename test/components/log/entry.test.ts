import {fireEvent, screen} from '@testing-library/react-native';
import {fire} from '../../support/fire';
import {openEntry} from '../../support/log';
import {press} from '../../support/renderApp';

const filledIn = fire('Frost', {
  notes: '<b>Oak</b> {{and}} $t(log.title)',
  outcome: 'needed_relight',
  placeLabel: 'Cabin',
  lat: 0,
  lng: -73.98,
});

test.each([
  'Needed relight',
  'Cabin',
  '0.0000, -73.9800',
  '<b>Oak</b> {{and}} $t(log.title)',
  'Build it top-down',
  'Damper and vents',
])('an entry’s page shows “%s”', async text => {
  await openEntry(filledIn);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a high flag stands above the title', async () => {
  const safetyFlags = [
    {code: 'other', severity: 'high', message: 'A rug is too close.'},
  ];
  await openEntry(fire('Frost', {}, {safetyFlags}));
  expect(screen.getAllByText(/^Frost$|^A rug/)[0]).toHaveTextContent(/^A rug/);
});

test('a saved emergency shows no damper setting', async () => {
  const safetyFlags = [
    {code: 'chimney_fire', severity: 'high', message: 'Get out.'},
  ];
  await openEntry(fire('Frost', {}, {safetyFlags}));
  expect(screen.queryByText('Fully open')).toBeNull();
});

test('a gas fire’s setup cannot be used again', async () => {
  await openEntry(
    fire('Frost', {}, {setupType: 'unknown', subject: 'gas_or_electric'}),
  );
  expect(screen.queryByText('Use this setup again')).toBeNull();
});

test('a photo whose file is missing gives way to a placeholder', async () => {
  await openEntry(filledIn);
  fireEvent(screen.getByLabelText('Photo'), 'error');
  expect(
    screen.getByLabelText('This photo’s file is missing'),
  ).toBeOnTheScreen();
});

test('a photo opens full screen', async () => {
  await openEntry(filledIn);
  await press('Open photo 1 of 1');
  expect(screen.getByLabelText('Photo')).toHaveProp('resizeMode', 'contain');
});

describe('Use this setup again', () => {
  const hints = {fuels: ['logs', 'paper'], method: 'log_cabin'};

  async function reuse() {
    const services = await openEntry(
      fire(
        'Frost',
        {},
        {method: hints.method, userFuels: hints.fuels, detectedFuels: []},
      ),
    );
    await press('Use this setup again');
    return services;
  }

  test('ticks the fuels', async () => {
    await reuse();
    expect(screen.getByRole('checkbox', {name: 'Paper'})).toBeChecked();
  });

  test('shows the method as a hint', async () => {
    await reuse();
    expect(screen.getByText('Hint from your log: Log cabin')).toBeOnTheScreen();
  });

  test('sends both to the service', async () => {
    const {analysisClient} = await reuse();
    await press('Take photo');
    await press('Analyze');
    expect(analysisClient.requests[0].request.hints).toEqual(hints);
  });
});
