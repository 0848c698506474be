import type {SafetyFlag} from '../models/advice';
import type {Answers} from '../models/analysis';
import type {EmergencyType, Symptom, Units} from '../models/enums';
import type {GuideId} from '../models/guide';
import {causes, type CauseCode} from './causes';
import {fixesFor} from './diagnosis';
import {possibleFlag} from './flags';
import type {HazardCode} from './hazards';
import {stopTheFire} from './hazards/hazard';
import {
  chimneyed,
  hearthOf,
  indoors,
  openFires,
  outdoors,
  pellet,
  stoves,
  unknown,
  type Hearth,
} from './hearth';
import {linesFor, type Line, type Scene} from './lines';
import {
  likelyCauses,
  mayBeBlocked,
  seenCauses,
  symptomsToConsider,
} from './rankCauses';
import {symptomsOf, type Problem} from './situation';

type NarrowStep =
  | {
      kind: 'question';
      cause: string;
      question: string;
      position: number;
      total: number;
    }
  | {
      kind: 'found';
      cause: string;
      title: string;
      fixes: string[];
      guideId: GuideId | null;
    }
  | {kind: 'emergency'; cause: string; emergency: EmergencyType}
  | {kind: 'get_help'; title: string; fixes: string[]};

interface DangerSign {
  code: EmergencyType & HazardCode;
  question: string;
  on: Hearth[];
  /** Asked with every symptom when left out. */
  symptoms?: Symptom[];
}

const dangerSigns: DangerSign[] = [
  {
    code: 'co_suspected',
    question:
      'Has a smoke or CO alarm sounded, or does anyone have a headache or feel dizzy or sick?',
    on: [...indoors, ...unknown],
  },
  {
    code: 'chimney_fire',
    question:
      'Is the chimney roaring or cracking, or throwing sparks or flames?',
    on: [...chimneyed, ...unknown],
    symptoms: ['smoke_into_room', 'burns_too_fast'],
  },
  {
    code: 'overfire',
    question: 'Is the metal of the stove or its pipe glowing?',
    on: [...stoves, ...pellet],
    symptoms: ['burns_too_fast'],
  },
  {
    code: 'hopper_fire',
    question:
      'With its lid shut, is the hopper unusually hot, or can you see or smell smoke there?',
    on: pellet,
  },
  {
    code: 'fire_escaped',
    question: 'Is anything outside the pit or ring burning or smoking?',
    on: outdoors,
  },
  {
    code: 'co_suspected',
    question:
      'Has a CO alarm sounded, or does anyone indoors feel dizzy or sick?',
    on: outdoors,
    symptoms: ['smoke_into_room'],
  },
];

const getHelp: Line[] = [
  ...stopTheFire,
  {
    on: [...chimneyed, ...unknown],
    text: 'Leave any damper fully open until the ash is cold.',
  },
  {
    on: [...chimneyed, ...unknown],
    text: 'Have a chimney sweep inspect it before the next fire.',
  },
  {
    on: pellet,
    text: 'Have a stove technician clean and inspect it before any restart.',
  },
  {on: outdoors, text: 'Stir the ash, and drown it again until it is cold.'},
  {
    on: outdoors,
    text: 'Ask the pit’s maker or your fire department before you try again.',
  },
];

function dangersToAsk(problem: Problem): DangerSign[] {
  const considered = symptomsToConsider(problem);
  return dangerSigns.filter(
    ({on, symptoms = considered}) =>
      on.includes(hearthOf(problem)) &&
      symptoms.some(symptom => considered.includes(symptom)),
  );
}

function causesToAsk(problem: Problem): CauseCode[] {
  const blockage: CauseCode[] = mayBeBlocked(problem) ? ['flue_blocked'] : [];
  // Real logs can hide a gas fire from the camera, and most fixes would feed it more.
  const gas: CauseCode[] = openFires.includes(hearthOf(problem))
    ? ['gas_fireplace']
    : [];
  return [
    ...new Set([
      ...blockage,
      ...seenCauses(problem),
      ...gas,
      ...likelyCauses(problem, symptomsOf(problem)),
    ]),
  ];
}

function nextStep(
  problem: Problem,
  answers: Answers,
  scene: Scene,
): NarrowStep {
  const emergency = dangerSigns.find(({code}) => answers[code] === 'yes')?.code;
  if (emergency) {
    return {kind: 'emergency', cause: emergency, emergency};
  }

  const candidates = causesToAsk(problem);
  const questions = [
    ...dangersToAsk(problem),
    ...candidates.map(code => ({code, question: causes[code].question})),
  ];
  const open = questions.find(
    ({code}) => answers[code] === undefined || answers[code] === 'yes',
  );
  // The other causes' fixes are for wood, so they are no way on for a gas fire.
  if (!open || answers.gas_fireplace === 'did_not_help') {
    return {
      kind: 'get_help',
      title: 'Stop and get help',
      fixes: linesFor(getHelp, scene),
    };
  }

  const found = candidates.find(
    code => code === open.code && answers[code] === 'yes',
  );
  if (found) {
    const {title, guideId} = causes[found];
    const fixes = fixesFor(found, problem, scene.units);
    return {kind: 'found', cause: found, title, fixes, guideId};
  }
  return {
    kind: 'question',
    cause: open.code,
    question: open.question,
    position: questions.indexOf(open) + 1,
    total: questions.length,
  };
}

function rulesOutAFire(step: NarrowStep): boolean {
  if (step.kind === 'found') {
    return step.cause === 'flue_blocked' || step.cause === 'gas_fireplace';
  }
  return step.kind !== 'question';
}

interface Narrowing {
  step: NarrowStep;
  /** The dangers not yet ruled out. */
  warnings: SafetyFlag[];
  /** False once the answers mean that no settings or lighting steps may be shown. */
  mayBurn: boolean;
}

/** Where the questions stand after these answers. */
export function narrowDown(
  problem: Problem,
  answers: Answers,
  units: Units,
): Narrowing {
  const scene = {hearth: hearthOf(problem), lit: true, units};
  const dangers: HazardCode[] = [
    ...dangersToAsk(problem).map(({code}) => code),
    'flue_blocked',
  ];
  const warnings = dangers
    .filter(
      code => answers[code] === 'not_sure' || answers[code] === 'did_not_help',
    )
    .map(code => possibleFlag(code, scene));
  const step = nextStep(problem, answers, scene);
  return {step, warnings, mayBurn: !rulesOutAFire(step)};
}
