import {z} from 'zod';
import {observationSchema, type Observation} from '../../playbook';
import {ServiceError} from '../errors';
import {parseJson} from '../../models/json';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z
    .object({content: z.string().nullish(), refusal: z.string().nullish()})
    .optional(),
});

const completionSchema = z.object({
  choices: z.tuple([choiceSchema], choiceSchema),
  usage: z.object({completion_tokens: z.number()}).optional().catch(undefined),
});
type Completion = z.infer<typeof completionSchema>;

/** Only a diagnosis asks for causes. */
const answerSchema = observationSchema.extend({
  causes: observationSchema.shape.causes.default([]),
});

function parse<Value>(schema: z.ZodType<Value>, text: string): Value {
  const result = schema.safeParse(parseJson(text));
  if (!result.success) {
    throw new ServiceError('model_invalid');
  }
  return result.data;
}

/** The SDK checks no response, and a compatible server or a proxy may send anything. */
export function readCompletion(body: string): Completion {
  return parse(completionSchema, body);
}

/** A refusal, a filtered answer and one that was cut off all arrive as a 200. */
export function readObservation({choices}: Completion): Observation {
  const [{finish_reason: finishReason, message}] = choices;
  if (message?.refusal || finishReason === 'content_filter') {
    throw new ServiceError('model_refused');
  }
  if (finishReason === 'length') {
    throw new ServiceError('model_invalid', {
      message: 'The vision model’s answer was cut off at its token limit.',
    });
  }
  return parse(answerSchema, message?.content ?? '');
}
