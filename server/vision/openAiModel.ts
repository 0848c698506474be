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
    // The operator vouched for this address only.
    fetchOptions: {redirect: 'manual'},
  });

  async function send(chat: ChatRequest, signal: AbortSignal): Promise<string> {
    const response = await client.chat.completions
      .create(chat, {signal})
      .asResponse();
    return response.text();
  }

  return {
    async observe(photos, request, signal): Promise<Observation> {
      const chat = buildChatRequest(photos, request, settings);
      const body = await withOneRetry(() => send(chat, signal), signal).catch(
        rejectAsUnavailable,
      );
      const completion = readCompletion(body);
      if (completion.usage) {
        onOutputTokens?.(completion.usage.completion_tokens);
      }
      return readObservation(completion);
    },
  };
}
