import {guideForDiagnosis, narrowDown} from '../../playbook';
import {analyze, clear, diagnose, interview} from './examples';

const smoky = diagnose('open_fireplace', ['smoke_into_room']);

describe('the first diagnosis', () => {
  test('names the cause that the photo shows', () => {
    const advice = diagnose('open_fireplace', ['smoke_into_room'], {
      causes: ['fire_forward'],
    });
    expect(advice.diagnosis).toBe('The fire sits too far forward');
  });

  test('links to its cause’s guide', () => {
    expect(guideForDiagnosis(smoky)).toBe('damper-and-vents');
  });

  test('is worded as a guess when the photo shows no cause', () => {
    expect(smoky.diagnosis).toBe('Most likely, the damper is not fully open');
  });

  test('guesses nothing with no symptom and no cause in view', () => {
    expect(diagnose('insert', []).diagnosis).toBe(
      'The photo shows no clear cause',
    );
  });

  test.each([
    ['lighting', true],
    ['burning', false],
  ] as const)(
    'for a fire that is %s, blaming a cold flue is %s',
    (fire, blames) => {
      const {diagnosis} = diagnose('insert', ['smoke_into_room'], {fire});
      expect(diagnosis?.includes('flue is cold')).toBe(blames);
    },
  );

  test('takes a clearly blocked flue over the model’s other causes', () => {
    const advice = diagnose('insert', ['weak_draw'], {
      hazards: [clear('flue_blocked')],
      causes: ['cold_flue'],
    });
    expect(advice.diagnosis).toBe('The flue may be blocked');
  });

  test('ignores a cause that the setup cannot have', () => {
    expect(
      diagnose('fire_pit', ['smoldering'], {causes: ['dirty_pot']}).causes,
    ).toEqual([]);
  });

  test('never gives a racing stove more air because it looks dark', () => {
    expect(
      diagnose('insert', ['burns_too_fast'], {causes: ['air_low']}).causes,
    ).toEqual([]);
  });

  test('treats the smoke first when the fire also races', () => {
    const both = diagnose('insert', ['burns_too_fast', 'smoke_into_room']);
    expect(both.fixes).toEqual(diagnose('insert', ['smoke_into_room']).fixes);
  });

  test('holds back fresh fuel while smoke is coming in', () => {
    const {fixes} = diagnose('insert', ['smoke_into_room'], {
      causes: ['wet_wood'],
    });
    expect(fixes[0]).toMatch(/^Add no fuel/);
  });

  test('never turns down a fierce fire whose smoke is picked as a symptom', () => {
    const advice = diagnose('insert', ['burns_too_fast', 'smoke_into_room'], {
      causes: ['air_high'],
    });
    expect(advice.causes).toEqual([]);
  });

  test('never turns down a fierce fire whose smoke is in the photo', () => {
    const advice = diagnose('insert', [], {
      causes: ['air_high'],
      hazards: [clear('smoke_spill')],
    });
    expect(advice.causes).toEqual([]);
  });

  test('is left out in setup mode', () => {
    expect(analyze({causes: ['wet_wood']})).toMatchObject({
      diagnosis: null,
      fixes: [],
    });
  });
});

describe('narrowing it down', () => {
  test('asks about emergencies, a blocked flue, what the photo shows, then the rest', () => {
    const advice = diagnose('open_fireplace', ['smoke_into_room'], {
      causes: ['wet_wood'],
    });
    expect(interview(advice).asked.slice(0, 6)).toEqual([
      'co_suspected',
      'chimney_fire',
      'flue_blocked',
      'wet_wood',
      'gas_fireplace',
      'damper_shut',
    ]);
  });

  test('follows up smoke that only the photo shows', () => {
    const advice = diagnose('insert', ['burns_too_fast'], {
      hazards: [clear('smoke_spill')],
    });
    expect(interview(advice).asked).toContain('flue_blocked');
  });

  test('counts its questions', () => {
    const {step} = narrowDown(smoky, {co_suspected: 'no'}, 'metric');
    expect(step).toMatchObject({
      position: 2,
      total: interview(smoky).asked.length,
    });
  });

  test('gives a cause’s fixes on yes', () => {
    const {step, fixes} = interview(smoky, {house_suction: 'yes'});
    expect(step).toMatchObject({
      kind: 'found',
      title: 'The house pulls air down the flue',
    });
    expect(fixes).toContain('Switch off kitchen and bathroom fans');
  });

  test.each(['no', 'not_sure', 'did_not_help'] as const)(
    'moves on after %s',
    answer => {
      const {step} = interview(smoky, {damper_shut: answer, cold_flue: 'yes'});
      expect(step).toMatchObject({kind: 'found', cause: 'cold_flue'});
    },
  );

  test('opens the emergency steps on yes to a danger sign', () => {
    expect(interview(smoky, {chimney_fire: 'yes'}).step).toMatchObject({
      kind: 'emergency',
      emergency: 'chimney_fire',
    });
  });

  test.each(['co_suspected', 'flue_blocked'])(
    'keeps the %s warning after not sure',
    code => {
      const {warnings} = interview(smoky, {
        [code]: 'not_sure',
        wet_wood: 'yes',
      });
      expect(warnings).toMatchObject([{code, severity: 'medium'}]);
    },
  );

  test('keeps no warning after not sure about an everyday cause', () => {
    expect(interview(smoky, {wet_wood: 'not_sure'}).warnings).toEqual([]);
  });

  test.each([
    ['open_fireplace', 'chimney sweep'],
    ['pellet_stove', 'technician'],
    ['fire_pit', 'Drown'],
  ] as const)('ends by stopping the %s and getting help', (setup, help) => {
    const {step, fixes} = interview(diagnose(setup, ['smoldering']));
    expect(step.kind).toBe('get_help');
    expect(fixes).toContain(help);
  });

  test('covers both sides of symptoms that conflict', () => {
    const {asked} = interview(
      diagnose('insert', ['burns_too_fast', 'smoldering']),
    );
    expect(asked).toEqual(
      expect.arrayContaining(['overfire', 'air_high', 'air_low']),
    );
  });

  test('asks only the commonest causes when no symptom is picked', () => {
    const {asked} = interview(diagnose('insert', []));
    expect(asked).toEqual(
      expect.arrayContaining(['cold_flue', 'air_high', 'wet_wood']),
    );
    expect(asked.length).toBeLessThanOrEqual(12);
  });

  test('asks about both fuels when coal and logs are on hand', () => {
    const {asked} = interview(
      diagnose('insert', ['smoldering'], {fuels: ['coal', 'logs']}),
    );
    expect(asked).toEqual(
      expect.arrayContaining(['wet_wood', 'grate_clogged']),
    );
  });
});
