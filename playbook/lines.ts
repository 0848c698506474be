import type {Units} from '../models/enums';
import {inUnits} from '../models/units';
import type {Hearth} from './hearth';

/** An instruction for everyone, or only `on` some hearths, or only while `lit` or not. */
export type Line = string | {text: string; on?: Hearth[]; lit?: boolean};

/** What decides how an instruction is worded. */
export interface Scene {
  hearth: Hearth;
  lit: boolean;
  units: Units;
}

export function linesFor(lines: Line[], scene: Scene): string[] {
  return lines
    .map(line => (typeof line === 'string' ? {text: line} : line))
    .filter(({on}) => on === undefined || on.includes(scene.hearth))
    .filter(({lit}) => lit === undefined || lit === scene.lit)
    .map(({text}) => inUnits(text, scene.units));
}

export function lowerFirst(sentence: string): string {
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}
