import {screen} from '@testing-library/react-native';
import {sampleFires} from '../../../dev/samples';
import {entryKey} from '../../../store/persistence/rows';
import {fire} from '../../support/fire';
import {fillIn, openLog, shownOf} from '../../support/log';
import {press, restartApp} from '../../support/renderApp';

const stove = fire('Stove', {rating: 2, createdAt: '2026-03-03T12:00:00.000Z'});
const cabin = fire(
  'Cabin',
  {rating: 5, notes: 'Chêne sec', createdAt: '2026-03-02T12:00:00.000Z'},
  {method: 'log_cabin'},
);
const pit = fire(
  'Pit',
  {createdAt: '2026-03-01T12:00:00.000Z'},
  {setupType: 'fire_pit', method: 'log_cabin'},
);
const shown = () => shownOf('Stove', 'Cabin', 'Pit');
const search = text => fillIn('Search titles, notes and places', text);

describe('a log of three fires', () => {
  beforeEach(() => openLog(pit, stove, cabin));

  test('lists the newest first', () => {
    expect(shown()).toEqual(['Stove', 'Cabin', 'Pit']);
  });

  test('sorts by rating', async () => {
    await press(/^Sort by/);
    await press('Rating', 'radio');
    expect(shown()).toEqual(['Cabin', 'Stove', 'Pit']);
  });

  test('filters by setup', async () => {
    await press(/^Filter by setup/);
    await press(/Fire pit/, 'radio');
    expect(shown()).toEqual(['Pit']);
  });

  test('filters by method', async () => {
    await press(/^Filter by method/);
    await press(/Log cabin/, 'radio');
    expect(shown()).toEqual(['Cabin', 'Pit']);
  });

  test('counts a filter’s choices within the other filter', async () => {
    await press(/^Filter by setup/);
    await press(/Wood stove/, 'radio');
    await press(/^Filter by method/);
    expect(screen.getByRole('radio', {name: /Log cabin/})).toHaveTextContent(
      'Log cabin1',
    );
  });

  test('searches as the user types', async () => {
    await search('CHENE');
    expect(shown()).toEqual(['Cabin']);
  });

  test('says when nothing matches', async () => {
    await search('peat');
    expect(screen.getByText('No fires match.')).toBeOnTheScreen();
  });

  test('offers to clear a search with no match', async () => {
    await search('peat');
    await press('Clear search and filters');
    expect(shown()).toHaveLength(3);
  });
});

test('a damaged record is reported', async () => {
  const services = await openLog(stove, cabin);
  services.storage.rows.set(entryKey(cabin.analysis.id), '{"vers');
  await restartApp(services);
  await press('Log', 'tab');
  expect(screen.getByText(/^One saved record is damaged/)).toBeOnTheScreen();
});

test('a long log mounts only its first rows', async () => {
  await openLog(...sampleFires(500));
  expect(screen.getAllByText(/ · /).length).toBeLessThan(30);
});

test('Android decodes a thumbnail at its own size', async () => {
  await openLog(stove);
  expect(screen.getByLabelText('Photo')).toHaveProp('resizeMethod', 'resize');
});
