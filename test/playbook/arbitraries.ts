import fc from 'fast-check';
import {
  damperSettings,
  fireStates,
  fuelTypes,
  knownSetups,
  methods,
  modes,
  setupTypes,
  severities,
  subjects,
  symptomTypes,
  unitSystems,
  ventSettings,
} from '../../models/enums';
import type {AnalysisRequest} from '../../models/request';
import {
  advise,
  observableCauses,
  observableHazards,
  type Observation,
} from '../../playbook';
import {causeCodes} from '../../playbook/causes';
import {receive} from './examples';

const oneOf = <Value>(values: readonly Value[]) => fc.constantFrom(...values);
const few = <Value>(item: fc.Arbitrary<Value>) =>
  fc.array(item, {maxLength: 3});

function mostly<Usual, Rare>(
  usual: fc.Arbitrary<Usual>,
  rare: fc.Arbitrary<Rare>,
) {
  return fc.oneof({arbitrary: usual, weight: 4}, rare);
}

const hazardCodes = observableHazards.map(({code}) => code);
const subject = mostly(fc.constant('solid_fuel' as const), oneOf(subjects));

export const requests: fc.Arbitrary<AnalysisRequest> = fc.record({
  mode: oneOf(modes),
  userFuels: few(oneOf(fuelTypes)),
  symptoms: few(oneOf(symptomTypes)),
  userOverrideSetup: mostly(fc.constant(null), oneOf(knownSetups)),
  hints: fc.option(
    fc.record({fuels: few(oneOf(fuelTypes)), method: oneOf(methods)}),
  ),
  units: oneOf(unitSystems),
});

export const observations: fc.Arbitrary<Observation> = fc.record({
  subject,
  setupType: oneOf(setupTypes),
  setupConfidence: fc.double({min: -1, max: 200, noNaN: true}),
  fuels: few(oneOf(fuelTypes)),
  fire: oneOf(fireStates),
  method: oneOf(methods),
  hazards: few(
    fc.record({
      code: oneOf(hazardCodes),
      certainty: oneOf(['clear', 'possible'] as const),
      seen: fc.string(),
    }),
  ),
  causes: few(oneOf(observableCauses.map(({code}) => code))),
  summary: fc.string(),
});

const junk = fc.oneof(fc.constant(undefined), fc.jsonValue({maxDepth: 1}));

function sloppy(values: readonly string[]) {
  const shouted = oneOf(values).map(value => ` ${value.toUpperCase()}`);
  return mostly(oneOf(values), fc.oneof(shouted, fc.string()));
}

export const harmfulInstruction = 'Close the damper to keep the heat in.';
const instruction = oneOf(['Stack the logs.', '', harmfulInstruction]);

/** Bodies that still pass as advice, with any field wrong, mangled or missing. */
const faultyResponses = fc.record({
  setupType: sloppy(setupTypes),
  method: sloppy(methods),
  steps: few(instruction),
  setupConfidence: mostly(fc.double(), junk),
  detectedFuels: mostly(few(sloppy(fuelTypes)), junk),
  damper: mostly(sloppy(damperSettings), junk),
  airVents: mostly(sloppy(ventSettings), junk),
  ventNote: mostly(instruction, junk),
  diagnosis: mostly(instruction, junk),
  fixes: mostly(few(instruction), junk),
  safetyFlags: few(
    mostly(
      fc.record({
        code: sloppy(hazardCodes),
        severity: sloppy(severities),
        message: junk,
      }),
      junk,
    ),
  ),
  subject: mostly(subject, junk),
  fire: mostly(sloppy(fireStates), junk),
  summary: mostly(instruction, junk),
  causes: mostly(few(sloppy(causeCodes)), junk),
});

export const serviceAnalyses = fc
  .tuple(observations, requests)
  .map(([observation, request]) => ({
    ...request,
    ...advise(observation, request),
  }));

export const phoneAnalyses = fc
  .tuple(faultyResponses, requests)
  .map(([body, request]) => receive(body, request));

/** Seeded, so that a failure repeats. */
export function forAll<Value>(
  values: fc.Arbitrary<Value>,
  check: (value: Value) => void,
) {
  fc.assert(fc.property(values, check), {seed: 451, numRuns: 300});
}
