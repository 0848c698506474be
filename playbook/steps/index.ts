import {fuelsOnHand} from '../../models/analysis';
import type {FuelType, Method} from '../../models/enums';
import {pelletShutdown} from '../causes/cause';
import {endsFire} from '../flags';
import {coalFires, hearthOf, woodStoves, type Hearth} from '../hearth';
import {linesFor, type Line} from '../lines';
import {seenCauses} from '../rankCauses';
import {isAlight, sceneOf, symptomsOf, type Situation} from '../situation';
import {
  coalRoutine,
  gasCheck,
  pelletRoutine,
  tinderFrom,
  woodRoutine,
} from './routines';

const MAX_STEPS = 7;

function fuelName(hearth: Hearth): string {
  if (hearth === 'pellet') {
    return 'pellets';
  }
  return coalFires.includes(hearth) ? 'coal' : 'wood';
}

function mayBeGas({safetyFlags}: Situation): boolean {
  return safetyFlags.some(({code}) => code === 'maybe_gas');
}

/** Several rules each claim step 1, so they share it. */
export function holdStep(situation: Situation): string | null {
  const {safetyFlags} = situation;
  const hearth = hearthOf(situation);
  const conditions = [];
  const isUnlit = !isAlight(situation);
  if (
    safetyFlags.some(
      flag => endsFire(flag) || (isUnlit && flag.severity === 'high'),
    )
  ) {
    conditions.push('every red warning is dealt with');
  }
  if (hearth === 'coal_stove' || mayBeGas(situation)) {
    conditions.push(
      `the rating plate or a sweep confirms that it takes ${fuelName(hearth)}`,
    );
  }

  const sentences = [];
  if (conditions.length > 0) {
    sentences.push(`Light nothing until ${conditions.join(' and ')}.`);
  }
  if (woodStoves.includes(hearth) && fuelsOnHand(situation).includes('coal')) {
    sentences.push(
      'Set the coal aside until you have checked the rating plate.',
    );
  }
  return sentences.join(' ') || null;
}

function missingFuelStep(hearth: Hearth, fuels: FuelType[]): string | null {
  const missing = [
    !coalFires.includes(hearth) && !fuels.includes('logs') && 'dry logs',
    !fuels.includes('kindling') && 'two handfuls of kindling',
    !fuels.includes('starter') && !fuels.includes('paper') && 'a fire starter',
  ].filter(Boolean);
  if (missing.length === 0) {
    return null;
  }
  return `Gather ${missing.join(', ').replace(/, (?=[^,]*$)/, ' and ')}.`;
}

function preparationStep(situation: Situation): string | null {
  const hearth = hearthOf(situation);
  if (hearth !== 'pellet') {
    return missingFuelStep(hearth, fuelsOnHand(situation));
  }
  const hasFault =
    symptomsOf(situation).length > 0 || seenCauses(situation).length > 0;
  return hasFault ? pelletShutdown : null;
}

function routineFor(situation: Situation, method: Method): Line[] {
  const hearth = hearthOf(situation);
  if (hearth === 'pellet') {
    return pelletRoutine;
  }
  const tinder = tinderFrom(fuelsOnHand(situation));
  return coalFires.includes(hearth)
    ? coalRoutine(tinder)
    : woodRoutine(method, tinder);
}

export function stepsFor(situation: Situation, method: Method): string[] {
  const scene = sceneOf(situation);
  const steps = [
    holdStep(situation),
    ...(mayBeGas(situation) ? [] : linesFor([gasCheck], scene)),
    preparationStep(situation),
    ...linesFor(routineFor(situation, method), scene),
  ].filter(step => step !== null);
  return steps.length > MAX_STEPS
    ? [steps.slice(0, 2).join(' '), ...steps.slice(2)]
    : steps;
}
