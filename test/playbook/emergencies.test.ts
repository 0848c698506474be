import {
  emergencyTypes,
  knownSetups,
  modes,
  symptomTypes,
} from '../../models/enums';
import {
  clearEmergencies,
  emergencyOf,
  emergencyPlans,
  firstAid,
} from '../../playbook';
import {analyze, clear, diagnose, receive} from './examples';

describe('a clear emergency', () => {
  test.each(modes)('replaces the method in %s mode', mode => {
    const advice = analyze(
      {setupType: 'pellet_stove', hazards: [clear('hopper_fire')]},
      {mode},
    );
    expect(clearEmergencies(advice.safetyFlags)).toEqual(['hopper_fire']);
    expect(advice.steps).toEqual(emergencyPlans.hopper_fire.steps);
  });

  test('replaces the vent setting and the fixes', () => {
    expect(
      diagnose('insert', ['weak_draw'], {hazards: [clear('chimney_fire')]}),
    ).toMatchObject({
      airVents: 'not_applicable',
      diagnosis: 'Chimney fire',
      fixes: emergencyPlans.chimney_fire.steps,
    });
  });

  test.each([
    ['burning', ['co_suspected']],
    ['unlit', []],
  ] as const)('for a pit that is %s indoors is %j', (fire, emergencies) => {
    const {safetyFlags} = analyze({
      setupType: 'fire_pit',
      fire,
      hazards: [clear('unvented')],
    });
    expect(clearEmergencies(safetyFlags)).toEqual(emergencies);
  });

  test.each([
    ['chimney_fire', 'Never shut an open fireplace’s damper.'],
    ['chimney_fire', 'Never carry burning logs outside.'],
    ['overfire', 'Never open the door to cool it.'],
    ['co_suspected', 'Never silence the alarm and carry on.'],
    ['hopper_fire', 'Never open the hopper lid or the door.'],
  ] as const)('such as %s warns “%s”', (type, warning) => {
    expect(emergencyPlans[type].never).toContain(warning);
  });

  test('counts with no hearth in the photo', () => {
    const {steps} = analyze({
      subject: 'no_hearth',
      hazards: [clear('chimney_fire')],
    });
    expect(steps[0]).toBe('Get everyone out of the house.');
  });

  test('replaces a service’s lighting steps on the phone', () => {
    const {steps} = receive({
      safetyFlags: [
        {code: 'Overfire', severity: 'critical', message: 'It glows.'},
      ],
    });
    expect(steps).toEqual(emergencyPlans.overfire.steps);
  });

  test.each(emergencyTypes)(
    'such as %s starts with getting people out, then calling',
    type => {
      const {steps} = emergencyPlans[type];
      expect(steps.slice(0, 3).join(' ')).toMatch(
        /^(Get|Send) everyone.*call/i,
      );
    },
  );
});

describe('first aid', () => {
  test.each([null, ...knownSetups])(
    'for smoke starts with adding no fuel when the setup is %s',
    setup => {
      expect(
        firstAid(['wont_catch', 'smoke_into_room'], setup, 'metric').steps[0],
      ).toBe('Add no fuel.');
    },
  );

  test.each(symptomTypes)(
    'for %s names the condition of each line while the setup is unknown',
    symptom => {
      const rightEverywhere = /^(Add no fuel|Move anything that can burn)/;
      const unconditional = firstAid([symptom], null, 'metric').steps.filter(
        step => !/^(If|On an?) /.test(step) && !rightEverywhere.test(step),
      );
      expect(unconditional).toEqual([]);
    },
  );

  test.each(symptomTypes)(
    'for %s only switches a pellet stove off',
    symptom => {
      const steps = firstAid([symptom], 'pellet_stove', 'metric').steps.join(
        ' ',
      );
      expect(steps).toContain('Press off, leave it plugged in');
      expect(steps).not.toMatch(/damper|kindling|air control/);
    },
  );

  test('warns of both dangers when the fire smokes and races', () => {
    const {warning} = firstAid(
      ['burns_too_fast', 'smoke_into_room'],
      null,
      'metric',
    );
    expect(warning.message).toMatch(/dizzy.*chimney roars/);
  });

  test('links to an emergency even with no symptom picked', () => {
    expect(emergencyOf(firstAid([], null, 'metric').warning)).toBe(
      'co_suspected',
    );
  });
});
