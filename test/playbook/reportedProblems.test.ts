import {analyze, diagnose, interview} from './examples';

// One test for each problem that an owner has described in public. The photo
// shows only the setup. The replies say yes to every question that fits the
// report, including those that lead away from its real cause.

describe('an open fireplace', () => {
  const smoky = diagnose('open_fireplace', ['smoke_into_room']);

  test('first lit with its damper cranked only a few turns is told to keep turning', () => {
    const {fixes} = interview(smoky, {
      flue_blocked: 'yes',
      damper_shut: 'not_sure',
    });
    expect(fixes).toMatch(/until it stops.*dozens of turns/);
  });

  test('first lit under too large an opening gets a smoke guard once no blockage is found', () => {
    const {fixes} = interview(smoky, {
      flue_blocked: 'did_not_help',
      damper_shut: 'not_sure',
      big_opening: 'yes',
    });
    expect(fixes).toContain('metal smoke guard');
  });

  test('where only the paper burns under one log gets more kindling', () => {
    const fading = diagnose('open_fireplace', ['wont_catch', 'smoldering']);
    const {step} = interview(fading, {
      wet_wood: 'not_sure',
      no_kindling: 'yes',
      lone_log: 'yes',
    });
    expect(step).toMatchObject({kind: 'found', cause: 'no_kindling'});
  });

  test('where anthracite keeps dying gets a base of wood, not charcoal, and air from below', () => {
    const {fixes} = diagnose('open_fireplace', ['wont_catch'], {
      fuels: ['coal', 'starter'],
    });
    expect(fixes.join(' ')).toMatch(
      /never with charcoal.*once the wood glows.*air from below/,
    );
  });

  test('with a roaring chimney is treated as a chimney fire', () => {
    const {step} = interview(diagnose('open_fireplace', ['burns_too_fast']), {
      chimney_fire: 'yes',
    });
    expect(step).toMatchObject({emergency: 'chimney_fire'});
  });

  test('that smells for days has its fading draft checked by a sweep', () => {
    const {fixes} = interview(smoky, {
      cold_flue: 'not_sure',
      fading_draft: 'yes',
    });
    expect(fixes).toContain('chimney sweep check the flue’s size');
  });

  test('whose gas logs pass for wood is still told to keep the damper fully open', () => {
    const {ventNote} = analyze({setupType: 'open_fireplace', fire: 'burning'});
    expect(ventNote).toContain('damper stays fully open, over gas logs too');
  });

  test('with real logs burning over its gas logs gets everyone out', () => {
    const {fixes} = interview(diagnose('open_fireplace', []), {
      gas_fireplace: 'yes',
    });
    expect(fixes).toMatch(/^Add no wood.*get everyone out/);
  });
});

describe('an insert', () => {
  test('on wood too slightly damp to notice is sent to a moisture meter', () => {
    const {fixes} = interview(diagnose('insert', ['smoldering']), {
      air_low: 'yes',
      wet_wood: 'not_sure',
    });
    expect(fixes).toMatch(/suspect damp wood.*moisture meter/);
  });

  test('that glows after a reload is treated as overfiring', () => {
    const {step} = interview(diagnose('insert', ['burns_too_fast']), {
      overfire: 'yes',
      hot_reload: 'yes',
    });
    expect(step).toMatchObject({emergency: 'overfire'});
  });

  test('fed a little coal with its logs is told never to mix them', () => {
    const {safetyFlags} = analyze(
      {setupType: 'insert'},
      {userFuels: ['logs', 'coal']},
    );
    expect(safetyFlags[0]?.message).toMatch(
      /ruin a wood-only stove.*Never burn it together with logs/,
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
    const {fixes} = interview(smokyStart, {
      flue_blocked: 'yes',
      mild_weather: 'yes',
    });
    expect(fixes).toMatch(/Light nothing until a chimney sweep.*cap/);
  });

  test('with a summer’s nest in its flue is not told to force a draft with paper', () => {
    expect(smokyStart.fixes.join(' ')).toMatch(
      /Add no wood or paper.*blocked flue/,
    );
  });

  test('that smokes only on cold mornings has its flue warmed, over cold ash', () => {
    const {fixes} = interview(smokyStart, {cold_flue: 'yes'});
    expect(fixes).toMatch(/ash cold.*hair dryer/);
  });

  test('whose flames vanish when the bypass is shut learns that this can be normal', () => {
    const {fixes} = interview(diagnose('freestanding_stove', ['smoldering']), {
      air_low: 'yes',
      wet_wood: 'not_sure',
      catalyst: 'yes',
    });
    expect(fixes).toMatch(/bypass fully shut.*few flames are normal/);
  });

  test('whose ash drawer sets off the CO alarm is never given the all clear', () => {
    const {fixes} = diagnose('freestanding_stove', [], {fire: 'unlit'});
    expect(fixes[0]).toMatch(/alarm has sounded.*get out/);
  });

  test('whose embers set off smoke alarms at night is an emergency at the first question', () => {
    const embers = diagnose('freestanding_stove', [], {fire: 'embers'});
    expect(interview(embers, {co_suspected: 'yes'})).toMatchObject({
      asked: ['co_suspected'],
      questions: {co_suspected: expect.stringContaining('smoke or CO alarm')},
      step: {kind: 'emergency'},
    });
  });

  test('is told to burn no wax logs, even with no wrapper in view', () => {
    expect(analyze({fire: 'embers'}).steps.join(' ')).toContain(
      'Use no wax logs',
    );
  });
});

describe('a pellet stove', () => {
  test('that won’t start after summer waits for a sweep, with no switch bridged', () => {
    const dead = diagnose('pellet_stove', ['wont_catch'], {fire: 'unlit'});
    const {fixes} = interview(dead, {
      flue_blocked: 'yes',
      no_feed: 'yes',
      damp_pellets: 'yes',
    });
    expect(fixes).toMatch(/Never bridge that switch.*chimney sweep/);
  });

  test('that looks out but only smells of smoke is treated as a hopper fire', () => {
    const smelly = diagnose('pellet_stove', ['smoke_into_room'], {
      fire: 'unlit',
    });
    expect(interview(smelly, {hopper_fire: 'yes'})).toMatchObject({
      questions: {hopper_fire: expect.stringContaining('smell smoke')},
      step: {emergency: 'hopper_fire'},
    });
  });
});

describe('a fire pit', () => {
  test('that won’t light after rain gets dry fuel in place of gasoline', () => {
    expect(diagnose('fire_pit', ['wont_catch'], {fire: 'unlit'})).toMatchObject(
      {
        diagnosis: 'Most likely, the wood is too wet',
        safetyFlags: [{message: expect.stringMatching(/^Never use gasoline/)}],
      },
    );
  });

  test('ringed with dry-looking stones is warned that they can burst', () => {
    expect(analyze({setupType: 'fire_pit', fire: 'burning'}).ventNote).toMatch(
      /stones.*burst/,
    );
  });
});
