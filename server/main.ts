import {buildServer} from './app';
import {loadEnvFile, readServiceSettings, readVisionSettings} from './settings';
import {createOpenAiModel} from './vision/openAiModel';

async function main(): Promise<void> {
  loadEnvFile();
  const settings = readServiceSettings(process.env);
  const vision = readVisionSettings(process.env);
  const app = buildServer({model: createOpenAiModel(vision), settings});

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => app.close());
  }
  const address = await app.listen({host: settings.host, port: settings.port});
  console.log(`Analysis service: ${address} (model ${vision.model})`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
