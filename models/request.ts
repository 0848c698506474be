import {z} from 'zod';
import {
  fuelTypes,
  knownSetups,
  methods,
  modes,
  symptomTypes,
  unitSystems,
} from './enums';

/** What "Use this setup again" passes on from an earlier fire. */
const hintsSchema = z.object({
  fuels: z.array(z.enum(fuelTypes)).default([]),
  method: z.enum(methods).default('other'),
});
export type Hints = z.infer<typeof hintsSchema>;

/** Every value is an enum, so no caller's text can reach the model's prompt. */
export const analysisRequestSchema = z.object({
  mode: z.enum(modes),
  userFuels: z.array(z.enum(fuelTypes)).default([]),
  symptoms: z.array(z.enum(symptomTypes)).default([]),
  userOverrideSetup: z.enum(knownSetups).nullable().default(null),
  hints: hintsSchema.nullable().default(null),
  units: z.enum(unitSystems).default('metric'),
});
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;
