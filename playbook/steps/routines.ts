import type {FuelType, Method} from '../../models/enums';
import {openFires, outdoors, stoves, woodStoves} from '../hearth';
import type {Line} from '../lines';
import {layingSteps} from './lays';

interface Tinder {
  toLay: string;
  toLight: string;
}

export function tinderFrom(fuels: FuelType[]): Tinder {
  return fuels.includes('paper') && !fuels.includes('starter')
    ? {toLay: 'a few twists of plain paper', toLight: 'the paper'}
    : {toLay: 'a fire starter', toLight: 'the starter'};
}

const openDamper: Line = {
  on: openFires,
  text: 'Open the damper fully, and look up with a flashlight to be sure.',
};

/** Real logs can hide a burner from the camera, so every open fireplace gets this check. */
export const gasCheck: Line = {
  on: openFires,
  text: 'Look for a gas burner, and stop if you find one.',
};

export function woodRoutine(method: Method, {toLay, toLight}: Tinder): Line[] {
  return [
    openDamper,
    {
      on: woodStoves,
      text: 'Open the air vents fully, and the damper if you have one.',
    },
    {
      on: outdoors,
      text: 'Check for burn bans, and wait for wind under {10 mph|16 km/h}.',
    },
    {
      on: outdoors,
      text: 'Set up with water at hand, {25 ft|7.7 m} from buildings ({15 ft|4.6 m} for a portable pit).',
    },
    ...layingSteps(method, toLay),
    {on: openFires, text: `Light ${toLight}, and put the screen in place.`},
    {
      on: woodStoves,
      text: `Light ${toLight}, and stay until the door is latched.`,
    },
    {on: outdoors, text: `Light ${toLight}, and stay with the fire.`},
    {
      on: outdoors,
      text: 'To put it out, drown it, stir, and drown it again until cold.',
    },
  ];
}

export function coalRoutine({toLay, toLight}: Tinder): Line[] {
  return [
    openDamper,
    {
      on: stoves,
      text: 'Open the bottom and top vents fully, and the damper if you have one.',
    },
    `On a clean grate, crisscross plenty of kindling over ${toLay}.`,
    {on: openFires, text: `Light ${toLight}, and put the screen in place.`},
    {
      on: stoves,
      text: `Light ${toLight}, and stay until the doors are latched.`,
    },
    'When the kindling glows, add a few lumps of coal.',
    'Build the bed in thin layers, always leaving a glowing patch.',
  ];
}

export const pelletRoutine: Line[] = [
  'With the stove cold, empty the burn pot and scrape it clean.',
  'Fill the hopper with dry pellets of the kind the manual names.',
  'Seat the pot, and latch the door, ash pan and hopper.',
  'Press start, and stay until the flame is steady.',
  'If it fails to light, let it cool and empty the pot before you retry.',
];
