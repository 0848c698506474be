import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {analyzeSetup, diagnose} from '../support/analyze';
import {press, renderApp} from '../support/renderApp';

const opening = 'Get out, then call';

test('Emergency is one tap from Home, offline', async () => {
  const {online} = await renderApp();
  online.set(false);
  await press(/^Chimney fire or CO alarm/);
  expect(screen.getByText(opening)).toBeOnTheScreen();
});

test('Emergency is one tap from Diagnose capture', async () => {
  await renderApp();
  await press('Diagnose a burning fire');
  await press('Emergency');
  expect(screen.getByText(opening)).toBeOnTheScreen();
});

test.each(['delay', 'failure'])(
  'Emergency is one tap away during a %s',
  async answer => {
    const {analysisClient} = await renderApp();
    analysisClient.answerWith(answer);
    await analyzeSetup();
    await press('Emergency');
    expect(screen.getByText(opening)).toBeOnTheScreen();
  },
);

test.each([
  'Chimney fire',
  'CO alarm or symptoms',
  'Overfiring stove',
  'Escaped fire',
  'Smoke from a pellet hopper',
  'Smell of gas',
])('"%s" starts with getting everyone out', async title => {
  await renderApp();
  await press(/^Chimney fire or CO alarm/);
  await press(title);
  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/everyone/);
});

test('a number opens the dialer', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp();
  await press(/^Chimney fire or CO alarm/);
  await press(/^Call 112/);
  expect(openURL).toHaveBeenCalledWith('tel:112');
});

test('a possible emergency links to its steps', async () => {
  const {analysisClient} = await renderApp();
  analysisClient.observe({
    fire: 'burning',
    hazards: [{code: 'overfire', certainty: 'possible', seen: ''}],
  });
  await analyzeSetup();
  await press('Emergency steps');
  expect(
    screen.getByRole('heading', {name: 'Overfiring stove'}),
  ).toBeOnTheScreen();
});

test.each([analyzeSetup, diagnose])(
  'a clear emergency replaces all other advice (%p)',
  async analyze => {
    const {analysisClient} = await renderApp();
    analysisClient.observe({
      fire: 'burning',
      hazards: [{code: 'chimney_fire', certainty: 'clear', seen: ''}],
    });
    await analyze();
    const headings = screen
      .getAllByRole('heading')
      .map(heading => heading.props.children);
    expect(headings).toEqual(['Chimney fire', 'Wood stove']);
  },
);
