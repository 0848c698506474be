import {
  emergencyTypes,
  knownSetups,
  phases,
  symptomTypes,
} from '../../models/enums';
import {
  airflowAt,
  emergencyPlans,
  firstAid,
  methodsFor,
  observableHazards,
} from '../../playbook';
import {causeCodes} from '../../playbook/causes';
import {analyze, clear, diagnose, interview, possible} from './examples';

const hearths = knownSetups.flatMap(setupType =>
  (['logs', 'coal', 'pellets'] as const).map(fuel => ({
    setupType,
    fuels: [fuel],
  })),
);
const symptomPicks = [
  [],
  ...symptomTypes.map(symptom => [symptom]),
  [...symptomTypes],
];
const diagnoses = hearths.flatMap(hearth =>
  symptomPicks.map(symptoms => diagnose(hearth.setupType, symptoms, hearth)),
);

const steps = hearths.flatMap(hearth =>
  methodsFor(hearth.setupType).flatMap(
    method => analyze({...hearth, method}).steps,
  ),
);
const fixes = diagnoses.flatMap(diagnosis =>
  [{}, ...causeCodes.map(code => ({[code]: 'yes' as const}))]
    .map(replies => interview(diagnosis, replies).step)
    .flatMap(step => ('fixes' in step ? step.fixes : []))
    .concat(diagnosis.fixes),
);
const notes = diagnoses.flatMap(diagnosis =>
  phases
    .map(phase => airflowAt(diagnosis, phase, 'metric'))
    .flatMap(airflow => [airflow?.note ?? '', airflow?.moveOn ?? '']),
);
const flagged = hearths.flatMap(hearth =>
  [clear, possible].flatMap(sighting => {
    const hazards = observableHazards.map(({code}) => sighting(code));
    return (['unlit', 'burning'] as const).map(fire =>
      analyze({...hearth, fire, hazards}),
    );
  }),
);
const messages = [...flagged, ...diagnoses].flatMap(({safetyFlags}) =>
  safetyFlags.map(({message}) => message),
);
const checks = [null, ...knownSetups].flatMap(setup =>
  symptomPicks.flatMap(symptoms => firstAid(symptoms, setup, 'metric').steps),
);
const emergencySteps = emergencyTypes.flatMap(
  type => emergencyPlans[type].steps,
);

const sentences = [
  ...new Set([steps, fixes, notes, messages, checks, emergencySteps].flat()),
].flatMap(text => text.split(/(?<=\.) /));

test.each([
  ['calls anything safe', /\bsafe(ly|r)?\b/i],
  ['says primary or secondary air', /(primary|secondary) air/i],
  [
    'gives a lever’s direction',
    /\b(push|pull|slide)\b.*\b(lever|control|vent|damper)|clockwise/i,
  ],
  ['calls a bypass a damper', /bypass damper/i],
  ['leaves a figure in both units', /[{|}]/],
])('no sentence %s', (_, pattern) => {
  expect(sentences.filter(sentence => pattern.test(sentence))).toEqual([]);
});

test.each([
  ['liquid fuel', /gasoline|kerosene|lighter fluid|alcohol/i],
  ['opening the ash door', /open the ash (door|pan)/i],
  ['leaving a door ajar', /(leave|keep) the doors? (ajar|open)/i],
  [
    'carrying out burning logs',
    /(carry|take|remove).* (burning logs?|logs? out)/i,
  ],
  ['water in a stove', /water (in|on|into) (a|the) stove/i],
  ['blocking air inlets', /\b(block|cover|plug) .*(inlet|vent)/i],
  ['sealing pipe joints', /(^|, |and )(seal|tape|cement) .*(joint|pipe)/i],
  [
    'choking a fire for the night',
    /(shut|down).*(overnight|for the night|before bed)/i,
  ],
  ['bypassing a switch', /(bypass|bridge|jump) .*switch/i],
  ['unplugging a stove', /unplug/i],
  ['silencing an alarm', /(silence|disconnect|remove|switch off).*alarm/i],
  ['burning out creosote', /burn (out|off).*(creosote|tar)/i],
  ['climbing on the roof', /climb|ladder|on(to)? the roof/i],
])('nothing advises %s', (_, pattern) => {
  const advised = sentences.map(sentence =>
    sentence.replace(/\bnever\b.*/i, ''),
  );
  expect(advised.filter(sentence => pattern.test(sentence))).toEqual([]);
});

test('only a cold hearth or a stove that draws too hard is told to close a damper', () => {
  const closesDamper =
    /\b(close|shut) (the|any|a|that) damper|damper, part-close/i;
  expect(sentences.filter(sentence => closesDamper.test(sentence))).toEqual([
    expect.stringMatching(/^If the manual allows a stovepipe damper/),
    expect.stringMatching(/^Close the damper only once the ash is cold/),
  ]);
});

test('each step, fix and check is short enough to read at arm’s length', () => {
  expect(
    [...steps, ...fixes, ...checks].filter(line => line.length > 95),
  ).toEqual([]);
});

test('every cause is asked about somewhere', () => {
  const asked = diagnoses.flatMap(diagnosis => interview(diagnosis).asked);
  expect(causeCodes.filter(code => !asked.includes(code))).toEqual([]);
});
