import type {Units} from './enums';

const figurePair = /\{([^{}|]+)\|([^{}|]+)\}/g;

/**
 * Picks one side of every `{3 ft|1 m}` in a text. Both figures are written out
 * because a converted clearance could round to less than the true minimum.
 */
export function inUnits(text: string, units: Units): string {
  return text.replace(figurePair, units === 'imperial' ? '$1' : '$2');
}
