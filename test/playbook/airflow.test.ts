import {knownSetups, phases} from '../../models/enums';
import {airflowAt, openingPhase} from '../../playbook';
import {analyze, clear, diagnose, interview, receive} from './examples';

const starved = [
  'smoke_into_room',
  'wont_catch',
  'smoldering',
  'weak_draw',
] as const;

test.each(['open_fireplace', 'insert', 'freestanding_stove'] as const)(
  'the damper of a racing %s stays fully open',
  setup => {
    expect(diagnose(setup, ['burns_too_fast']).damper).toBe('fully_open');
  },
);

test('only a stove’s or an insert’s damper is optional', () => {
  const optional = knownSetups.filter(
    setupType =>
      airflowAt(analyze({setupType}), 'lighting', 'metric')?.damperIsOptional,
  );
  expect(optional).toEqual(['insert', 'freestanding_stove']);
});

test('a fireplace’s damper closes only once the ash is cold', () => {
  const fireplace = analyze({setupType: 'open_fireplace'});
  const notOpen = phases
    .map(phase => ({phase, ...airflowAt(fireplace, phase, 'metric')}))
    .filter(({damper}) => damper !== 'fully_open');
  expect(notOpen).toMatchObject([
    {
      phase: 'cold',
      damper: 'closed',
      note: expect.stringContaining('only once the ash is cold'),
    },
  ]);
});

test.each([
  ['unlit', 'lighting'],
  ['burning', 'burning'],
  ['embers', 'embers'],
] as const)('a fire that is %s opens on %s', (fire, phase) => {
  expect(openingPhase(analyze({fire}))).toBe(phase);
});

describe('a stove that has always raced', () => {
  const {asked, fixes} = interview(
    diagnose('freestanding_stove', ['burns_too_fast']),
    {strong_draft: 'yes'},
  );

  test('is first asked about every danger', () => {
    expect(asked.slice(0, 3)).toEqual([
      'co_suspected',
      'chimney_fire',
      'overfire',
    ]);
  });

  test('may then use a pipe damper, if its manual allows', () => {
    expect(fixes).toContain(
      'If the manual allows a stovepipe damper, part-close it',
    );
  });
});

test.each([
  ['insert', 'logs'],
  ['freestanding_stove', 'coal'],
] as const)(
  'a racing %s that burns %s is never told to use a damper',
  (setup, fuel) => {
    const racing = diagnose(setup, ['burns_too_fast'], {fuels: [fuel]});
    const {step, fixes} = interview(racing, {strong_draft: 'yes'});
    expect(step.kind).toBe('found');
    expect(fixes).not.toContain('damper');
  },
);

test('a wood stove’s air follows the fire from lighting to cold', () => {
  expect(
    phases.map(phase => airflowAt(analyze(), phase, 'metric')?.airVents),
  ).toEqual(['fully_open', 'half', 'fully_open', 'half', 'minimal']);
});

test.each(starved)('%s opens a stove’s air fully', symptom => {
  expect(diagnose('insert', [symptom]).airVents).toBe('fully_open');
});

test('a racing stove has its air turned down', () => {
  expect(diagnose('insert', ['burns_too_fast']).airVents).toBe('minimal');
});

test.each(['logs', 'coal'] as const)(
  'a stove that races on %s soon after lighting is not left on full air',
  fuel => {
    const advice = diagnose('insert', ['burns_too_fast'], {
      fire: 'lighting',
      fuels: [fuel],
    });
    expect(advice.airVents).toBe('half');
  },
);

test('a smoking pellet stove’s note says to switch off, not how to start', () => {
  const {ventNote} = diagnose('pellet_stove', ['smoke_into_room'], {
    fire: 'unlit',
  });
  expect(ventNote).toContain('Press off');
});

test('symptoms that conflict hold the air at half', () => {
  expect(diagnose('insert', ['burns_too_fast', 'smoldering']).airVents).toBe(
    'half',
  );
});

test('smoke in the photo keeps a racing stove’s air from going right down', () => {
  const advice = diagnose('insert', ['burns_too_fast'], {
    hazards: [clear('smoke_spill')],
  });
  expect(advice.airVents).toBe('half');
});

test('with no symptom picked, the cause in the photo sets the air', () => {
  expect(diagnose('insert', [], {causes: ['air_low']}).airVents).toBe(
    'fully_open',
  );
});

test('wood takes its air from above', () => {
  expect(airflowAt(analyze(), 'burning', 'metric')).toMatchObject({
    ventName: 'air_vents',
    note: expect.stringContaining('from above'),
  });
});

test('coal takes its air from the bottom vent', () => {
  expect(
    airflowAt(analyze({fuels: ['coal']}), 'burning', 'metric'),
  ).toMatchObject({
    ventName: 'bottom_vent',
    note: expect.stringContaining('from below'),
  });
});

test('a catalytic bypass gets a sentence of its own', () => {
  expect(analyze().ventNote).toContain(
    '. If there is a catalytic bypass, open it too.',
  );
});

test.each(knownSetups)(
  'every phase of a %s but the last says when to move on',
  setupType => {
    const final = phases.filter(
      phase => !airflowAt(analyze({setupType}), phase, 'metric')?.moveOn,
    );
    expect(final).toEqual(['cold']);
  },
);

test('the opening phase shows the response’s own setting and note', () => {
  const analysis = receive({
    airVents: 'half',
    ventNote: 'This stove draws hard.',
  });
  expect(airflowAt(analysis, 'lighting', 'metric')).toMatchObject({
    airVents: 'half',
    note: 'This stove draws hard.',
  });
});

test('an unknown setup shows no settings', () => {
  expect(
    airflowAt(analyze({setupType: 'unknown'}), 'lighting', 'metric'),
  ).toBeNull();
});
