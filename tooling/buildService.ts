import {writeFileSync} from 'node:fs';
import {buildSync} from 'esbuild';
import {dependencies, engines, version} from '../package.json';

const FOLDER = 'build/service';

// Libraries are bundled at their locked versions. Only sharp is left to
// install, because its binary depends on the machine that runs it.
buildSync({
  entryPoints: ['server/main.ts'],
  outdir: FOLDER,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['sharp'],
});

const manifest = {
  name: 'ingle-service',
  version,
  private: true,
  engines,
  dependencies: {sharp: dependencies.sharp},
};
writeFileSync(`${FOLDER}/package.json`, JSON.stringify(manifest, null, 2));

console.log(`Built ${FOLDER}. In a copy of it: npm install && node main.js`);
