import type {Advice} from '../../models/advice';
import type {KnownSetup} from '../../models/enums';
import {
  carryFlagsOver,
  clearEmergencies,
  emergencyOf,
  guideForFlag,
} from '../../playbook';
import {
  analyze,
  clear,
  diagnose,
  flagCodes,
  possible,
  receive,
  requestWith,
} from './examples';

test('the code sets the severity, and the gravest flag comes first', () => {
  const {safetyFlags} = analyze({
    hazards: [clear('deep_ash'), clear('tar'), clear('cracked')],
  });
  expect(safetyFlags).toMatchObject([
    {code: 'cracked', severity: 'high'},
    {code: 'tar', severity: 'medium'},
    {code: 'deep_ash', severity: 'low'},
  ]);
});

test('a hazard that is only possible is a medium flag, worded as a check', () => {
  expect(analyze({hazards: [possible('cracked')]}).safetyFlags).toMatchObject([
    {
      severity: 'medium',
      message: expect.stringMatching(/^Check whether.*If so, have it repaired/),
    },
  ]);
});

test('a possible emergency links to its steps without taking over', () => {
  const {safetyFlags} = analyze({hazards: [possible('chimney_fire')]});
  expect(safetyFlags.map(emergencyOf)).toEqual(['chimney_fire']);
  expect(clearEmergencies(safetyFlags)).toEqual([]);
});

test('a hazard reported twice is shown once, at its gravest', () => {
  const {safetyFlags} = analyze({
    hazards: [possible('cracked'), clear('cracked')],
  });
  expect(safetyFlags).toMatchObject([{code: 'cracked', severity: 'high'}]);
});

test('two different dangers with no code of their own are both shown', () => {
  const {safetyFlags} = analyze({
    hazards: [clear('other', 'Broken leg'), clear('other', 'Melted cable')],
  });
  expect(safetyFlags.map(({seen}) => seen)).toEqual([
    'Broken leg',
    'Melted cable',
  ]);
});

test('the phone sorts a service’s flags and drops repeats', () => {
  const rug = {code: 'rug', severity: 'low', message: 'Move the rug.'};
  const can = {code: 'can', severity: 'urgent', message: 'Move the can.'};
  expect(receive({safetyFlags: [rug, can, rug]}).safetyFlags).toEqual([
    {...can, severity: 'high'},
    rug,
  ]);
});

test.each([
  ['unlit', 'medium', /before you light/],
  ['burning', 'high', /now/],
] as const)(
  'a shut damper over a fire that is %s is a %s flag',
  (fire, severity, when) => {
    expect(
      analyze({fire, hazards: [clear('damper_shut')]}).safetyFlags,
    ).toMatchObject([{severity, message: expect.stringMatching(when)}]);
  },
);

test.each([
  ['open_fireplace', '1 m'],
  ['fire_pit', '4.6 m'],
] as const)(
  'things too close to a %s are moved %s away',
  (setupType, distance) => {
    const [flag] = analyze({
      setupType,
      hazards: [clear('items_close')],
    }).safetyFlags;
    expect(flag?.message).toContain(distance);
  },
);

test('a closed stove is not asked for a spark screen', () => {
  expect(flagCodes(analyze({hazards: [clear('no_screen')]}))).toEqual([]);
});

test('a grave hazard is kept even where it does not fit the setup', () => {
  const advice = diagnose('fire_pit', [], {hazards: [clear('damper_shut')]});
  expect(advice.safetyFlags).toMatchObject([
    {severity: 'high', message: expect.stringContaining('Add no fuel')},
  ]);
});

test.each([
  ['open_fireplace', 'smoke_into_room', 'co_suspected'],
  ['insert', 'burns_too_fast', 'chimney_fire'],
  ['pellet_stove', 'burns_too_fast', 'hopper_fire'],
  ['fire_pit', 'burns_too_fast', 'fire_escaped'],
] as const)(
  'a %s with %s is told when to get out for %s',
  (setup, symptom, emergency) => {
    const {safetyFlags} = diagnose(setup, [symptom]);
    expect(safetyFlags.map(emergencyOf)).toEqual([emergency]);
    expect(safetyFlags[0]?.message).toMatch(/If .*get everyone out.* call/);
  },
);

test('a flag links to its guide, unless its code is foreign', () => {
  const {safetyFlags} = receive({
    safetyFlags: [{code: 'tar'}, {code: 'constructor'}],
  });
  expect(safetyFlags.map(guideForFlag)).toEqual(['chimney-fires', null]);
});

describe('after a setup correction that misses what was seen before', () => {
  function correct(earlier: Advice, userOverrideSetup: KnownSetup) {
    const request = requestWith({userOverrideSetup});
    return carryFlagsOver(earlier, analyze({}, request), request);
  }

  test('high flags stay and lesser ones go', () => {
    const earlier = analyze({hazards: [clear('items_close'), clear('tar')]});
    expect(flagCodes(correct(earlier, 'insert'))).toEqual(['items_close']);
  });

  test('step 1 is still not to light', () => {
    const earlier = analyze({hazards: [clear('items_close')]});
    expect(correct(earlier, 'insert').steps[0]).toMatch(/^Light nothing/);
  });

  test('a carried flag is worded for the new setup', () => {
    const earlier = analyze({hazards: [clear('items_close', 'A blanket')]});
    expect(correct(earlier, 'fire_pit').safetyFlags).toMatchObject([
      {seen: 'A blanket', message: expect.stringContaining('tents')},
    ]);
  });

  test('the gas flag becomes a check of the rating plate', () => {
    const advice = correct(analyze({subject: 'gas_or_electric'}), 'insert');
    expect(advice.safetyFlags).toMatchObject([
      {code: 'maybe_gas', severity: 'medium'},
    ]);
    expect(advice.steps[0]).toContain('rating plate');
  });

  test('the gas check outlasts a second correction', () => {
    const once = correct(analyze({subject: 'gas_or_electric'}), 'insert');
    expect(flagCodes(correct(once, 'open_fireplace'))).toEqual(['maybe_gas']);
  });
});
