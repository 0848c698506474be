import type OpenAI from 'openai';
import {z} from 'zod';
import type {Mode} from '../../models/enums';
import type {AnalysisRequest} from '../../models/request';
import {observationSchema} from '../../playbook';
import type {VisionSettings} from '../settings';
import {describeRequest, instructionsFor} from './prompt';

export type ChatRequest = OpenAI.ChatCompletionCreateParamsNonStreaming;

/**
 * Room for an indented answer with eight hazards. A weak model that recites the
 * prompt's whole list of them runs out, and so fails instead of raising alarms.
 */
const MAX_OUTPUT_TOKENS = 500;

/** Some providers reject a schema that names its dialect. */
function toJsonSchema(schema: z.ZodType): Record<string, unknown> {
  return {...z.toJSONSchema(schema), $schema: undefined};
}

const outputSchemas: Record<Mode, Record<string, unknown>> = {
  setup: toJsonSchema(observationSchema.omit({causes: true})),
  diagnose: toJsonSchema(observationSchema),
};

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
      json_schema: {
        name: 'observation',
        strict: true,
        schema: outputSchemas[request.mode],
      },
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
