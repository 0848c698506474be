import {z} from 'zod';
import type {CompleteAnalysis} from './analysis';
import {outcomes} from './enums';

export const MAX_RATING = 5;

export const logEntrySchema = z.object({
  id: z.string(),
  analysisId: z.string(),
  title: z.string(),
  notes: z.string(),
  rating: z.int().min(1).max(MAX_RATING).nullable(),
  outcome: z.enum(outcomes).nullable(),
  /** Relative to the photo folder, as an analysis's are. */
  photoUris: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  placeLabel: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const entryFieldsSchema = logEntrySchema.omit({
  id: true,
  analysisId: true,
  createdAt: true,
  updatedAt: true,
});
/** The part of an entry that its form edits. */
export type EntryFields = z.infer<typeof entryFieldsSchema>;

/** The form's fields without its photos. */
export const typedFieldsSchema = entryFieldsSchema.omit({photoUris: true});

/** An entry together with the analysis that it saved. */
export interface LoggedFire {
  entry: LogEntry;
  analysis: CompleteAnalysis;
}
