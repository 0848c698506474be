import {woodStoves} from '../hearth';
import type {Cause} from './cause';

/** A hot firebox full of smoke can flash when its door lets air in. */
const airBeforeDoor = {
  on: woodStoves,
  text: 'Open the air control, and wait a minute before you open the door.',
};

/** Causes in the wood, and in where and how it is laid. */
export const woodCauses = {
  gas_fireplace: {
    title: 'This is a gas fireplace',
    question:
      'Does it have artificial gas logs, or a rating plate that says gas?',
    fixes: [
      'Add no wood, coal or paper, and keep any damper fully open.',
      'If any of those is burning in it now, get everyone out and call the fire department.',
      'Have a gas technician inspect it before it is used again.',
    ],
    guideId: 'know-your-setup',
  },
  wet_wood: {
    sign: 'logs steam, bubble at the ends or blacken with little flame',
    title: 'The wood is too wet',
    question: 'Is the wood hissing, rained on, or split less than a year ago?',
    fixes: [
      airBeforeDoor,
      'Switch to dry kindling and thin, dry splits.',
      {
        on: woodStoves,
        text: 'Dry wood burns much hotter, so be ready to turn down sooner.',
      },
      'Test a fresh split with a moisture meter: aim for under 20%.',
      'Stack wetter wood off the ground, with only its top covered.',
    ],
    guideId: 'dry-wood',
  },
  no_kindling: {
    sign: 'thick logs over burnt paper, with few small sticks',
    title: 'There is too little kindling',
    question: 'Does the kindling or paper burn out before the logs catch?',
    fixes: [
      airBeforeDoor,
      'With tongs, tuck two handfuls of dry, finger-thin sticks between the logs.',
      'If the flames are out, relight with a fire starter, never a liquid.',
      'Add wrist-thick splits before any bigger log.',
    ],
    guideId: 'kindling',
  },
  packed_tight: {
    sign: 'logs lie with no gaps, or are sunk in ash',
    title: 'Air can’t get between the logs',
    question: 'Are the logs pressed together, or sunk in ash?',
    fixes: [
      airBeforeDoor,
      'With a poker, ease the logs a finger’s width apart.',
      'Rake the ash aside so that air can reach them.',
    ],
    guideId: 'log-cabin',
  },
  lone_log: {
    sign: 'one or two big logs smolder on their own',
    title: 'The logs are too big or too few',
    question:
      'Is there just one log, or are they all thicker than your forearm?',
    fixes: [
      airBeforeDoor,
      'Rake the embers together.',
      'Add two or three thin, dry splits, a finger’s width apart.',
    ],
    guideId: 'kindling',
  },
  small_wood: {
    sign: 'a loose heap of thin sticks or scraps blazes',
    title: 'The wood is too small or loose',
    question: 'Is the load mostly thin pieces, scraps or pressed logs?',
    fixes: [
      'Add nothing until it has burned down.',
      {
        on: woodStoves,
        text: 'Turn the air control down in steps, keeping some flame.',
      },
      {
        on: ['fireplace'],
        text: 'Keep the damper fully open and the screen in place.',
      },
      'Then add two or three thick logs, close together.',
    ],
    guideId: null,
  },
} satisfies Record<string, Cause>;
