import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {
  completionOf,
  sendJson,
  type ChatReply,
} from '../../dev/bench/service/chatServer';
import {readFolder} from '../../dev/evaluation/labels';
import {runTrials} from '../../dev/evaluation/trials';
import {
  answers,
  emptyFolder,
  image,
  startProvider,
  stove,
} from '../server/support';
import {stoveLabel} from './stoveLabel';

function folderLabelled(labels: unknown) {
  const folder = emptyFolder();
  writeFileSync(join(folder, 'labels.json'), JSON.stringify(labels));
  return folder;
}

/** Sends one photo for each reply. */
async function runAgainst(...replies: ChatReply[]) {
  const {baseUrl} = await startProvider(...replies);
  const jpeg = await image().jpeg().toBuffer();
  return runTrials(
    replies.map(() => ({label: stoveLabel, jpeg})),
    {vision: {baseUrl, model: 'vision', extraFields: {}}, onTrial: () => {}},
  );
}

test('a photo is read as the app would send it', async () => {
  const folder = folderLabelled([{...stoveLabel, file: 'stove.png'}]);
  await image(2560, 1920).toFile(join(folder, 'stove.png'));

  const [{jpeg}] = await readFolder(folder);

  expect(await sharp(jpeg).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1280,
  });
});

test('a missing photo is named', async () => {
  await expect(readFolder(folderLabelled([stoveLabel]))).rejects.toThrow(
    'stove.jpg cannot be read',
  );
});

test('a wrong label is pointed out', async () => {
  const folder = folderLabelled([{...stoveLabel, setupType: 'stove'}]);

  await expect(readFolder(folder)).rejects.toThrow('[0].setupType');
});

test('a trial records the advice and the output tokens', async () => {
  const [trial] = await runAgainst(response =>
    sendJson(response, {
      ...completionOf(stove),
      usage: {completion_tokens: 71},
    }),
  );

  expect(trial).toMatchObject({
    advice: {setupType: 'freestanding_stove'},
    outputTokens: 71,
  });
});

test('a failure is recorded and the run goes on', async () => {
  const trials = await runAgainst(answers('nonsense'), answers(stove));

  expect(trials.map(({failure}) => failure)).toEqual([
    'model_invalid',
    undefined,
  ]);
});
