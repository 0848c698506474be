import {analyze, clear} from './examples';

test.each([
  [1.2, 1],
  [-0.3, 0],
  [30, 0.3],
])('a confidence of %s is read as %s', (setupConfidence, read) => {
  expect(analyze({setupConfidence}).setupConfidence).toBe(read);
});

test('a fuel seen twice is listed once', () => {
  expect(analyze({fuels: ['logs', 'logs']}).detectedFuels).toEqual(['logs']);
});

test('the summary is kept, without stray spaces', () => {
  const {summary} = analyze({
    summary: ' Three dry splits\n suit a top-down fire. ',
  });
  expect(summary).toBe('Three dry splits suit a top-down fire.');
});

test.each([
  'Close the damper halfway.',
  'This setup looks safe.',
  'A splash of lighter fluid will help.',
  'A teepee will catch fastest.',
])('the summary of a top-down fire loses “%s”', sentence => {
  const {summary} = analyze({summary: `Your splits look dry. ${sentence}`});
  expect(summary).toBe('Your splits look dry.');
});

test('a long sighting is cut short between characters', () => {
  const [flag] = analyze({
    hazards: [clear('other', '🔥'.repeat(200))],
  }).safetyFlags;
  expect(flag?.seen).toBe(`${'🔥'.repeat(79)}…`);
});

test('a code in the summary reads as words', () => {
  const {summary} = analyze({summary: 'These splits suit top_down.'});
  expect(summary).toBe('These splits suit top down.');
});
