import type {Advice} from '../../models/advice';
import {AnalysisFailure, type FailureCode} from '../../models/failures';
import {analysisRequestSchema} from '../../models/request';
import {readAdvice} from '../../playbook';
import {buildServer} from '../../server/app';
import {readServiceSettings, type VisionSettings} from '../../server/settings';
import {createOpenAiModel} from '../../server/vision/openAiModel';
import {createHttpAnalysisClient} from '../../services/httpAnalysisClient';
import type {Label, LabelledPhoto} from './labels';

/** One photo's trip through the service. It ends in either advice or a failure. */
export interface Trial {
  label: Label;
  advice?: Advice;
  failure?: FailureCode;
  milliseconds: number;
  /** Missing when the model's server reported none. */
  outputTokens?: number;
}

interface Options {
  vision: VisionSettings;
  deadlineMs?: number;
  onTrial: (trial: Trial, position: number) => void;
}

const request = analysisRequestSchema.parse({mode: 'setup'});

/** Sends and reads as the phone does, so that what is scored is what a user would see. */
async function analyze(
  baseUrl: string,
  {label, jpeg}: LabelledPhoto,
): Promise<Pick<Trial, 'advice' | 'failure'>> {
  const client = createHttpAnalysisClient({
    baseUrl,
    photoPart: async () => new Blob([new Uint8Array(jpeg)]),
  });
  try {
    const {signal} = new AbortController();
    const body = await client.analyze(request, [label.file], signal);
    const advice = readAdvice(body, request);
    return advice ? {advice} : {failure: 'invalid_response'};
  } catch (error) {
    if (error instanceof AnalysisFailure) {
      return {failure: error.code};
    }
    throw error;
  }
}

/** Sends the photos one at a time, so that none waits behind another. */
export async function runTrials(
  photos: LabelledPhoto[],
  {vision, deadlineMs, onTrial}: Options,
): Promise<Trial[]> {
  let outputTokens: number | undefined;
  const server = buildServer({
    model: createOpenAiModel(vision, count => {
      outputTokens = count;
    }),
    settings: {
      ...readServiceSettings({}),
      rateLimitPerMinute: photos.length,
      dailyAnalysisLimit: photos.length,
    },
    deadlineMs,
    log: ({modelStatus}) => {
      if (modelStatus) {
        console.log(`The model’s server answered with status ${modelStatus}.`);
      }
    },
  });
  const baseUrl = await server.listen({host: '127.0.0.1', port: 0});

  const trials: Trial[] = [];
  try {
    for (const photo of photos) {
      outputTokens = undefined;
      const startedAt = performance.now();
      const outcome = await analyze(baseUrl, photo);
      const milliseconds = performance.now() - startedAt;
      const trial = {
        label: photo.label,
        ...outcome,
        milliseconds,
        outputTokens,
      };
      trials.push(trial);
      onTrial(trial, trials.length);
    }
  } finally {
    await server.close();
  }
  return trials;
}
