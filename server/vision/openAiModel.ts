import {ReadableStream} from 'node:stream/web';
import OpenAI, {APIError} from 'openai';
import type {Observation} from '../../playbook';
import {ServiceError} from '../errors';
import type {VisionSettings} from '../settings';
import {buildChatRequest, type ChatRequest} from './chatRequest';
import {readCompletion, readObservation} from './completion';
import {withOneRetry} from './retry';
import type {VisionModel} from './visionModel';

/** Keeps only the status, since a provider's error text can echo the request. */
function rejectAsUnavailable(error: unknown): never {
  throw new ServiceError('model_unavailable', {
    modelStatus: error instanceof APIError ? error.status : undefined,
  });
}

/**
 * A stream's bytes are freed once sent. Given an object, the SDK and fetch hold
 * several copies of each photo until the model answers.
 */
function asStream(chat: ChatRequest): OpenAI.RequestOptions {
  const bytes = Buffer.from(JSON.stringify(chat));
  return {
    headers: {
      'content-type': 'application/json',
      'content-length': String(bytes.length),
    },
    body: new ReadableStream({
      start(controller): void {
        controller.enqueue(bytes);
        controller.close();
      },
    }),
  };
}

/** Any model behind OpenAI's Chat Completions protocol, hosted or self-hosted. */
export function createOpenAiModel(
  settings: VisionSettings,
  onOutputTokens?: (count: number) => void,
): VisionModel {
  // Whatever is left unset here, the SDK fills in from OPENAI_* variables.
  const client = new OpenAI({
    baseURL: settings.baseUrl,
    // The SDK insists on a key, even for a server that asks for none.
    apiKey: settings.apiKey ?? 'none',
    organization: null,
    project: null,
    // At the debug level it logs the photos.
    logLevel: 'off',
    maxRetries: 0,
    // The operator vouched for this address only. With these two options fetch
    // also keeps no second copy of the photos to send after a redirect.
    fetchOptions: {redirect: 'error', window: null},
  });

  return {
    async observe(photos, request, signal): Promise<Observation> {
      // Built for each try, so that only the photos are held in between.
      const send = (): Promise<string> =>
        client
          .post('/chat/completions', {
            ...asStream(buildChatRequest(photos, request, settings)),
            signal,
          })
          .asResponse()
          .then(response => response.text());
      const body = await withOneRetry(send, signal).catch(rejectAsUnavailable);
      const completion = readCompletion(body);
      if (completion.usage) {
        onOutputTokens?.(completion.usage.completion_tokens);
      }
      return readObservation(completion);
    },
  };
}
