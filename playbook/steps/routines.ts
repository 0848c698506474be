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
  text: 'Look for gas logs or a gas burner. If you find either, stop and ask a sweep.',
};

export function woodRoutine(method: Method, {toLay, toLight}: Tinder): Line[] {
  return [
    openDamper,
    {
      on: woodStoves,
      text: 'Open the air and any damper fully, and check that match smoke goes up the flue.',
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
    {
      on: woodStoves,
      text: 'Once the big logs are charred and flaming, turn the air down in steps.',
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
      text: 'Open both vents and any damper fully, and check that match smoke goes up the flue.',
    },
    `On a clean grate, crisscross plenty of kindling over ${toLay}.`,
    {on: openFires, text: `Light ${toLight}, and put the screen in place.`},
    {
      on: stoves,
      text: `Light ${toLight}, and stay until the doors are latched.`,
    },
    'When the kindling glows, add a few lumps of coal.',
    {
      on: openFires,
      text: 'Build the bed in thin layers, always leaving a glowing patch.',
    },
    {
      on: stoves,
      text: 'Build the bed in thin layers, leaving a glowing patch. Then turn the bottom vent down.',
    },
  ];
}

export const pelletRoutine: Line[] = [
  'With the stove cold, empty the burn pot and scrape it clean.',
  'Fill the hopper with dry pellets of the kind the manual names.',
  'Seat the pot, and latch the door, ash pan and hopper.',
  'Press start, and stay until the flame is steady.',
  'After a failed start, retry only with the stove cold and the pot empty.',
];
