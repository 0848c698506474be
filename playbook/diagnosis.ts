import type {Advice} from '../models/advice';
import type {Units} from '../models/enums';
import {causes, type CauseCode} from './causes';
import {chimneyed, hearthOf, indoors, outdoors, pellet} from './hearth';
import {linesFor, lowerFirst, type Line} from './lines';
import {likelyCauses, seenCauses, type Problem} from './rankCauses';
import {sceneOf, symptomsOf, type Situation} from './situation';

const keepWatching: Line[] = [
  {
    on: chimneyed,
    text: 'Look for a bright fire, and hardly any smoke from the chimney.',
  },
  {
    on: pellet,
    text: 'Look for a brisk yellow flame, with no pellets piling up.',
  },
  {on: outdoors, text: 'Look for bright flames and thin smoke.'},
  'If something still seems wrong, answer the questions to narrow it down.',
];

/** The cure for a cold flue, a hotter fire, makes a blocked one worse. */
const suspectBlockage: Line = {
  on: indoors,
  text: 'If smoke still won’t clear, suspect a blocked flue: let the fire die and call a chimney sweep.',
};

const outdoorCare: Line[] = [
  {
    on: outdoors,
    text: 'Keep water at hand, and buildings {25 ft|7.7 m} away ({15 ft|4.6 m} for a portable pit).',
  },
  {
    on: outdoors,
    text: 'Drown the fire in rising wind, under a burn ban, and before you leave.',
  },
];

export function fixesFor(
  code: CauseCode,
  problem: Problem,
  units: Units,
): string[] {
  const drawsBadly = problem.symptoms.some(
    symptom => symptom === 'smoke_into_room' || symptom === 'weak_draw',
  );
  const lines = [...causes[code].fixes];
  if (code === 'cold_flue' || (drawsBadly && code !== 'flue_blocked')) {
    lines.push(suspectBlockage);
  }
  return linesFor(lines, {hearth: hearthOf(problem), lit: true, units});
}

/** The cause that the photo shows, or else the likeliest one for the symptoms. */
export function leadingCause(
  situation: Omit<Situation, 'units'>,
): {code: CauseCode; isSeen: boolean} | null {
  const [seen] = seenCauses(situation);
  if (seen) {
    return {code: seen, isSeen: true};
  }
  const symptoms = symptomsOf(situation);
  const [likeliest] = likelyCauses({...situation, symptoms});
  return likeliest && symptoms.length > 0
    ? {code: likeliest, isSeen: false}
    : null;
}

export function diagnose(
  situation: Situation,
): Pick<Advice, 'diagnosis' | 'fixes'> {
  const scene = sceneOf(situation);
  const cause = leadingCause(situation);
  if (!cause) {
    return {
      diagnosis: 'The photo shows no clear cause',
      fixes: linesFor([...keepWatching, ...outdoorCare], scene),
    };
  }
  const {title} = causes[cause.code];
  const problem = {...situation, symptoms: symptomsOf(situation)};
  return {
    diagnosis: cause.isSeen ? title : `Most likely, ${lowerFirst(title)}`,
    fixes: [
      ...fixesFor(cause.code, problem, situation.units),
      ...linesFor(outdoorCare, scene),
    ],
  };
}
