import {act, screen} from '@testing-library/react-native';
import {fire} from '../../support/fire';
import {openEntry, openLog, shownOf} from '../../support/log';
import {press} from '../../support/renderApp';

async function select(...titles) {
  const services = await openLog(fire('Ash'), fire('Birch'), fire('Cedar'));
  await press('Select');
  for (const title of titles) {
    await press(new RegExp(title), 'checkbox');
  }
  return services;
}

test('Compare is disabled with one entry selected', async () => {
  await select('Ash');
  expect(screen.getByRole('button', {name: 'Compare'})).toBeDisabled();
});

test('a third entry takes the place of the first', async () => {
  await select('Ash', 'Birch', 'Cedar');
  await press('Compare');
  expect(shownOf('Ash', 'Birch', 'Cedar')).toEqual(['Birch', 'Cedar']);
});

test('Android’s back button ends a selection', async () => {
  const {backButton} = await select('Ash');
  await act(async () => backButton.press());
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a selection does not hold the back button on another tab', async () => {
  const {backButton} = await select('Ash');
  await press('Guides', 'tab');
  expect(backButton.press()).toBe(false);
});

test('an entry can be compared from its own page', async () => {
  await openEntry(fire('Ash'), fire('Birch'));
  await press('Compare');
  await press(/Birch/);
  expect(shownOf('Compare fires', 'Ash', 'Birch')).toHaveLength(3);
});

test('the only entry has nothing to be compared with', async () => {
  await openEntry(fire('Ash'));
  await press('Compare');
  expect(screen.getByText(/^Save a second fire/)).toBeOnTheScreen();
});

test('the same fuels in another order do not differ', async () => {
  await openEntry(
    fire('Ash', {}, {userFuels: [], detectedFuels: ['kindling', 'logs']}),
    fire('Birch', {}, {userFuels: ['logs'], detectedFuels: ['kindling']}),
  );
  await press('Compare');
  await press(/Birch/);
  expect(
    screen.getByLabelText('Fuels, in both: Logs, kindling'),
  ).toBeOnTheScreen();
});
