import type {Advice} from '../../models/advice';
import type {Phase, Units} from '../../models/enums';
import {inUnits} from '../../models/units';
import {hearthOf, stoves, type Hearth} from '../hearth';
import {isAirStarved, likelyCauses, seenCauses} from '../rankCauses';
import {openingPhase, symptomsOf, type Situation} from '../situation';
import {coalGrateAirflow, fireplaceAirflow} from './fireplaces';
import type {AirNeed, PhaseTable, Setting} from './setting';
import {coalStoveAirflow, woodStoveAirflow} from './stoves';
import {outdoorAirflow, pelletAirflow} from './uncontrolled';

interface Airflow extends Setting {
  /** Which control `airVents` is the setting of. */
  ventName: 'air_vents' | 'bottom_vent';
  /** Many stoves have no damper, so theirs is shown with "if you have one". */
  damperIsOptional: boolean;
}

const tables: Record<Exclude<Hearth, 'unknown'>, PhaseTable> = {
  fireplace: fireplaceAirflow,
  coal_grate: coalGrateAirflow,
  stove: woodStoveAirflow,
  insert: woodStoveAirflow,
  coal_stove: coalStoveAirflow,
  pellet: pelletAirflow,
  outdoor: outdoorAirflow,
};

function airNeed(situation: Situation): AirNeed | null {
  const symptoms = symptomsOf(situation);
  const isRacing = symptoms.includes('burns_too_fast');
  if (symptoms.some(isAirStarved)) {
    return isRacing ? 'mixed' : 'more';
  }
  return isRacing ? 'less' : airNeedInPhoto(situation);
}

function airNeedInPhoto(situation: Situation): AirNeed | null {
  const [seen] = seenCauses(situation);
  if (!seen) {
    return null;
  }
  const racing = likelyCauses(situation, ['burns_too_fast']);
  return racing.includes(seen) ? 'less' : 'more';
}

/** The playbook's own setting, or null when the setup is unknown. */
export function settingFor(situation: Situation, phase: Phase): Setting | null {
  const hearth = hearthOf(situation);
  if (hearth === 'unknown') {
    return null;
  }
  const usual = tables[hearth][phase];
  const need = airNeed(situation);
  const {airVents, note} = (need && usual[need]) ?? usual;
  return {
    damper: usual.damper,
    airVents,
    note: inUnits(note, situation.units),
    moveOn: usual.moveOn,
  };
}

export function airflowAt(
  analysis: Omit<Situation, 'units'> &
    Pick<Advice, 'damper' | 'airVents' | 'ventNote'>,
  phase: Phase,
  units: Units,
): Airflow | null {
  const setting = settingFor({...analysis, units}, phase);
  if (!setting) {
    return null;
  }
  const hearth = hearthOf(analysis);
  const {damper, airVents, ventNote: note} = analysis;
  return {
    ...setting,
    ...(phase === openingPhase(analysis) && {damper, airVents, note}),
    ventName: hearth === 'coal_stove' ? 'bottom_vent' : 'air_vents',
    damperIsOptional: stoves.includes(hearth),
  };
}
