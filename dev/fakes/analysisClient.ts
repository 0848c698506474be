import type {Advice} from '../../models/advice';
import {AnalysisFailure} from '../../models/failures';
import type {AnalysisRequest} from '../../models/request';
import {advise, type Observation} from '../../playbook';
import type {AnalysisClient} from '../../services/analysisClient';

export const cannedCases = [
  'stove',
  'pellet_stove',
  'high_flag',
  'low_confidence',
  'unknown_enums',
  'missing_flags',
  'delay',
  'failure',
  'garbage',
] as const;
export type CannedCase = (typeof cannedCases)[number];

/** Longer than the app waits. */
const DELAY_MS = 35_000;

const stove: Observation = {
  subject: 'solid_fuel',
  setupType: 'freestanding_stove',
  setupConfidence: 0.92,
  fuels: ['logs', 'kindling'],
  fire: 'unlit',
  method: 'top_down',
  hazards: [],
  causes: [],
  summary: 'A cold stove with split logs and kindling beside it.',
};

type Reply = (request: AnalysisRequest, signal: AbortSignal) => unknown;

function adviceFor(
  request: AnalysisRequest,
  changes: Partial<Observation> = {},
): Advice {
  return advise({...stove, ...changes}, request);
}

function delay(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, DELAY_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

const cannedReplies: Record<CannedCase, Reply> = {
  stove: request => adviceFor(request),
  // A wood stove's method and damper, so that the phone's own rules must correct them.
  pellet_stove: request => ({
    ...adviceFor(request, {
      setupType: 'pellet_stove',
      fuels: ['pellets'],
      method: 'pellet_startup',
      summary: 'A cold pellet stove with a bag of pellets beside it.',
    }),
    method: 'top_down',
    damper: 'fully_open',
  }),
  high_flag: request =>
    adviceFor(request, {
      hazards: [
        {code: 'items_close', certainty: 'clear', seen: 'A towel on the stove'},
      ],
    }),
  low_confidence: request => adviceFor(request, {setupConfidence: 0.35}),
  unknown_enums: request => ({
    ...adviceFor(request),
    setupType: 'rocket_heater',
    detectedFuels: ['logs', 'peat'],
    method: 'star_fire',
    damper: 'ajar',
    airVents: 'three_quarters',
  }),
  missing_flags: request => ({...adviceFor(request), safetyFlags: undefined}),
  delay: (request, signal) => delay(signal).then(() => adviceFor(request)),
  failure: () => Promise.reject(new AnalysisFailure('model_unavailable')),
  garbage: () => ({weather: 'cloudy', steps: 42}),
};

export interface FakeAnalysisClient extends AnalysisClient {
  answerWith: (cannedCase: CannedCase) => void;
  /** Answers with the playbook's advice for a cold stove, seen with these changes. */
  observe: (changes: Partial<Observation>) => void;
  requests: {request: AnalysisRequest; photoUris: string[]}[];
}

export function createFakeAnalysisClient(): FakeAnalysisClient {
  const requests: FakeAnalysisClient['requests'] = [];
  let reply: Reply = cannedReplies.stove;

  return {
    requests,
    answerWith(cannedCase): void {
      reply = cannedReplies[cannedCase];
    },
    observe(changes): void {
      reply = (request): Advice => adviceFor(request, changes);
    },
    async analyze(request, photoUris, signal): Promise<unknown> {
      requests.push({request, photoUris});
      const body = await reply(request, signal);
      if (signal.aborted) {
        throw new AnalysisFailure('network');
      }
      // As over the wire, which drops a field that is undefined.
      return JSON.parse(JSON.stringify(body));
    },
  };
}
