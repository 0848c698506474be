const MAX_BYTECODE_BYTES = 6_500_000;
const UNSHIPPED = /^(dev|test|server)\/|node_modules\/react-native-web\//;

export interface Bundle {
  /** The files inside, relative to the project's root. */
  sources: string[];
  bytecodeBytes: number;
}

export function inMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

export function bundleProblems({sources, bytecodeBytes}: Bundle): string[] {
  const problems = sources
    .filter(source => UNSHIPPED.test(source))
    .map(source => `${source} must not ship.`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`The bytecode is over ${inMegabytes(MAX_BYTECODE_BYTES)}.`);
  }
  return problems;
}
