import {queryLog, wholeLog} from '../../models/logQuery';
import {fire} from '../support/fire';

const fires = [
  fire('Première flambée 🔥', {rating: 3}),
  fire('S’mores', {placeLabel: 'Tromsø'}),
  fire('Frost', {notes: 'Dry oak (2 years)', placeLabel: 'Cabin', rating: 3}),
];

const titles = query =>
  queryLog(fires, {...wholeLog, ...query}).map(({entry}) => entry.title);

test.each([
  ['  PREMIERE ', 'Première flambée 🔥'],
  ['flambe\u0301e', 'Première flambée 🔥'],
  ['🔥', 'Première flambée 🔥'],
  ["s'mores", 'S’mores'],
  ['tromso', 'S’mores'],
  ['(2 years', 'Frost'],
  ['cabin oak', 'Frost'],
])('a search for “%s” finds “%s”', (search, title) => {
  expect(titles({search})).toEqual([title]);
});

test('an entry with no place is not found by “null”', () => {
  expect(titles({search: 'null'})).toEqual([]);
});

test('by rating, equals stay in order and the unrated come last', () => {
  expect(titles({order: 'rating'})).toEqual([
    'Première flambée 🔥',
    'Frost',
    'S’mores',
  ]);
});
