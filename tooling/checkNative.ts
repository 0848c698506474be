import {existsSync, readFileSync, rmSync} from 'node:fs';
import {
  platforms,
  reportProblems,
  runReactNative,
  type Platform,
} from './reactNative';

const OUTPUT = 'build/codegen';

const unlinkedOnPurpose: Record<Platform, string[]> = {
  android: [],
  ios: ['@bam.tech/react-native-image-resizer'],
};

const generatedHeader: Record<Platform, (spec: string) => string> = {
  android: spec => `android/app/build/generated/source/codegen/jni/${spec}.h`,
  ios: spec => `build/generated/ios/ReactCodegen/${spec}/${spec}.h`,
};

interface Package {
  dependencies: Record<string, string>;
  codegenConfig?: {name: string};
}

interface Autolinking {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

function readPackage(folder: string): Package {
  return JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
}

const nativeLibraries = Object.keys(readPackage('.').dependencies).filter(
  name => existsSync(`node_modules/${name}/android`),
);
const autolinking: Autolinking = JSON.parse(
  runReactNative('cli.js', ['config']),
);

function linkingProblems(platform: Platform, linked: string[]): string[] {
  const isWanted = (name: string): boolean =>
    !unlinkedOnPurpose[platform].includes(name);
  const missing = nativeLibraries.filter(
    name => isWanted(name) && !linked.includes(name),
  );
  const unwanted = linked.filter(name => !isWanted(name));
  return [
    ...missing.map(name => `${name} is not linked.`),
    ...unwanted.map(name => `${name} must not be linked.`),
  ];
}

function codegenProblems(platform: Platform, linked: string[]): string[] {
  runReactNative('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${OUTPUT}`,
    // Otherwise some of the output lands in node_modules.
    '--forceOutputPath',
  ]);
  return linked
    .filter(name => {
      const spec = readPackage(`node_modules/${name}`).codegenConfig?.name;
      return (
        spec && !existsSync(`${OUTPUT}/${generatedHeader[platform](spec)}`)
      );
    })
    .map(name => `Codegen wrote nothing for ${name}.`);
}

rmSync(OUTPUT, {recursive: true, force: true});
for (const platform of platforms) {
  const linked = nativeLibraries.filter(
    name => autolinking.dependencies[name]?.platforms[platform],
  );
  console.log(`${platform}: ${linked.length} native libraries linked`);
  reportProblems(platform, linkingProblems(platform, linked));
  reportProblems(platform, codegenProblems(platform, linked));
}
