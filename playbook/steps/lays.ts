import type {Method} from '../../models/enums';
import {indoorWoodFires, outdoors, woodStoves} from '../hearth';
import type {Line} from '../lines';

/** How the wood is laid. Outdoors it takes two steps, which leaves room for the site checks. */
export function layingSteps(method: Method, tinder: string): Line[] {
  switch (method) {
    case 'teepee':
      return [
        `Lean kindling in a cone over ${tinder}, leaving a gap to light through.`,
        'Stand four or five thin logs around the cone.',
      ];
    case 'lean_to':
      return [
        `Lay a thick log across the breeze, with ${tinder} on its sheltered side.`,
        'Lean kindling on the log to make a roof, then thin splits.',
      ];
    case 'log_cabin':
      return [
        {
          on: woodStoves,
          text: 'Lay two logs on the firebox floor, a hand apart. Use no wax logs.',
        },
        {
          on: ['fireplace'],
          text: 'Lay two logs at the back of the grate, a hand apart.',
        },
        {
          on: outdoors,
          text: 'Stack logs in crossed pairs to make a square, three layers high.',
        },
        `Fill the middle with kindling over ${tinder}.`,
        {
          on: indoorWoodFires,
          text: 'Cross the logs with two layers of thinner splits.',
        },
      ];
    default:
      return [
        {
          on: woodStoves,
          text: 'Lay the largest logs on the firebox floor, a finger apart. Use no wax logs.',
        },
        {
          on: ['fireplace'],
          text: 'Lay the largest logs at the back of the grate, a finger apart.',
        },
        {
          on: indoorWoodFires,
          text: 'Cross them with three or four smaller splits.',
        },
        {
          on: outdoors,
          text: 'Lay the largest logs in a row, with smaller splits across them.',
        },
        `Top with kindling and ${tinder}.`,
      ];
  }
}
