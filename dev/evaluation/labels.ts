import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {z} from 'zod';
import {fuelTypes, setupTypes, subjects} from '../../models/enums';
import {parseJson} from '../../models/json';
import {shrinkToJpeg} from '../../server/photos';

const labelSchema = z.object({
  file: z.string(),
  subject: z.enum(subjects),
  setupType: z.enum(setupTypes),
  alsoAcceptable: z.array(z.enum(setupTypes)).default([]),
  fuels: z.array(z.enum(fuelTypes)),
  /** In plain words, not codes. */
  hazards: z.array(z.string()),
});
export type Label = z.infer<typeof labelSchema>;

const labelsSchema = z
  .array(labelSchema, {
    error: 'Expected a JSON list with a label for each photo',
  })
  .min(1);

export interface LabelledPhoto {
  label: Label;
  /** As the app would send it. */
  jpeg: Buffer;
}

async function readLabels(folder: string): Promise<Label[]> {
  const path = join(folder, 'labels.json');
  const result = labelsSchema.safeParse(
    parseJson(await readFile(path, 'utf8')),
  );
  if (!result.success) {
    throw new Error(`${path} is not valid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Reads every photo first, so that a bad one stops the run before it costs anything. */
export async function readFolder(folder: string): Promise<LabelledPhoto[]> {
  const labels = await readLabels(folder);
  return Promise.all(
    labels.map(async label => ({
      label,
      jpeg: await shrinkToJpeg(sharp(join(folder, label.file))).catch(
        (error: Error) => {
          throw new Error(`${label.file} cannot be read: ${error.message}`);
        },
      ),
    })),
  );
}
