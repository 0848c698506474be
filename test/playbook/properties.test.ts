import fc from 'fast-check';
import {adviceSchema, type Advice} from '../../models/advice';
import {phases, severities} from '../../models/enums';
import {
  advise,
  airflowAt,
  clearEmergencies,
  isAlight,
  methodsFor,
  openingPhase,
  readAdvice,
} from '../../playbook';
import {
  forAll,
  harmfulInstruction,
  observations,
  phoneAnalyses,
  requests,
  serviceAnalyses,
} from './arbitraries';

const stoves = ['insert', 'freestanding_stove'];
const withDamper = ['open_fireplace', ...stoves];

function isEveryday({setupType, safetyFlags}: Advice) {
  return setupType !== 'unknown' && clearEmergencies(safetyFlags).length === 0;
}

describe.each([
  ['whatever the model sees', serviceAnalyses],
  ['whatever a faulty service sends', phoneAnalyses],
])('%s', (_, analyses) => {
  test('the advice can be stored', () => {
    forAll(analyses, analysis => {
      expect(adviceSchema.safeParse(analysis).error).toBeUndefined();
    });
  });

  test('a damper is fully open wherever there is one', () => {
    forAll(analyses, ({setupType, damper}) => {
      expect(damper).toBe(
        withDamper.includes(setupType) ? 'fully_open' : 'not_applicable',
      );
    });
  });

  test('only a stove or an insert has a vent setting', () => {
    forAll(analyses, ({setupType, airVents}) => {
      fc.pre(!stoves.includes(setupType));
      expect(airVents).toBe('not_applicable');
    });
  });

  test('the air is minimal only on a burning fire that is not short of it', () => {
    forAll(analyses, analysis => {
      fc.pre(
        openingPhase(analysis) !== 'burning' ||
          analysis.symptoms.some(symptom => symptom !== 'burns_too_fast'),
      );
      expect(analysis.airVents).not.toBe('minimal');
    });
  });

  test.each(['lighting', 'reloading'] as const)(
    'the air is never minimal for %s',
    phase => {
      forAll(analyses, analysis => {
        expect(airflowAt(analysis, phase, 'metric')?.airVents).not.toBe(
          'minimal',
        );
      });
    },
  );

  test('a pellet stove, and nothing else, gets pellet startup', () => {
    forAll(analyses, ({setupType, method}) => {
      expect(method === 'pellet_startup').toBe(setupType === 'pellet_stove');
    });
  });

  test('a named method suits the setup', () => {
    forAll(analyses, ({setupType, method}) => {
      const suitable = setupType === 'unknown' ? [] : methodsFor(setupType);
      expect([...suitable, 'other']).toContain(method);
    });
  });

  test('flags run from high to low', () => {
    forAll(analyses, ({safetyFlags}) => {
      const ranks = safetyFlags.map(({severity}) =>
        severities.indexOf(severity),
      );
      expect(ranks).toEqual([...ranks].sort());
    });
  });

  test('a high flag holds back an unlit fire', () => {
    forAll(analyses, analysis => {
      fc.pre(
        isEveryday(analysis) &&
          !isAlight(analysis) &&
          analysis.safetyFlags[0]?.severity === 'high',
      );
      expect(analysis.steps[0]).toMatch(/^Light nothing until/);
    });
  });

  test('smoke or a racing fire brings a flag on when to get out', () => {
    forAll(analyses, ({symptoms, safetyFlags}) => {
      fc.pre(
        symptoms.includes('smoke_into_room') ||
          symptoms.includes('burns_too_fast'),
      );
      expect(safetyFlags.map(({message}) => message).join('\n')).toMatch(
        /If .*get everyone out.* call/,
      );
    });
  });
});

test('a method has four to seven steps', () => {
  forAll(serviceAnalyses.filter(isEveryday), ({steps}) => {
    expect(steps.length).toBeGreaterThanOrEqual(4);
    expect(steps.length).toBeLessThanOrEqual(7);
  });
});

test('full air on a stove always says when to turn down', () => {
  const airflows = fc
    .tuple(serviceAnalyses, fc.constantFrom(...phases))
    .map(([analysis, phase]) => airflowAt(analysis, phase, 'metric'));
  forAll(airflows, airflow => {
    fc.pre(airflow?.airVents === 'fully_open');
    expect(airflow?.note).toMatch(/turn down/i);
  });
});

test('indoors, the fixes for smoke or a weak draw name a blocked flue and a sweep', () => {
  forAll(
    serviceAnalyses.filter(isEveryday),
    ({mode, setupType, symptoms, fixes}) => {
      fc.pre(
        mode === 'diagnose' &&
          [...withDamper, 'pellet_stove'].includes(setupType),
      );
      fc.pre(
        symptoms.includes('smoke_into_room') || symptoms.includes('weak_draw'),
      );
      expect(fixes.at(-1)).toContain('blocked flue');
      expect(fixes.at(-1)).toContain('chimney sweep');
    },
  );
});

test('a faulty service cannot tell anyone to close the damper', () => {
  forAll(phoneAnalyses, analysis => {
    expect(JSON.stringify(analysis)).not.toContain(harmfulInstruction);
  });
});

test('the phone finds nothing to correct in the playbook’s own advice', () => {
  forAll(fc.tuple(observations, requests), ([observation, request]) => {
    const body = JSON.parse(JSON.stringify(advise(observation, request)));
    expect(readAdvice(body, request)).toEqual(body);
  });
});

test('arbitrary JSON is refused without a crash', () => {
  forAll(fc.tuple(fc.jsonValue(), requests), ([body, request]) => {
    expect(readAdvice(body, request)).toBeNull();
  });
});
