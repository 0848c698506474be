import {z} from 'zod';
import {
  fireStates,
  fuelTypes,
  methods,
  setupTypes,
  subjects,
} from '../models/enums';
import {causeCodes, causes} from './causes';
import {hazardCodes, hazards} from './hazards';

export const observableHazards = hazardCodes.map(code => ({
  code,
  sign: hazards[code].sign,
}));

export const observableCauses = causeCodes.flatMap(code => {
  const {sign} = causes[code];
  return sign ? [{code, sign}] : [];
});

/** What the model reports. It has no bounds, since providers reject different ones. */
export const observationSchema = z.object({
  subject: z.enum(subjects),
  setupType: z.enum(setupTypes),
  setupConfidence: z.number(),
  fuels: z.array(z.enum(fuelTypes)),
  fire: z.enum(fireStates),
  method: z.enum(methods),
  hazards: z.array(
    z.object({
      code: z.enum(hazardCodes),
      certainty: z.enum(['clear', 'possible']),
      seen: z.string(),
    }),
  ),
  causes: z.array(z.enum(observableCauses.map(({code}) => code))),
  summary: z.string(),
});
export type Observation = z.infer<typeof observationSchema>;
