import {z} from 'zod';
import {unitSystems} from './enums';

export const settingsSchema = z.object({
  units: z.enum(unitSystems),
  defaultLocation: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
