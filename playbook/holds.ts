import type {SafetyFlag} from '../models/advice';
import {fuelsOnHand} from '../models/analysis';
import {isWarningCode, warnings} from './hazards';
import {coalFires, hearthOf, woodStoves, type Hearth} from './hearth';
import {isAlight, type Problem, type Situation} from './situation';

function isHigh({severity}: SafetyFlag): boolean {
  return severity === 'high';
}

export function mayBeGas({code}: SafetyFlag): boolean {
  return code === 'maybe_gas';
}

function rulesOutFire({code}: SafetyFlag): boolean {
  return isWarningCode(code) && warnings[code].rulesOutFire === true;
}

function fuelName(hearth: Hearth): string {
  if (hearth === 'pellet') {
    return 'pellets';
  }
  return coalFires.includes(hearth) ? 'coal' : 'wood';
}

function conditionsForLighting(situation: Situation): string[] {
  const {safetyFlags} = situation;
  const hearth = hearthOf(situation);
  const obstacles = safetyFlags.filter(
    flag => rulesOutFire(flag) || (isHigh(flag) && !isAlight(situation)),
  );
  const conditions = [];
  if (obstacles.length > 0) {
    conditions.push(
      obstacles.every(isHigh)
        ? 'every red warning is dealt with'
        : 'every warning is dealt with',
    );
  }
  if (hearth === 'coal_stove' || safetyFlags.some(mayBeGas)) {
    conditions.push(
      `the rating plate or a sweep confirms that it takes ${fuelName(hearth)}`,
    );
  }
  return conditions;
}

/** What must come before a method's steps. Several rules each claim step 1, so they share it. */
export function holdStep(situation: Situation): string | null {
  const conditions = conditionsForLighting(situation);
  const sentences = [];
  if (conditions.length > 0) {
    sentences.push(`Light nothing until ${conditions.join(' and ')}.`);
  }
  if (
    woodStoves.includes(hearthOf(situation)) &&
    fuelsOnHand(situation).includes('coal')
  ) {
    sentences.push(
      'Set the coal aside until you have checked the rating plate.',
    );
  }
  return sentences.join(' ') || null;
}

/** What must come before a cause's fixes, since many of them feed or relight the fire. */
export function holdFixes({safetyFlags = [], fire}: Problem): string[] {
  const highFlags = safetyFlags.filter(isHigh);
  const holds = [];
  if (fire === 'unlit' && highFlags.length > 0) {
    holds.push('Light nothing until every red warning is dealt with.');
  } else if (highFlags.some(rulesOutFire)) {
    holds.push(
      'End this fire as the red warning says. The rest is for the next one.',
    );
  }
  if (safetyFlags.some(mayBeGas)) {
    holds.push(
      'Add no fuel until the rating plate or a sweep rules out a gas fire.',
    );
  }
  return holds;
}
