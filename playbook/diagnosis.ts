import type {Advice} from '../models/advice';
import type {Units} from '../models/enums';
import {causes, type CauseCode} from './causes';
import {chimneyed, hearthOf, indoors, outdoors, pellet} from './hearth';
import {holdFixes} from './holds';
import {linesFor, lowerFirst, type Line} from './lines';
import {byUrgency, likelyCauses, seenCauses} from './rankCauses';
import {
  openingPhase,
  sceneOf,
  symptomsOf,
  type Problem,
  type Situation,
} from './situation';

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
    text: 'Have water at hand, and burn {25 ft|7.7 m} from buildings ({15 ft|4.6 m} for a portable pit).',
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
  const symptoms = symptomsOf(problem);
  const smokes = symptoms.includes('smoke_into_room');
  const scene = {hearth: hearthOf(problem), lit: true, units};
  const ownFixes = linesFor(causes[code].fixes, scene);
  // These already end the fire and call for a sweep.
  if (code === 'flue_blocked') {
    return ownFixes;
  }

  const holds = holdFixes(problem);
  const stopsFuel =
    scene.hearth === 'pellet' ||
    [...holds, ...ownFixes].some(fix => fix.startsWith('Add no'));
  const drawsBadly =
    smokes || symptoms.includes('weak_draw') || code === 'cold_flue';
  return [
    ...holds,
    ...(smokes && !stopsFuel
      ? ['Add no fuel until smoke has stopped coming in.']
      : []),
    ...ownFixes,
    ...(drawsBadly ? linesFor(suspectBlockage, scene) : []),
    ...linesFor(outdoorCare, scene),
  ];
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
  const likeliest = likelyCauses(situation, symptoms).find(
    code => !(code === 'cold_flue' && isFlueWarm),
  );
  return likeliest && symptoms.length > 0
    ? {code: likeliest, isSeen: false}
    : null;
}

export function diagnose(
  situation: Situation,
): Pick<Advice, 'diagnosis' | 'fixes'> {
  const cause = leadingCause(situation);
  if (!cause) {
    return {
      diagnosis: 'The photo shows no clear cause',
      fixes: linesFor([...keepWatching, ...outdoorCare], sceneOf(situation)),
    };
  }
  const {title} = causes[cause.code];
  return {
    diagnosis: cause.isSeen ? title : `Most likely, ${lowerFirst(title)}`,
    fixes: fixesFor(cause.code, situation, situation.units),
  };
}
