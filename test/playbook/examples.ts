import type {Advice} from '../../models/advice';
import type {Answers} from '../../models/analysis';
import type {KnownSetup, Symptom} from '../../models/enums';
import {
  analysisRequestSchema,
  type AnalysisRequest,
} from '../../models/request';
import {
  advise,
  narrowDown,
  readAdvice,
  type Observation,
  type Problem,
} from '../../playbook';

type Sighting = Observation['hazards'][number];

const coldStove: Observation = {
  subject: 'solid_fuel',
  setupType: 'freestanding_stove',
  setupConfidence: 0.9,
  fuels: ['logs', 'kindling', 'starter'],
  fire: 'unlit',
  method: 'top_down',
  hazards: [],
  causes: [],
  summary: '',
};

/** What another service might send: the required fields alone, in its own words. */
export const plainResponse = {
  setupType: 'freestanding_stove',
  setupConfidence: 0.9,
  detectedFuels: ['logs'],
  method: 'top_down',
  steps: ['Stack the logs.', 'Light the top.'],
  damper: 'fully_open',
  airVents: 'fully_open',
  ventNote: 'Turn down after twenty minutes.',
  diagnosis: null,
  fixes: [],
  safetyFlags: [],
};

export function requestWith(changes: Partial<AnalysisRequest> = {}) {
  return analysisRequestSchema.parse({mode: 'setup', ...changes});
}

/** The request and its advice together, as a finished analysis holds them. */
export function analyze(
  seen: Partial<Observation> = {},
  asked: Partial<AnalysisRequest> = {},
) {
  const request = requestWith(asked);
  return {...request, ...advise({...coldStove, ...seen}, request)};
}

/** A burning fire whose photo shows the setup and nothing else. */
export function diagnose(
  setupType: KnownSetup,
  symptoms: Symptom[],
  seen: Partial<Observation> = {},
) {
  return analyze(
    {setupType, fire: 'burning', fuels: [], ...seen},
    {mode: 'diagnose', symptoms},
  );
}

export function receive(changes: object, asked: Partial<AnalysisRequest> = {}) {
  const request = requestWith(asked);
  const advice = readAdvice({...plainResponse, ...changes}, request);
  if (!advice) {
    throw new Error('The response was refused');
  }
  return {...request, ...advice};
}

export function clear(code: Sighting['code'], seen = ''): Sighting {
  return {code, certainty: 'clear', seen};
}

export function possible(code: Sighting['code']): Sighting {
  return {code, certainty: 'possible', seen: ''};
}

export function flagCodes({safetyFlags}: Advice) {
  return safetyFlags.map(({code}) => code);
}

/** Goes through the questions, answering no to any that `replies` leaves out. */
export function interview(problem: Problem, replies: Answers = {}) {
  const answers: Answers = {};
  const questions: Record<string, string> = {};
  let state = narrowDown(problem, answers, 'metric');
  while (state.step.kind === 'question') {
    const {cause, question} = state.step;
    questions[cause] = question;
    answers[cause] = replies[cause] ?? 'no';
    state = narrowDown(problem, answers, 'metric');
  }
  const fixes = 'fixes' in state.step ? state.step.fixes.join(' ') : '';
  return {...state, fixes, questions, asked: Object.keys(questions)};
}
