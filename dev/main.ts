import {buildServer} from '../server/app';
import {
  hasVisionSettings,
  loadEnvFile,
  readServiceSettings,
  readVisionSettings,
} from '../server/settings';
import {createOpenAiModel} from '../server/vision/openAiModel';
import {startPreview} from './preview/server';
import {standInModel} from './scenes/standInModel';

const LOOPBACK = '127.0.0.1';
const DEFAULT_PREVIEW_PORT = 8090;

async function main(): Promise<void> {
  loadEnvFile();
  const settings = readServiceSettings(process.env);
  const vision = hasVisionSettings(process.env)
    ? readVisionSettings(process.env)
    : null;

  const model = vision ? createOpenAiModel(vision) : standInModel;
  const serviceUrl = await buildServer({model, settings}).listen({
    host: settings.host,
    port: settings.port,
  });
  const previewUrl = await startPreview({
    host: LOOPBACK,
    port: Number(process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT),
    serviceUrl,
    modelName: vision?.model ?? null,
  });

  console.log(
    vision
      ? `Photos are analyzed by ${vision.model}.`
      : 'Answers are canned. To use a real model, copy .env.example to .env and fill it in.',
  );
  console.log(`Analysis service: ${serviceUrl}`);
  console.log(`Preview:          ${previewUrl}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  // The service may be listening already, and would keep the process alive.
  process.exit(1);
});
