import {spawnSync} from 'node:child_process';

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

/** Runs one of React Native's own scripts and returns what it printed. */
export function runReactNative(script: string, args: string[]): string {
  const {status, stdout} = spawnSync(
    process.execPath,
    [`node_modules/react-native/${script}`, ...args],
    {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  );
  if (status !== 0) {
    // The script has printed why, and a stack trace of ours would bury that.
    process.exit(1);
  }
  return stdout;
}

/** Prints each problem, and makes the command fail if there is any. */
export function reportProblems(platform: Platform, problems: string[]): void {
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
