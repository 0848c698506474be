import {execFileSync} from 'node:child_process';

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

/** Runs one of React Native's own scripts and returns what it printed. */
export function runReactNative(script: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [`node_modules/react-native/${script}`, ...args],
    {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  );
}

/** Prints each problem, and makes the command fail if there is any. */
export function reportProblems(platform: Platform, problems: string[]): void {
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
