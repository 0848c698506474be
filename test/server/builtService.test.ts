import {execSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, statSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {text} from 'node:stream/consumers';
import type {ChatReply} from '../../dev/bench/service/chatServer';
import {
  afterThisTest,
  answers,
  deferred,
  emptyFolder,
  formOf,
  startProvider,
  stove,
} from './support';

beforeAll(() => {
  execSync('npm run build:server');
});

/** The folder is also its home and its place for temporary files. */
function runIn(folder: string) {
  const child = spawn(process.execPath, [resolve('build/service/main.js')], {
    cwd: folder,
    env: {HOME: folder, TMPDIR: folder},
  });
  afterThisTest(() => child.kill('SIGKILL'));
  return child;
}

async function runWithEnvFile(reply: ChatReply = answers(stove)) {
  const {baseUrl} = await startProvider(reply);
  const folder = emptyFolder();
  writeFileSync(
    join(folder, '.env'),
    `PORT=0\nVISION_BASE_URL=${baseUrl}\nVISION_MODEL=vision\nVISION_KEEPS_NO_PHOTOS=true\n`,
  );
  const child = runIn(folder);
  const [greeting] = await once(child.stdout, 'data');
  const url = `${String(greeting).match(/http:\S+/)}/v1/analyze`;
  const analyze = async () =>
    fetch(url, {method: 'POST', body: await formOf()});
  return {child, folder, analyze};
}

test('without a model it says what is missing and stops', async () => {
  const child = runIn(emptyFolder());

  const [complaint, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);

  expect(complaint).toContain('VISION_BASE_URL is missing');
  expect(exitCode).toBe(1);
});

test('with a .env it turns a photo into advice', async () => {
  const {analyze} = await runWithEnvFile();

  expect(await (await analyze()).json()).toMatchObject({
    setupType: 'freestanding_stove',
    method: 'top_down',
  });
});

test('an analysis writes nothing to disk, even for a moment', async () => {
  const {analyze, folder} = await runWithEnvFile();
  const lastChange = statSync(folder).mtimeMs;

  await analyze();

  expect(readdirSync(folder)).toEqual(['.env']);
  expect(statSync(folder).mtimeMs).toBe(lastChange);
});

test('all that an analysis prints is its status and duration', async () => {
  const {analyze, child} = await runWithEnvFile();
  const printed = Promise.all([text(child.stdout), text(child.stderr)]);

  await analyze();
  child.kill('SIGTERM');

  expect((await printed).join('')).toMatch(
    /^{"status":200,"durationMs":\d+}\n$/,
  );
});

test('on SIGTERM it finishes the running analysis and exits cleanly', async () => {
  const modelCall = deferred<Parameters<ChatReply>>();
  const {analyze, child} = await runWithEnvFile((...call) =>
    modelCall.resolve(call),
  );
  const exit = once(child, 'exit');
  const analysis = analyze();
  const call = await modelCall.promise;

  child.kill('SIGTERM');
  answers(stove)(...call);

  expect((await analysis).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});
