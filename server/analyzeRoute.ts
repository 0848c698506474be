import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Advice} from '../models/advice';
import {advise} from '../playbook';
import {beforeDeadline, startDeadline} from './deadline';
import {ServiceError} from './errors';
import {createConcurrencyLimit, createDailyLimit} from './limits';
import type {ServiceSettings} from './settings';
import {readUpload} from './upload';
import type {VisionModel} from './vision/visionModel';

interface RouteOptions {
  model: VisionModel;
  settings: ServiceSettings;
  deadlineMs: number;
}

export async function analyzeRoute(
  app: FastifyInstance,
  {model, settings, deadlineMs}: RouteOptions,
): Promise<void> {
  await app.register(multipart);
  await app.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new ServiceError('rate_limited'),
  });
  const limitConcurrent = createConcurrencyLimit(
    settings.maxConcurrentAnalyses,
  );
  const limitDaily = createDailyLimit(settings.dailyAnalysisLimit);

  async function analyze(
    request: FastifyRequest,
    signal: AbortSignal,
  ): Promise<Advice> {
    const {photos, analysisRequest} = await beforeDeadline(
      signal,
      'upload_timeout',
      () => readUpload(request),
    );
    // Only a model call costs money, so a refused upload leaves the day's count alone.
    const observation = await beforeDeadline(signal, 'model_timeout', () =>
      limitDaily(() => model.observe(photos, analysisRequest, signal)),
    );
    return advise(observation, analysisRequest);
  }

  // The place is taken before the upload, so that this limit also bounds memory.
  app.post('/v1/analyze', (request, reply) =>
    limitConcurrent(() => analyze(request, startDeadline(reply, deadlineMs))),
  );
}
