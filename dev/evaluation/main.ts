import {parseArgs} from 'node:util';
import {z} from 'zod';
import {loadEnvFile, readVisionSettings} from '../../server/settings';
import {printTable} from '../bench/table';
import {readFolder} from './labels';
import {describeTrial, hazardRows, summaryRows} from './report';
import {runTrials} from './trials';

const USAGE = 'Usage: npm run eval -- <folder> [--deadline <seconds>]';

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({deadline: z.coerce.number().positive().optional()}),
});

function readArguments(): {folder: string; deadlineMs?: number} {
  const {data} = argumentsSchema.safeParse(
    parseArgs({allowPositionals: true, options: {deadline: {type: 'string'}}}),
  );
  if (!data) {
    throw new Error(USAGE);
  }
  const {deadline} = data.values;
  return {folder: data.positionals[0], deadlineMs: deadline && deadline * 1000};
}

async function main(): Promise<void> {
  const {folder, deadlineMs} = readArguments();
  loadEnvFile();
  const vision = readVisionSettings(process.env);
  const photos = await readFolder(folder);

  console.log(`Sending ${photos.length} photos to ${vision.model}…`);
  const trials = await runTrials(photos, {
    vision,
    deadlineMs,
    onTrial: (trial, position) =>
      console.log(`[${position}/${photos.length}] ${describeTrial(trial)}`),
  });

  printTable('Labelled hazards, and the flags they got', hazardRows(trials));
  printTable(`${vision.model} against the labels`, summaryRows(trials));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
