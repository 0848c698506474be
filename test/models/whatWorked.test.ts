import {bestStart, firesByMonth, methodRecords} from '../../models/whatWorked';
import {fire} from '../support/fire';

function starts(method, {lit = 0, smoky = 0}) {
  return [
    ...Array(lit).fill('lit_first_try'),
    ...Array(smoky).fill('smoky'),
  ].map(outcome => fire(method, {outcome}, {method}));
}

const best = (...groups) => bestStart(methodRecords(groups.flat()));

test('the best start is the method that lights first try most often', () => {
  const found = best(
    starts('top_down', {lit: 4, smoky: 3}),
    starts('teepee', {lit: 3, smoky: 1}),
  );
  expect(found).toMatchObject({method: 'teepee', firstTries: 3, starts: 4});
});

test('two lucky starts do not beat a proven method', () => {
  const found = best(
    starts('top_down', {lit: 2}),
    starts('teepee', {lit: 8, smoky: 1}),
  );
  expect(found.method).toBe('teepee');
});

test('of two equal methods the more tried one wins', () => {
  const found = best(starts('top_down', {lit: 3}), starts('teepee', {lit: 5}));
  expect(found.method).toBe('teepee');
});

test('a method that mostly fails is not crowned', () => {
  expect(best(starts('teepee', {lit: 1, smoky: 3}))).toBeUndefined();
});

test('the fire to use again is the best-rated one that lit first try', () => {
  const found = best([
    fire('Smoky', {outcome: 'smoky', rating: 5}),
    fire('Fair', {outcome: 'lit_first_try', rating: 3}),
    fire('Good', {outcome: 'lit_first_try', rating: 4}),
  ]);
  expect(found.example.entry.title).toBe('Good');
});

test('a fire with no outcome is not counted', () => {
  expect(methodRecords([fire('Frost')])).toEqual([]);
});

test('a diagnosis does not count against the method that it advises', () => {
  const diagnosed = fire('Frost', {outcome: 'smoky'}, {mode: 'diagnose'});
  expect(methodRecords([diagnosed])).toEqual([]);
});

test('fires are counted by the phone’s own months, up to the newest', () => {
  const fires = [
    new Date(2027, 0, 1, 0, 5),
    new Date(2026, 11, 31, 23, 55),
    new Date(2026, 11, 2),
    new Date(2026, 0, 9),
  ].map(date => fire('Frost', {createdAt: date.toISOString()}));
  expect(firesByMonth(fires).map(({count}) => count)).toEqual([
    0, 0, 0, 0, 2, 1,
  ]);
});
