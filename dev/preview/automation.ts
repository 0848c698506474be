import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {getChromePath} from 'chrome-launcher';
import {chromium, type Page} from 'playwright-core';

/** Metro builds the whole app when the first page asks for it. */
export const FIRST_BUILD_MS = 300_000;

interface RunningPreview {
  /** A blank page the size of a phone, with storage of its own. */
  newPhone: () => Promise<Page>;
  stop: () => Promise<void>;
}

const environment = {
  PATH: process.env.PATH,
  PORT: '0',
  PREVIEW_PORT: '0',
  // Blanks win over a .env file, so the stand-in answers and no real model is called.
  VISION_BASE_URL: '',
  VISION_MODEL: '',
  VISION_API_KEY: '',
  VISION_KEEPS_NO_PHOTOS: '',
  VISION_EXTRA_FIELDS: '',
};

async function previewAddressIn(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const [, address] = line.match(/^Preview: +(\S+)/) ?? [];
    if (address) {
      return address;
    }
  }
  throw new Error('The dev command stopped before its preview was ready.');
}

/** Runs what `npm run dev` runs, on free ports, with Chromium to drive it. */
export async function runPreview(): Promise<RunningPreview> {
  const browser = await chromium.launch({executablePath: getChromePath()});
  const dev = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const baseURL = await previewAddressIn(dev.stdout);
  dev.stdout.resume();
  return {
    async newPhone(): Promise<Page> {
      const page = await browser.newPage({
        baseURL,
        viewport: {width: 390, height: 844},
      });
      page.setDefaultNavigationTimeout(FIRST_BUILD_MS);
      return page;
    },
    async stop(): Promise<void> {
      dev.kill();
      await browser.close();
    },
  };
}
