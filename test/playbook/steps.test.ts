import {isAlight} from '../../playbook';
import {analyze, clear, diagnose, flagCodes, possible} from './examples';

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
  expect(steps.at(-1)).toMatch(/^Light the paper/);
});

test.each([[['coal']], [['coal', 'logs']]] as const)(
  '%j in a stove starts with the rating plate',
  fuels => {
    const advice = analyze({fuels: [...fuels]});
    expect(advice.safetyFlags).toMatchObject([
      {code: 'coal_stove_check', severity: 'medium'},
    ]);
    expect(advice.steps[0]).toContain('rating plate');
  },
);

test('picking coal alone gives coal steps even with logs in view', () => {
  const steps = analyze({}, {userFuels: ['coal']}).steps.join(' ');
  expect(steps).toContain('lumps of coal');
  expect(steps).not.toContain('logs');
});

test('logs beside a pellet stove are flagged and left out of the steps', () => {
  const advice = analyze({setupType: 'pellet_stove', fuels: ['logs']});
  expect(advice.safetyFlags).toMatchObject([
    {code: 'pellets_only', severity: 'medium'},
  ]);
  expect(advice.steps.join(' ')).not.toContain('logs');
});

test('pellets beside a wood stove are flagged and left out of the steps', () => {
  const advice = analyze({fuels: ['pellets']});
  expect(advice.safetyFlags).toMatchObject([
    {code: 'loose_pellets', severity: 'medium'},
  ]);
  expect(advice.steps.join(' ')).not.toContain('pellets');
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

test('a faulty pellet stove is shut down and cleaned before it is restarted', () => {
  const {steps, fixes} = diagnose('pellet_stove', ['wont_catch']);
  expect(steps.join(' ')).toMatch(
    /^Press off.*empty the burn pot.*Press start/,
  );
  expect(fixes.join(' ')).toMatch(/^Press off.*Empty the burn pot.*Restart/);
});

test('with a high flag and no fire yet, step 1 is not to light', () => {
  const {steps} = analyze({hazards: [clear('items_close')]});
  expect(steps[0]).toBe('Light nothing until every red warning is dealt with.');
});

test('a fault that ends this fire also holds back the next', () => {
  const {steps} = analyze({fire: 'burning', hazards: [clear('pipe_damaged')]});
  expect(steps[0]).toMatch(/^Light nothing until/);
});

test('a high flag, possible gas and coal all share step 1', () => {
  const {steps} = analyze({
    fuels: ['coal'],
    hazards: [clear('cracked'), possible('maybe_gas')],
  });
  expect(steps[0]).toMatch(/red warning.*rating plate.*takes coal/);
});

test.each([/burn ban/, /wind/, /7\.7 m/, /water at hand/, /drown/i])(
  'outdoor steps and fixes both cover %s',
  topic => {
    const {steps, fixes} = diagnose('fire_pit', ['smoldering']);
    expect(steps.join(' ')).toMatch(topic);
    expect(fixes.join(' ')).toMatch(topic);
  },
);

test('figures come in the user’s units', () => {
  const {steps} = analyze({setupType: 'fire_pit'}, {units: 'imperial'});
  expect(steps.join(' ')).toContain('25 ft from buildings');
});
