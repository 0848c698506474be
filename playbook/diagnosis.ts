import type {Advice} from '../models/advice';
import type {Units} from '../models/enums';
import {causes, type CauseCode} from './causes';
import {endsFire} from './flags';
import {chimneyed, hearthOf, indoors, outdoors, pellet} from './hearth';
import {linesFor, lowerFirst, type Line} from './lines';
import {byUrgency, likelyCauses, seenCauses, type Problem} from './rankCauses';
import {openingPhase, sceneOf, symptomsOf, type Situation} from './situation';

const keepWatching: Line[] = [
  {
    on: indoors,
    text: 'If an alarm has sounded or anyone feels ill, get out and call emergency services.',
  },
  {
    on: chimneyed,
    text: 'Compare with a healthy fire: bright, with hardly any smoke from the chimney.',
  },
  {
    on: pellet,
    text: 'Compare with a healthy fire: brisk and yellow, with no pellets piling up.',
  },
  {
    on: outdoors,
    text: 'Compare with a healthy fire: bright flames and thin smoke.',
  },
];

/** The cure for a cold flue, a hotter fire, makes a blocked one worse. */
const suspectBlockage: Line[] = [
  {
    on: chimneyed,
    text: 'If it is no better, suspect a blocked flue: let the fire die and call a chimney sweep.',
  },
  {
    on: pellet,
    text: 'If it happens again, have a chimney sweep check for a blocked flue.',
  },
];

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
  const smokes = problem.symptoms.includes('smoke_into_room');
  const drawsBadly = smokes || problem.symptoms.includes('weak_draw');
  const namesBlockage =
    code === 'cold_flue' || (drawsBadly && code !== 'flue_blocked');
  const scene = {hearth: hearthOf(problem), lit: true, units};
  const fixes = linesFor(
    [...causes[code].fixes, ...(namesBlockage ? suspectBlockage : [])],
    scene,
  );

  const stopsFuel =
    scene.hearth === 'pellet' || fixes.some(fix => fix.startsWith('Add no'));
  return smokes && !stopsFuel
    ? ['Add no fuel while smoke is coming in.', ...fixes]
    : fixes;
}

/** The cause that the photo shows, or else the likeliest one for the most urgent symptom. */
export function leadingCause(
  situation: Omit<Situation, 'units'>,
): {code: CauseCode; isSeen: boolean} | null {
  const [seen] = seenCauses(situation);
  if (seen) {
    return {code: seen, isSeen: true};
  }
  const symptoms = byUrgency(symptomsOf(situation)).slice(0, 1);
  const isFlueWarm = openingPhase(situation) !== 'lighting';
  const likeliest = likelyCauses({...situation, symptoms}).find(
    code => !(code === 'cold_flue' && isFlueWarm),
  );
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
  const mustEnd =
    scene.lit &&
    cause.code !== 'flue_blocked' &&
    situation.safetyFlags.some(endsFire);
  return {
    diagnosis: cause.isSeen ? title : `Most likely, ${lowerFirst(title)}`,
    fixes: [
      ...(mustEnd
        ? [
            'End this fire as the red warning says. The rest is for the next one.',
          ]
        : []),
      ...fixesFor(cause.code, problem, situation.units),
      ...linesFor(outdoorCare, scene),
    ],
  };
}
