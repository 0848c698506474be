import {analyzeSetup, diagnose} from './analyze';
import {fillIn} from './log';
import {press} from './renderApp';

const privateWords = {
  Title: 'Anniversary',
  Notes: 'The spare key is under the log pile',
  Place: 'Mill Lane',
};

type Step = () => Promise<void>;

const taps = (...names: (string | RegExp)[]): Step[] =>
  names.map(name => () => press(name));

const choice =
  (name: string | RegExp, role: string): Step =>
  () =>
    press(name, role);

const steps: Step[] = [
  ...taps('Settings'),
  choice(/Imperial/, 'radio'),
  choice('Save location by default', 'switch'),
  ...taps(/icon licenses/, 'Back', 'Back'),

  () => analyzeSetup('Logs'),
  ...taps('Change setup type'),
  choice(/Fireplace insert/, 'radio'),
  ...taps('Save to log', 'Add photo'),
  ...Object.entries(privateWords).map(
    ([label, text]) =>
      () =>
        fillIn(label, text),
  ),
  choice('4 of 5 stars', 'radio'),
  choice('Lit first try', 'radio'),
  ...taps('Save with current location', /^Open photo 1/, 'Close'),

  ...taps('Use this setup again', 'Add photo from library'),
  choice(/Privacy/, 'link'),
  ...taps('Back', 'Analyze', 'Save to log', 'Save without location'),
  ...taps('Compare', /Anniversary/, 'Back', 'Delete entry', 'Delete'),

  () => diagnose('Smoke into room'),
  ...taps('No', 'Back', /^Chimney fire or CO/, /Smell of gas/, 'Back', 'Back'),

  choice('Log', 'tab'),
  () => fillIn('Search titles, notes and places', privateWords.Place),
  ...taps(/^Filter by setup/, 'Close', 'What worked', 'Back'),

  choice('Guides', 'tab'),
  () => fillIn('Search the guides', 'damper'),
  ...taps(/^Find your damper/, 'Back'),

  ...taps('Settings', /Delete all data/),
  () => fillIn('Type DELETE to confirm', 'delete'),
  ...taps('Delete everything'),
];

/** Uses every feature of a newly opened app. */
export async function tourTheApp(afterEachStep = () => {}) {
  for (const step of steps) {
    await step();
    afterEachStep();
  }
}
