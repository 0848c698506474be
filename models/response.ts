import {z} from 'zod';
import {
  damperSettings,
  fireStates,
  fuelTypes,
  methods,
  setupTypes,
  severities,
  subjects,
  ventSettings,
} from './enums';

/** Far above any real answer, and far below what a stored record can hold. */
const MAX_RESPONSE_LENGTH = 100_000;

const text = z.string().trim();
const optionalText = text.min(1).optional().catch(undefined);
const lines = z.array(text).transform(all => all.filter(Boolean));

/** " Fully open " and "fully-open" both mean `fully_open`. */
const code = text.toLowerCase().transform(word => word.replace(/[\s-]+/g, '_'));

function oneOf<const Values extends readonly string[]>(
  values: Values,
): z.ZodType<Values[number]> {
  return code.pipe(z.enum<readonly string[]>(values));
}

/** A missing list is empty, and a lone value is a list of one. */
function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess(value => [value ?? []].flat(), z.array(item));
}

/** However mangled, a flag is still a warning: a bare string is its message, and the rest is assumed. */
const flagSchema = z.preprocess(
  flag => (typeof flag === 'string' ? {message: flag} : {...Object(flag)}),
  z.object({
    code: code.pipe(z.string().min(1)).catch('other'),
    severity: oneOf(severities).catch('high'),
    message: text.catch(''),
    seen: optionalText,
  }),
);

const responseSchema = z.object({
  // Unknown words are forgiven, but a body without these three is not advice at all.
  setupType: code.pipe(z.enum(setupTypes).catch('unknown')),
  method: code.pipe(z.enum(methods).catch('other')),
  steps: lines,

  setupConfidence: z.number().min(0).max(1).catch(0),
  detectedFuels: listOf(oneOf(fuelTypes).catch('unknown')),
  damper: oneOf(damperSettings).nullable().catch(null),
  airVents: oneOf(ventSettings).nullable().catch(null),
  ventNote: text.catch(''),
  diagnosis: text.min(1).nullable().catch(null),
  fixes: lines.catch([]),
  safetyFlags: listOf(flagSchema),
  subject: oneOf(subjects).optional().catch(undefined),
  fire: oneOf(fireStates).optional().catch(undefined),
  summary: optionalText,
  causes: z.array(code).optional().catch(undefined),
});

/** A response before the local rules. A null setting or an empty text was unreadable. */
export type ParsedResponse = z.infer<typeof responseSchema>;

export function parseResponse(body: unknown): ParsedResponse | null {
  const {data} = responseSchema.safeParse(body);
  return data && JSON.stringify(data).length <= MAX_RESPONSE_LENGTH
    ? data
    : null;
}
