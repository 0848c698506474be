import {
  firstInvalidText,
  roundCoordinate,
  tidyFields,
} from '../../models/entryRules';
import {fire} from '../support/fire';

const fields = changes => fire('Frost', changes).entry;

test('a title of spaces is empty', () => {
  expect(firstInvalidText(fields({title: ' \u00a0\t'}))).toBe('title');
});

describe.each([
  ['title', 80],
  ['placeLabel', 60],
  ['notes', 4000],
])('%s', (name, limit) => {
  test(`may have ${limit} characters`, () => {
    expect(
      firstInvalidText(fields({[name]: 'a'.repeat(limit)})),
    ).toBeUndefined();
  });

  test('may not have one more', () => {
    expect(firstInvalidText(fields({[name]: 'a'.repeat(limit + 1)}))).toBe(
      name,
    );
  });
});

test.each(['🔥', '👨‍👩‍👧', '🇳🇴', 'e\u0301'])('%s counts as one character', sign => {
  expect(firstInvalidText(fields({title: sign.repeat(80)}))).toBeUndefined();
});

test('stray spaces are trimmed', () => {
  expect(tidyFields(fields({title: ' Frost  '})).title).toBe('Frost');
});

test('a place of spaces is no place', () => {
  expect(tidyFields(fields({placeLabel: '  '})).placeLabel).toBeNull();
});

test('a coordinate is rounded to four decimals', () => {
  expect(roundCoordinate(-73.9798713)).toBe(-73.9799);
});
