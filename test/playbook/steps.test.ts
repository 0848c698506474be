import {isAlight} from '../../playbook';
import {analyze, clear, diagnose, flagCodes, interview} from './examples';

test('the steps say what fuel is missing', () => {
  expect(analyze({fuels: ['logs']}).steps[0]).toBe(
    'Gather two handfuls of kindling and a fire starter.',
  );
});

test('fuel that the user picked is not called missing', () => {
  const {steps} = analyze(
    {fuels: ['logs']},
    {userFuels: ['kindling', 'paper']},
  );
  expect(steps.join(' ')).not.toContain('Gather');
});

test('paper is the tinder when there is no fire starter', () => {
  const {steps} = analyze({fuels: ['logs', 'kindling', 'paper']});
  expect(steps.join(' ')).toContain('Light the paper');
});

describe.each(['logs', 'coal'] as const)(
  'the steps for %s in a stove',
  fuel => {
    const {steps} = analyze({fuels: [fuel]});

    test('check the draft before lighting', () => {
      expect(steps.join(' ')).toMatch(/smoke goes up the flue.*Light the/);
    });

    test('end with turning the air down', () => {
      expect(steps.at(-1)).toMatch(/turn the (air|bottom vent) down/);
    });
  },
);

test.each([[['coal']], [['coal', 'logs']]] as const)(
  '%j in a stove starts with the rating plate',
  fuels => {
    expect(analyze({fuels: [...fuels]}).steps[0]).toContain('rating plate');
  },
);

test('picking coal alone gives coal steps even with logs in view', () => {
  const steps = analyze({}, {userFuels: ['coal']}).steps.join(' ');
  expect(steps).toContain('lumps of coal');
  expect(steps).not.toContain('logs');
});

test.each([
  ['coal', 'freestanding_stove', 'coal_stove_check'],
  ['logs', 'pellet_stove', 'pellets_only'],
  ['pellets', 'freestanding_stove', 'loose_pellets'],
] as const)('%s beside a %s raises a medium flag', (fuel, setupType, code) => {
  expect(analyze({setupType, fuels: [fuel]}).safetyFlags).toMatchObject([
    {code, severity: 'medium'},
  ]);
});

test.each([
  ['logs', 'pellet_stove'],
  ['pellets', 'freestanding_stove'],
] as const)('%s beside a %s are left out of the steps', (fuel, setupType) => {
  expect(analyze({setupType, fuels: [fuel]}).steps.join(' ')).not.toContain(
    fuel,
  );
});

test('a teepee is not built in a stove', () => {
  expect(analyze({method: 'teepee'}).method).toBe('top_down');
});

test('an earlier fire’s method is reused where it suits', () => {
  expect(analyze({}, {hints: {fuels: [], method: 'log_cabin'}}).method).toBe(
    'log_cabin',
  );
});

test('an earlier fire’s method gives way to the model’s where it does not suit', () => {
  const advice = analyze(
    {method: 'log_cabin'},
    {hints: {fuels: [], method: 'teepee'}},
  );
  expect(advice.method).toBe('log_cabin');
});

test('reusing a setup hides no flag', () => {
  const advice = analyze(
    {fuels: ['coal'], hazards: [clear('cracked')]},
    {hints: {fuels: ['logs'], method: 'top_down'}},
  );
  expect(flagCodes(advice)).toEqual(['cracked', 'coal_stove_check']);
});

test.each([
  ['unlit', false],
  ['lighting', true],
  ['burning', true],
  ['embers', true],
] as const)(
  'for a fire that is %s, holding the method for next time is %s',
  (fire, held) => {
    expect(isAlight(analyze({fire}))).toBe(held);
  },
);

test.each(['steps', 'fixes'] as const)(
  'the %s for a faulty pellet stove shut it down and clean it before a restart',
  part => {
    expect(diagnose('pellet_stove', ['wont_catch'])[part].join(' ')).toMatch(
      /^Press off.*empty the burn pot.*(press start|restart)/i,
    );
  },
);

describe.each([/burn ban/, /wind/, /7\.7 m/, /water at hand/, /drown/i])(
  'outdoors, %s is covered',
  topic => {
    const advice = diagnose('fire_pit', ['smoldering']);

    test.each([
      ['the steps', advice.steps.join(' ')],
      ['the first fixes', advice.fixes.join(' ')],
      [
        'the fixes that the questions find',
        interview(advice, {lone_log: 'yes'}).fixes,
      ],
    ])('by %s', (_, text) => {
      expect(text).toMatch(topic);
    });
  },
);

test('figures come in the user’s units', () => {
  const {steps} = analyze({setupType: 'fire_pit'}, {units: 'imperial'});
  expect(steps.join(' ')).toContain('25 ft from buildings');
});
