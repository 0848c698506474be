import type {SafetyFlag} from '../models/advice';
import {emergencyTypes, type EmergencyType} from '../models/enums';
import type {GuideId} from '../models/guide';
import {isWarningCode, warnings} from './hazards';

interface EmergencyPlan {
  title: string;
  signs: string;
  steps: string[];
  never: string[];
  guideId: GuideId | null;
}

export const emergencyPlans: Record<EmergencyType, EmergencyPlan> = {
  chimney_fire: {
    title: 'Chimney fire',
    signs:
      'Roaring or loud cracking in the flue, or flames, sparks or dense smoke at its top.',
    steps: [
      'Get everyone out of the house.',
      'Only if you pass a stove on your way out, shut its door and air controls.',
      'Call the fire department from outside, and stay out.',
      'Light nothing until a chimney sweep has inspected the flue.',
    ],
    never: [
      'Never shut an open fireplace’s damper.',
      'Never put water in a stove or flue.',
      'Never carry burning logs outside.',
    ],
    guideId: 'chimney-fires',
  },
  co_suspected: {
    title: 'CO alarm or symptoms',
    signs:
      'A carbon monoxide alarm, or a headache, dizziness, nausea, chest pain or confusion.',
    steps: [
      'Get everyone into fresh air, waking anyone asleep.',
      'Call emergency services from outside.',
      'Count heads, and tell them who feels ill or is missing.',
      'Stay out until they let you back in.',
      'Light nothing until the appliance and flue have been inspected.',
    ],
    never: [
      'Never silence the alarm and carry on.',
      'Never go back in to look for the cause.',
    ],
    guideId: 'carbon-monoxide',
  },
  overfire: {
    title: 'Overfiring stove',
    signs: 'The stove or its pipe glows, roars or bangs.',
    steps: [
      'Send everyone else outside. If the flue roars, go too and call the fire department.',
      'Add no fuel. If you can get near, use a glove to shut every door and air control.',
      'On a pellet stove, press off and leave it plugged in.',
      'Some flame will remain. If it is no calmer in a few minutes, get out and call.',
      'Have the stove and flue inspected before the next fire.',
    ],
    never: [
      'Never put water in or on the stove.',
      'Never open the door to cool it.',
      'Never take burning logs out.',
    ],
    guideId: 'chimney-fires',
  },
  fire_escaped: {
    title: 'Escaped fire',
    signs: 'Grass, a deck, a rug or anything else outside the fire is burning.',
    steps: [
      'Get everyone out and away. Outdoors, avoid going uphill or downwind.',
      'Call the fire department at once.',
      'Douse it yourself only if it is tiny and your escape route is behind you.',
      'Wait well away, and show the crew where it is.',
    ],
    never: [
      'Never fight it first and call later.',
      'Never go back for belongings.',
    ],
    guideId: 'outdoor-fires',
  },
  hopper_fire: {
    title: 'Smoke from a pellet hopper',
    signs:
      'Smoke or its smell, strong heat or a glow where the pellets are stored.',
    steps: [
      'Get everyone out of the house.',
      'Only if you pass the stove on your way out, press off.',
      'Call the fire department from outside, and stay out.',
      'Have a stove technician inspect it before it runs again.',
    ],
    never: [
      'Never open the hopper lid or the door.',
      'Never unplug it: the fan is carrying smoke outside.',
      'Never put water in the stove.',
    ],
    guideId: 'pellet-stove',
  },
  gas_smell: {
    title: 'Smell of gas',
    signs: 'A smell of rotten eggs, or hissing near a gas pipe or cylinder.',
    steps: [
      'Get everyone out now, and use this phone only once you are outside.',
      'Move well away from the building.',
      'Call the fire department or the gas company.',
      'Stay out until they let you back in.',
    ],
    never: [
      'Never light anything.',
      'Never touch a switch or use a phone indoors.',
    ],
    guideId: null,
  },
};

export const emergencyNumbers = [
  {place: 'US and Canada', number: '911'},
  {place: 'UK', number: '999'},
  {place: 'EU', number: '112'},
  {place: 'Australia', number: '000'},
  {place: 'New Zealand', number: '111'},
];

export const burnFirstAid = [
  'Hold the burn under cool running water for 20 minutes.',
  'Take off nearby jewelry and clothing, unless it is stuck.',
  'Cover it loosely with plastic wrap. Use no ice or creams.',
  'Get medical advice, and call emergency services for a large or deep burn.',
];

/** The emergency whose steps a flag links to, however uncertain the flag is. */
export function emergencyOf({code}: SafetyFlag): EmergencyType | null {
  const leadsTo = isWarningCode(code) ? warnings[code].leadsTo : undefined;
  return emergencyTypes.find(type => type === code) ?? leadsTo ?? null;
}

export function clearEmergencies(flags: SafetyFlag[]): EmergencyType[] {
  return emergencyTypes.filter(type =>
    flags.some(({code, severity}) => code === type && severity === 'high'),
  );
}
