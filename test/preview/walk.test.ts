import {FIRST_BUILD_MS, runPreview} from '../../dev/preview/automation';
import {scenePhotoPath} from '../../dev/scenes/photoPath';

let preview;
let page;
const complaints: string[] = [];
const posts: string[] = [];
const hosts = new Set<string>();

const tap = name => page.getByRole('button', {name, exact: true}).click();

function watch() {
  page.on('pageerror', error => complaints.push(error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type())) {
      complaints.push(message.text());
    }
  });
  page.on('request', request => {
    const {origin, pathname} = new URL(request.url());
    hosts.add(origin);
    if (request.method() === 'POST') {
      posts.push(pathname);
    }
  });
}

async function analyzeAndSaveLibraryPhoto() {
  await tap('Analyze setup');
  const chooser = page.waitForEvent('filechooser');
  await tap('Add photo from library');
  await (await chooser).setFiles(scenePhotoPath('fire-pit'));
  await tap('Analyze');
  await tap('Save to log');
  await tap('Save');
  await page.getByText('Saved analysis').waitFor();
}

beforeAll(async () => {
  preview = await runPreview();
  page = await preview.newPhone();
  watch();
  await page.goto('/phone');
  await analyzeAndSaveLibraryPhoto();
  await page.reload();
}, FIRST_BUILD_MS);

afterAll(() => preview?.stop());

test('the service’s reading of the photo is in the log after a restart', async () => {
  const row = page.getByRole('button', {name: / · /});
  expect(await row.textContent()).toContain('Fire pit');
});

test('the photo is uploaded once', () => {
  expect(posts).toEqual(['/v1/analyze']);
});

test('no other host is asked for anything', () => {
  expect([...hosts]).toEqual([new URL(page.url()).origin]);
});

test('the preview prints no warning', () => {
  expect(complaints).toEqual([]);
});
