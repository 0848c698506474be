import type {Cause} from './cause';
import {coalCauses} from './coal';
import {draftCauses} from './draft';
import {outdoorCauses} from './outdoor';
import {pelletCauses} from './pellet';
import {stoveCauses} from './stove';
import {woodCauses} from './wood';

const allCauses = {
  ...draftCauses,
  ...woodCauses,
  ...stoveCauses,
  ...coalCauses,
  ...pelletCauses,
  ...outdoorCauses,
};
export type CauseCode = keyof typeof allCauses;
export const causes: Record<CauseCode, Cause> = allCauses;
export const causeCodes = Object.keys(causes) as CauseCode[];
