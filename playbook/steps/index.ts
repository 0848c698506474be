import {fuelsOnHand} from '../../models/analysis';
import type {FuelType, Method} from '../../models/enums';
import {pelletShutdown} from '../causes/cause';
import {coalFires, hearthOf, type Hearth} from '../hearth';
import {holdStep, mayBeGas} from '../holds';
import {linesFor, type Line} from '../lines';
import {seenCauses} from '../rankCauses';
import {sceneOf, symptomsOf, type Situation} from '../situation';
import {
  coalRoutine,
  gasCheck,
  pelletRoutine,
  tinderFrom,
  woodRoutine,
} from './routines';

const MAX_STEPS = 7;

function missingFuelStep(hearth: Hearth, fuels: FuelType[]): string | null {
  const missing = [
    !coalFires.includes(hearth) && !fuels.includes('logs') && 'dry logs',
    !fuels.includes('kindling') && 'two handfuls of kindling',
    !fuels.includes('starter') && !fuels.includes('paper') && 'a fire starter',
  ].filter(Boolean);
  const last = missing.pop();
  if (!last) {
    return null;
  }
  return missing.length > 0
    ? `Gather ${missing.join(', ')} and ${last}.`
    : `Gather ${last}.`;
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
  const isHeldForGas = situation.safetyFlags.some(mayBeGas);
  const steps = [
    holdStep(situation),
    ...(isHeldForGas ? [] : linesFor([gasCheck], scene)),
    preparationStep(situation),
    ...linesFor(routineFor(situation, method), scene),
  ].filter(step => step !== null);
  return steps.length > MAX_STEPS
    ? [steps.slice(0, 2).join(' '), ...steps.slice(2)]
    : steps;
}
