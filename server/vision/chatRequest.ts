import type OpenAI from 'openai';
import {z} from 'zod';
import type {AnalysisRequest} from '../../models/request';
import {observationSchema} from '../../playbook';
import type {VisionSettings} from '../settings';
import {describeRequest, instructionsFor} from './prompt';

export type ChatRequest = OpenAI.ChatCompletionCreateParamsNonStreaming;

/** Several times the longest observation. It stops a model that repeats itself. */
const MAX_OUTPUT_TOKENS = 1500;

// Some providers reject a schema that names its dialect.
const outputSchema = {...z.toJSONSchema(observationSchema), $schema: undefined};

function imagePart(photo: Buffer): OpenAI.ChatCompletionContentPartImage {
  return {
    type: 'image_url',
    image_url: {url: `data:image/jpeg;base64,${photo.toString('base64')}`},
  };
}

export function buildChatRequest(
  photos: Buffer[],
  request: AnalysisRequest,
  {model, extraFields}: VisionSettings,
): ChatRequest {
  return {
    max_completion_tokens: MAX_OUTPUT_TOKENS,
    // The operator's fields can change the limit above, and nothing below.
    ...extraFields,
    model,
    store: false,
    stream: false,
    response_format: {
      type: 'json_schema',
      json_schema: {name: 'observation', strict: true, schema: outputSchema},
    },
    messages: [
      {role: 'system', content: instructionsFor(request.mode)},
      {
        role: 'user',
        content: [
          ...photos.map(imagePart),
          {type: 'text', text: describeRequest(request)},
        ],
      },
    ],
  };
}
