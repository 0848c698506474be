import {airflowAt, emergencyOf, emergencyPlan} from '../../playbook';
import {analyze, clear, diagnose, flagCodes, interview} from './examples';

// Problems that owners have described in public. Unless a test says otherwise,
// the photo shows the setup and nothing more.

describe('an open fireplace', () => {
  const smoky = diagnose('open_fireplace', ['smoke_into_room']);

  test('with its damper cranked only a few turns is told to keep turning', () => {
    expect(smoky.fixes.join(' ')).toMatch(/until it stops.*dozens of turns/);
  });

  test('with old soot above too large an opening is sent for a metal smoke guard', () => {
    const {questions, fixes} = interview(smoky, {big_opening: 'yes'});
    expect(questions.big_opening).toContain('old soot above');
    expect(fixes).toContain('metal smoke guard');
  });

  test('where only the paper burns gets more kindling, not more paper', () => {
    const fading = diagnose('open_fireplace', ['wont_catch', 'smoldering']);
    const {fixes} = interview(fading, {
      wet_wood: 'not_sure',
      no_kindling: 'yes',
    });
    expect(fixes).toContain('finger-thin sticks');
    expect(fixes).not.toContain('paper');
  });

  test('where anthracite keeps dying gets a hot wood base and air from below', () => {
    const {fixes} = diagnose('open_fireplace', ['wont_catch'], {
      fuels: ['coal', 'starter'],
    });
    expect(fixes.join(' ')).toMatch(
      /once the wood glows.*anthracite needs more air from below/,
    );
  });

  test('with a roaring chimney gets everyone out, leaving the damper and logs alone', () => {
    const {step} = interview(diagnose('open_fireplace', ['burns_too_fast']), {
      chimney_fire: 'yes',
    });
    expect(step).toMatchObject({emergency: 'chimney_fire'});
    expect(emergencyPlan('chimney_fire', 'metric').never.join(' ')).toMatch(
      /damper.*burning logs/,
    );
  });

  test('that smells for days has its fading draft checked by a sweep', () => {
    const {questions, fixes} = interview(smoky, {fading_draft: 'yes'});
    expect(questions.fading_draft).toContain('linger for days');
    expect(fixes).toContain('chimney sweep check the flue');
  });

  test('whose gas logs pass for wood is still told to keep the damper fully open', () => {
    const burning = analyze({setupType: 'open_fireplace', fire: 'burning'});
    expect(burning.damper).toBe('fully_open');
    expect(airflowAt(burning, 'cold', 'metric')?.note).toContain(
      'gas burner, it stays open',
    );
  });

  test('whose gas burner is hidden by real logs is searched before anything is laid', () => {
    expect(
      analyze({setupType: 'open_fireplace', fuels: ['logs']}).steps[0],
    ).toMatch(/gas burner.*stop/);
  });
});

describe('an insert', () => {
  test('on wood too slightly damp to hiss finds the moisture, and expects dry wood to run hotter', () => {
    const {questions, fixes} = interview(diagnose('insert', ['smoldering']), {
      wet_wood: 'yes',
    });
    expect(questions.wet_wood).toContain('split less than a year ago');
    expect(fixes).toMatch(/burns much hotter.*moisture meter/);
  });

  test('that glows after a reload is treated as overfiring, with its door shut', () => {
    const {step} = interview(diagnose('insert', ['burns_too_fast']), {
      overfire: 'yes',
    });
    expect(step).toMatchObject({emergency: 'overfire'});
    expect(emergencyPlan('overfire', 'metric').never).toContain(
      'Never open the door to cool it.',
    );
  });

  test('fed a little coal with its logs is told to set the coal aside', () => {
    const advice = analyze(
      {setupType: 'insert'},
      {userFuels: ['logs', 'coal']},
    );
    expect(advice.steps[0]).toMatch(/^Set the coal aside/);
    expect(advice.safetyFlags[0]?.message).toContain(
      'Never burn it together with logs',
    );
  });
});

describe('a wood stove', () => {
  const smokyStart = diagnose(
    'freestanding_stove',
    ['smoke_into_room', 'weak_draw'],
    {fire: 'lighting'},
  );

  test('that smokes while a bathroom fan runs has the fans switched off', () => {
    const {fixes} = diagnose('freestanding_stove', ['smoke_into_room']);
    expect(fixes.join(' ')).toContain('Switch off kitchen and bathroom fans');
  });

  test('whose draft has faded over months has its cap checked by a sweep', () => {
    const {questions, fixes} = interview(smokyStart, {flue_blocked: 'yes'});
    expect(questions.flue_blocked).toContain('begun to draw badly');
    expect(fixes).toMatch(/chimney sweep.*cap/);
  });

  test('with a summer’s nest in its flue is not told to force a draft with paper', () => {
    expect(smokyStart.fixes.join(' ')).toMatch(
      /Add no wood or paper.*blocked flue/,
    );
    expect(interview(smokyStart).questions.flue_blocked).toContain(
      'first fire in months',
    );
  });

  test('that smokes only on cold mornings has its flue warmed, over cold ash', () => {
    const {questions, fixes} = interview(smokyStart, {cold_flue: 'yes'});
    expect(questions.flue_blocked).toContain('even when hot');
    expect(fixes).toMatch(/ash cold.*hair dryer/);
  });

  test('run with its bypass part shut learns that it has two positions', () => {
    const {fixes} = interview(diagnose('freestanding_stove', ['smoldering']), {
      wet_wood: 'not_sure',
      catalyst: 'yes',
    });
    expect(fixes).toMatch(/no flames are normal.*fully open or fully shut/);
  });

  test('whose ash drawer sets off the CO alarm is never given the all clear', () => {
    const cold = diagnose('freestanding_stove', [], {fire: 'unlit'});
    expect(cold.fixes[0]).toMatch(/alarm has sounded.*get out/);
    expect(interview(cold, {co_suspected: 'yes'}).step.kind).toBe('emergency');
  });

  test('whose embers set off smoke alarms at night is an emergency at the first question', () => {
    const embers = diagnose('freestanding_stove', [], {fire: 'embers'});
    const {questions, step} = interview(embers, {co_suspected: 'yes'});
    expect(questions).toEqual({
      co_suspected: expect.stringContaining('smoke or CO alarm'),
    });
    expect(step.kind).toBe('emergency');
  });

  test('is told to burn no wax logs, even with no wrapper in view', () => {
    expect(analyze().steps.join(' ')).toContain('Use no wax logs');
    expect(flagCodes(analyze({hazards: [clear('wax_log')]}))).toEqual([
      'wax_log',
    ]);
  });
});

describe('a pellet stove', () => {
  test('jammed by swollen pellets goes to a technician, with no switch bridged', () => {
    const dead = diagnose('pellet_stove', ['wont_catch'], {fire: 'unlit'});
    expect(interview(dead, {no_feed: 'yes'}).fixes).toMatch(
      /dry, firm pellets.*technician, and never bridge a switch/,
    );
  });

  test('that looks out but smells of smoke is warned of a hopper fire before any question', () => {
    const smelly = diagnose('pellet_stove', ['smoke_into_room'], {
      fire: 'unlit',
    });
    expect(smelly.safetyFlags.map(emergencyOf)).toContain('hopper_fire');
    expect(smelly.steps[0]).toMatch(/^Press off/);
  });
});

describe('a fire pit', () => {
  test('that won’t light after rain gets dry fuel and a warning against gasoline', () => {
    const soaked = diagnose('fire_pit', ['wont_catch'], {fire: 'unlit'});
    expect(soaked.diagnosis).toContain('too wet');
    expect(soaked.safetyFlags[0]?.message).toMatch(/^Never use gasoline/);
  });

  test('ringed with dry-looking stones is warned that they can burst', () => {
    expect(analyze({setupType: 'fire_pit', fire: 'burning'}).ventNote).toMatch(
      /stones.*burst/,
    );
  });
});
