import {openingPhase, readAdvice} from '../../playbook';
import {
  analyze,
  diagnose,
  plainResponse,
  receive,
  requestWith,
} from './examples';

const playbookStove = analyze({fuels: ['logs']});

test('sound advice in the required fields alone is kept word for word', () => {
  expect(readAdvice(plainResponse, requestWith())).toEqual(plainResponse);
});

test('a body that is not advice is refused', () => {
  expect(readAdvice({}, requestWith())).toBeNull();
});

test.each([
  ['setup', 'lighting'],
  ['diagnose', 'burning'],
] as const)('with no word on the fire, %s mode opens on %s', (mode, phase) => {
  expect(openingPhase(receive({}, {mode}))).toBe(phase);
});

test.each([
  'half_open',
  'mostly_closed',
  'closed',
  'not_applicable',
  'ajar',
  undefined,
])('a stove’s damper sent as %s is opened fully', damper => {
  expect(receive({damper}).damper).toBe('fully_open');
});

test.each(['minimal', 'not_applicable', 'a third', undefined])(
  'vents sent as %s for lighting take the playbook’s setting and note',
  airVents => {
    expect(receive({airVents, ventNote: 'Keep it low.'})).toMatchObject({
      airVents: 'fully_open',
      ventNote: playbookStove.ventNote,
    });
  },
);

test('full air is not passed on to a racing stove', () => {
  const advice = receive(
    {airVents: 'fully_open'},
    {mode: 'diagnose', symptoms: ['burns_too_fast']},
  );
  expect(advice.airVents).toBe('minimal');
});

test('fixes written for a corrected setting go with it', () => {
  const advice = receive(
    {
      airVents: 'minimal',
      diagnosis: 'Too much draft',
      fixes: ['Push the lever right in.'],
    },
    {mode: 'diagnose', symptoms: ['smoldering']},
  );
  const {diagnosis, fixes} = diagnose('freestanding_stove', ['smoldering']);
  expect(advice).toMatchObject({airVents: 'fully_open', diagnosis, fixes});
});

test('a diagnosis that has nothing to do with a corrected setting is kept', () => {
  const finding = {diagnosis: 'Wet wood', fixes: ['Use drier logs.']};
  expect(
    receive({damper: 'closed', ...finding}, {mode: 'diagnose'}),
  ).toMatchObject(finding);
});

test('steps written for a corrected method go with it', () => {
  const {steps} = receive({setupType: 'pellet_stove'});
  expect(steps).toEqual(analyze({setupType: 'pellet_stove'}).steps);
});

test.each([
  'Close the damper halfway.',
  'Shut the flue to keep the heat in.',
  'Add a splash of kerosene.',
  'Open the ash door for more draft.',
  'Leave the door ajar.',
  'Unplug the stove.',
])('steps that say “%s” are replaced, even beside sound settings', step => {
  expect(receive({steps: ['Stack the logs.', step]}).steps).toEqual(
    playbookStove.steps,
  );
});

test('a note that contradicts its own setting is replaced', () => {
  expect(receive({ventNote: 'Keep the damper mostly closed.'}).ventNote).toBe(
    playbookStove.ventNote,
  );
});

test('steps that ignore a high flag are replaced', () => {
  const {steps} = receive({
    safetyFlags: [{code: 'rug', severity: 'high', message: 'Move the rug.'}],
  });
  expect(steps[0]).toMatch(/^Light nothing/);
});

test('empty steps and an empty note are filled from the playbook', () => {
  const {steps, ventNote} = playbookStove;
  expect(receive({steps: [' '], ventNote: ''})).toMatchObject({
    steps,
    ventNote,
  });
});

test('a missing diagnosis is filled from the symptoms', () => {
  const {diagnosis} = receive({}, {mode: 'diagnose', symptoms: ['wont_catch']});
  expect(diagnosis).toBe('Most likely, the wood is too wet');
});

test('a service cannot skip the danger questions by naming a hard draft as seen', () => {
  const {fixes} = receive(
    {causes: ['strong_draft']},
    {mode: 'diagnose', symptoms: ['burns_too_fast']},
  );
  expect(fixes.join(' ')).not.toContain('damper');
});

test('a method with no name here keeps its steps', () => {
  expect(receive({method: 'star_fire'})).toMatchObject({
    method: 'other',
    steps: plainResponse.steps,
  });
});

test.each([
  [{code: 'cracked'}, /is cracked/],
  [{code: 'e17'}, /could not be read/],
  [null, /could not be read/],
])('the wordless flag %j is given a message', (flag, message) => {
  expect(receive({safetyFlags: [flag]}).safetyFlags).toMatchObject([
    {severity: 'high', message: expect.stringMatching(message)},
  ]);
});
