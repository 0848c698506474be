import type {EmergencyType, Severity} from '../../models/enums';
import type {GuideId} from '../../models/guide';
import {chimneyed, outdoors, pellet, unknown} from '../hearth';
import type {Line} from '../lines';

export interface Warning {
  severity: Severity;
  /** For what is a danger only once there is a fire. */
  severityUnlit?: Severity;
  /** No adjustment cures it, so it holds back the next fire. At high severity it ends this one too. */
  rulesOutFire?: true;
  headline: string;
  action: Line[];
  guideId: GuideId | null;
  /** The emergency that this may turn into. */
  leadsTo?: EmergencyType;
}

/** A warning that a photo can raise. */
export interface Hazard extends Warning {
  /** What it looks like, for the model. */
  sign: string;
  /** The headline when the photo only suggests it. */
  check: string;
}

export const stopTheFire: Line[] = [
  {on: chimneyed, lit: true, text: 'Add no fuel, and let the fire die.'},
  {on: pellet, lit: true, text: 'Press off, and leave the stove plugged in.'},
  {on: outdoors, lit: true, text: 'Drown the fire with water.'},
  {
    on: unknown,
    lit: true,
    text: 'Add no fuel, and press off if it has a switch.',
  },
];
