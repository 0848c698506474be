import type {SafetyFlag} from '../models/advice';
import type {KnownSetup, Symptom, Units} from '../models/enums';
import {actionFor, clearFlag, symptomWarnings} from './flags';
import {
  chimneyed,
  hearthsBySetup,
  indoors,
  openFires,
  outdoors,
  pellet,
  stoves,
  unknown,
} from './hearth';
import {linesFor, type Line, type Scene} from './lines';
import {byUrgency} from './rankCauses';

const pelletOff: Line[] = [
  {on: pellet, text: 'Press off, leave it plugged in, and keep the door shut.'},
  {
    on: unknown,
    text: 'On a pellet stove, just press off and leave it plugged in.',
  },
];
const pelletClean: Line = {
  on: pellet,
  text: 'Once it is cold, empty and clean the burn pot before any restart.',
};
const openDamper: Line[] = [
  {on: openFires, text: 'Wearing a heatproof glove, open the damper fully.'},
  {
    on: [...stoves, ...unknown],
    text: 'If there is a damper, open it fully with a gloved hand.',
  },
];
const openAir: Line[] = [
  {on: stoves, text: 'With the door shut, open the air control gradually.'},
  {
    on: unknown,
    text: 'On a wood or coal stove, shut the door and open the air gradually.',
  },
];
const airTheRoom: Line[] = [
  {
    on: indoors,
    text: 'Switch off exhaust fans, and open a nearby window a little.',
  },
  {
    on: unknown,
    text: 'If the fire is indoors, switch off exhaust fans and open a nearby window a little.',
  },
];
const spaceLogs: Line = {
  on: [...openFires, ...outdoors],
  text: 'With a poker, open gaps in the fuel for air.',
};
const dryKindling: Line[] = [
  {
    on: [...openFires, ...outdoors],
    text: 'Feed it thin, dry kindling, and never a liquid.',
  },
  {
    on: stoves,
    text: 'Wait for the smoke inside to clear before you open the door.',
  },
  {on: stoves, text: 'Then feed it thin, dry kindling, and never a liquid.'},
  {
    on: unknown,
    text: 'On an open wood fire, add thin, dry kindling, and never a liquid.',
  },
];
const starvedFire = [
  ...openDamper,
  ...openAir,
  spaceLogs,
  ...dryKindling,
  ...pelletOff,
  pelletClean,
];

const checks: Record<Symptom | 'none', Line[]> = {
  smoke_into_room: [
    'Add no fuel.',
    ...openDamper,
    {on: stoves, text: 'Latch the door. If there is a bypass, open it.'},
    {on: unknown, text: 'On a wood or coal stove, latch the door.'},
    ...pelletOff,
    ...airTheRoom,
    pelletClean,
    {on: outdoors, text: 'Shut the doors and windows that the smoke reaches.'},
    {on: outdoors, text: 'If the fire is under a roof, drown it.'},
    {
      on: unknown,
      text: 'If the fire is outdoors, shut the windows that face it.',
    },
  ],
  burns_too_fast: [
    'Add no fuel.',
    {
      on: openFires,
      text: 'Put the screen in place, and leave the damper fully open.',
    },
    {on: stoves, text: 'Latch the door and the ash door.'},
    {on: stoves, text: 'Turn the air down in steps, keeping some flame.'},
    {
      on: unknown,
      text: 'On a wood or coal stove, latch the doors and turn the air down in steps.',
    },
    {on: unknown, text: 'If there is a damper, leave it fully open.'},
    ...pelletOff,
    {
      on: outdoors,
      text: 'Have water ready, and drown the fire if sparks blow away.',
    },
    {on: unknown, text: 'If it is a fire pit or campfire, have water ready.'},
    'Move anything that can burn well back.',
    pelletClean,
  ],
  weak_draw: [
    ...openDamper,
    ...openAir,
    ...pelletOff,
    ...airTheRoom,
    pelletClean,
    {
      on: [...chimneyed, ...unknown],
      text: 'If smoke still won’t go up the chimney, let the fire die and call a sweep.',
    },
    {on: outdoors, text: 'With a poker, open gaps in the fuel for air.'},
    {on: outdoors, text: 'Rake ash away from any air holes.'},
  ],
  smoldering: starvedFire,
  wont_catch: starvedFire,
  none: [
    'Add no fuel until you know what is wrong.',
    ...openDamper,
    {on: stoves, text: 'Latch the door and the ash door.'},
    ...pelletOff,
    {on: outdoors, text: 'Have water ready.'},
    'Move anything that can burn well back.',
    pelletClean,
  ],
};

/** Only the most urgent symptom is treated, since the cures for two can conflict. */
export function firstAid(
  symptoms: Symptom[],
  setup: KnownSetup | null,
  units: Units,
): {steps: string[]; warning: SafetyFlag} {
  const hearth = hearthsBySetup[setup ?? 'unknown'].usual;
  const scene: Scene = {hearth, lit: true, units};
  const [mostUrgent = 'none'] = byUrgency(symptoms);
  const usual = hearth === 'outdoor' ? 'watch_spread' : 'watch_fumes';
  const [first = usual, second] = symptomWarnings(symptoms, hearth);
  const warning = clearFlag(first, scene);
  if (second) {
    warning.message += ` ${actionFor(second, scene)}`;
  }
  return {steps: linesFor(checks[mostUrgent], scene), warning};
}
