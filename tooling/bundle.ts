import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {relative, sep} from 'node:path';
import {bundleProblems, inMegabytes, type Bundle} from './bundleRules';
import {
  platforms,
  reportProblems,
  runReactNative,
  type Platform,
} from './reactNative';

const compilers: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = `node_modules/hermes-compiler/hermesc/${compilers[process.platform]}`;

/** Takes the same two steps as a release build in Xcode or Gradle. */
function build(platform: Platform): Bundle {
  const folder = `build/${platform}`;
  const script = `${folder}/index.bundle`;
  const sourceMap = `${script}.map`;
  const bytecode = `${folder}/index.hbc`;
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  runReactNative('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);

  const map: {sources: string[]} = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return {
    sources: map.sources.map(path => relative('.', path).replaceAll(sep, '/')),
    bytecodeBytes: statSync(bytecode).size,
  };
}

for (const platform of platforms) {
  const bundle = build(platform);
  console.log(
    `${platform}: ${inMegabytes(bundle.bytecodeBytes)} of bytecode from ${bundle.sources.length} modules`,
  );
  reportProblems(platform, bundleProblems(bundle));
}
