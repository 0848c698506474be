import type {Units} from '../../models/enums';
import type {Guide} from '../../models/guide';
import {indexGuides, searchGuides} from '../../models/guideSearch';

const guides: Pick<Guide, 'id' | 'title' | 'body'>[] = [
  {
    id: 'top-down',
    title: 'Top-down',
    body: '## Build it\n\n1. Open the damper.\n2. Light the starter.\n\n![](diagrams/top-down.svg)',
  },
  {
    id: 'coal',
    title: 'Burning coal',
    body: 'Find the damper. Keep the **damper** open over [cold ash](putting-out.md).',
  },
  {
    id: 'damper-and-vents',
    title: 'Find your damper',
    body: 'Don’t guess: read the Jøtul manual. Stand {3 ft|1 m} back.',
  },
  {
    id: 'chimney-fires',
    title: 'Chimney fires',
    body: 'Never put water in a stove or flue, carry burning logs out or try to burn off the tar.',
  },
];

function search(query: string, units: Units = 'metric') {
  return searchGuides(indexGuides(guides, units), query);
}

function idsFor(query: string, units?: Units) {
  return search(query, units).map(match => match.id);
}

function passageFor(query: string) {
  return search(query)[0]
    ?.passage?.map(word => word.text)
    .join(' ');
}

test('a title match comes before every body match', () => {
  expect(idsFor('damper')[0]).toBe('damper-and-vents');
});

test('the body that mentions a word most comes first', () => {
  expect(idsFor('damper').slice(1)).toEqual(['coal', 'top-down']);
});

test.each(['DAMPER', '  damper ', 'dâmper', 'damper?', 'damp'])(
  '"%s" finds what "damper" finds',
  query => {
    expect(idsFor(query)).toEqual(['damper-and-vents', 'coal', 'top-down']);
  },
);

test.each([
  ['jotul', 'damper-and-vents'],
  ["don't", 'damper-and-vents'],
  ['top down', 'top-down'],
])('"%s" finds its typeset form', (query, id) => {
  expect(idsFor(query)).toEqual([id]);
});

test('a guide must hold every word, in its title or its body', () => {
  expect(idsFor('damper coal')).toEqual(['coal']);
});

test('a word is not found in the middle of another', () => {
  expect(idsFor('tar')).toEqual(['chimney-fires']);
});

test.each(['svg', 'putting', '##', '**'])(
  'the markdown "%s" is not searched',
  query => {
    expect(search(query)).toEqual([]);
  },
);

test.each(['xylophone', '🔥', '[a+'])('"%s" finds nothing', query => {
  expect(search(query)).toEqual([]);
});

test('a figure is found only in the reader’s units', () => {
  expect(idsFor('3 ft', 'imperial')).toEqual(['damper-and-vents']);
  expect(idsFor('3 ft', 'metric')).toEqual([]);
});

test('a title match has no passage', () => {
  expect(search('coal')).toEqual([{id: 'coal'}]);
});

test('the passage is the sentence that holds most of the query', () => {
  expect(passageFor('damper ash')).toBe('Keep the damper open over cold ash.');
});

test('the passage marks the words that match', () => {
  const marked = search('cold ash')[0]?.passage?.filter(word => word.isMatch);
  expect(marked?.map(word => word.text)).toEqual(['cold', 'ash.']);
});

test('a long warning keeps its "Never"', () => {
  expect(passageFor('tar')).toMatch(/^Never put water .* the tar\.$/);
});
