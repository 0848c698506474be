import {fuelsOnHand} from '../models/analysis';
import type {Symptom} from '../models/enums';
import {causes, type CauseCode} from './causes';
import {causeOrder} from './causes/order';
import {hearthOf, hearthsBySetup, indoors} from './hearth';
import {symptomsOf, type Problem} from './situation';

/** Keeps the questions few when every symptom has to be covered. */
const CAUSES_PER_UNPICKED_SYMPTOM = 2;

const mostUrgentFirst: Symptom[] = [
  'smoke_into_room',
  'burns_too_fast',
  'weak_draw',
  'wont_catch',
  'smoldering',
];

export function byUrgency(symptoms: Symptom[]): Symptom[] {
  return mostUrgentFirst.filter(symptom => symptoms.includes(symptom));
}

/** With no symptom picked, any of them could be the trouble. */
export function symptomsToConsider(problem: Problem): Symptom[] {
  const symptoms = symptomsOf(problem);
  return symptoms.length > 0 ? symptoms : mostUrgentFirst;
}

/** Every symptom but a fast burn can come from too little air or draft. */
export function isAirStarved(symptom: Symptom): boolean {
  return symptom !== 'burns_too_fast';
}

/** Takes each list's first item, then each one's second, and so on. */
function interleave(lists: CauseCode[][]): CauseCode[] {
  return lists
    .flatMap(list => list.map((code, rank) => ({code, rank})))
    .sort((a, b) => a.rank - b.rank)
    .map(({code}) => code);
}

/** What could explain the symptoms on this hearth, in the playbook's order. */
export function likelyCauses(problem: Problem, picked: Symptom[]): CauseCode[] {
  const hearths = [hearthOf(problem)];
  if (fuelsOnHand(problem).includes('coal')) {
    hearths.push(hearthsBySetup[problem.setupType].coal);
  }
  const symptoms = picked.length > 0 ? byUrgency(picked) : mostUrgentFirst;
  const depth = picked.length > 0 ? Infinity : CAUSES_PER_UNPICKED_SYMPTOM;
  const codes = hearths
    .filter(hearth => hearth !== 'unknown')
    .flatMap(hearth =>
      interleave(
        symptoms.map(symptom => causeOrder[hearth][symptom].slice(0, depth)),
      ),
    );
  return [...new Set(codes)];
}

export function mayBeBlocked(problem: Problem): boolean {
  return (
    indoors.includes(hearthOf(problem)) &&
    symptomsToConsider(problem).some(isAirStarved)
  );
}

/**
 * The causes that the photo shows, less those that this hearth cannot have and
 * those whose cure would make the most urgent symptom worse.
 */
export function seenCauses(problem: Problem): CauseCode[] {
  const [mostUrgent] = byUrgency(symptomsOf(problem));
  const curedAlike = mostUrgentFirst.filter(
    symptom =>
      !mostUrgent || isAirStarved(symptom) === isAirStarved(mostUrgent),
  );
  const possible = likelyCauses(problem, curedAlike);
  if (indoors.includes(hearthOf(problem))) {
    possible.push('flue_blocked');
  }
  return [...new Set(problem.causes)].flatMap(seen =>
    possible.filter(code => code === seen && causes[code].sign),
  );
}
