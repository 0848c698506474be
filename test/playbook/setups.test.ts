import {guideForMethod, needsSetupConfirmation} from '../../playbook';
import {analyze, flagCodes, possible, receive} from './examples';

const noSettings = {damper: 'not_applicable', airVents: 'not_applicable'};

describe.each([
  ['the service', analyze],
  ['the phone', receive],
])('on %s', (_, adviceFor) => {
  test('a pellet stove gets its own startup and no settings', () => {
    expect(
      adviceFor({setupType: 'pellet_stove', method: 'teepee'}),
    ).toMatchObject({method: 'pellet_startup', ...noSettings});
  });

  test.each(['fire_pit', 'outdoor_area'] as const)(
    'a %s has no settings',
    setupType => {
      expect(adviceFor({setupType})).toMatchObject(noSettings);
    },
  );

  test('coal picked for an open fireplace raises a flag about the grate', () => {
    const advice = adviceFor(
      {setupType: 'open_fireplace'},
      {userFuels: ['coal']},
    );
    expect(advice.safetyFlags).toMatchObject([
      {
        severity: 'medium',
        message: expect.stringContaining('grate is rated for coal'),
      },
    ]);
  });

  test.each([
    [0.49, true],
    [0.5, false],
  ])('at confidence %s, asking to confirm is %s', (setupConfidence, asks) => {
    expect(needsSetupConfirmation(adviceFor({setupConfidence}))).toBe(asks);
  });

  test('an unknown setup always asks to be confirmed', () => {
    const advice = adviceFor({setupType: 'unknown', setupConfidence: 1});
    expect(needsSetupConfirmation(advice)).toBe(true);
  });

  test('a setup that the user chose is used without asking again', () => {
    const advice = adviceFor(
      {setupConfidence: 0.1},
      {userOverrideSetup: 'fire_pit'},
    );
    expect(advice).toMatchObject({setupType: 'fire_pit', ...noSettings});
    expect(needsSetupConfirmation(advice)).toBe(false);
  });

  test('a gas fire gets a high flag, and no steps or settings', () => {
    expect(adviceFor({subject: 'gas_or_electric'})).toMatchObject({
      setupType: 'unknown',
      steps: [],
      ...noSettings,
      safetyFlags: [
        {
          severity: 'high',
          message: expect.stringMatching(/no wood or paper.*damper fully open/),
        },
      ],
    });
  });

  test('a gas fire that the user calls a fireplace waits on its rating plate', () => {
    const advice = adviceFor(
      {subject: 'gas_or_electric'},
      {userOverrideSetup: 'open_fireplace'},
    );
    expect(advice.safetyFlags).toMatchObject([
      {code: 'maybe_gas', severity: 'medium'},
    ]);
    expect(advice.steps[0]).toMatch(/^Light nothing until the rating plate/);
  });

  test.each(['no_hearth', 'unclear'] as const)(
    'a photo marked %s gets a hint to retake it, and no steps',
    subject => {
      expect(adviceFor({subject})).toMatchObject({
        setupType: 'unknown',
        steps: [],
        ventNote: expect.stringContaining('retake'),
        detectedFuels: expect.arrayContaining(['logs']),
      });
    },
  );
});

test('coal seen in an open fireplace raises the grate flag too', () => {
  const advice = analyze({setupType: 'open_fireplace', fuels: ['coal']});
  expect(flagCodes(advice)).toEqual(['coal_grate_check']);
});

test('a fireplace that only could be gas keeps its advice behind a first check', () => {
  const advice = analyze({
    setupType: 'open_fireplace',
    hazards: [possible('maybe_gas')],
  });
  expect(advice).toMatchObject({
    method: 'top_down',
    safetyFlags: [{severity: 'medium'}],
  });
  expect(advice.steps[0]).toBe(
    'Light nothing until the rating plate or a sweep confirms that it takes wood.',
  );
});

test('a method links to its guide', () => {
  expect(guideForMethod(analyze({method: 'log_cabin'}))).toBe('log-cabin');
});

test('a coal fire links to the coal guide', () => {
  expect(guideForMethod(analyze({fuels: ['coal']}))).toBe('coal');
});
