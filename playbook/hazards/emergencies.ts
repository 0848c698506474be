import {openFires, outdoors, pellet, stoves} from '../hearth';
import type {Hazard} from './hazard';

const getOut = 'Get everyone out and call the fire department.';

export const emergencyHazards = {
  chimney_fire: {
    sign: 'flames or a stream of sparks from the chimney top, or fire inside the flue',
    severity: 'high',
    headline: 'The chimney is on fire.',
    check: 'Check whether the chimney roars or has flames at its top.',
    action: [getOut],
    guideId: 'chimney-fires',
  },
  co_suspected: {
    sign: 'a carbon monoxide alarm that shows an alert',
    severity: 'high',
    headline: 'There are signs of carbon monoxide.',
    check:
      'Check whether an alarm has sounded, or anyone has a headache or feels dizzy or sick.',
    action: ['Get everyone into fresh air and call emergency services.'],
    guideId: 'carbon-monoxide',
  },
  overfire: {
    sign: 'the metal of the stove or its pipe glows red',
    severity: 'high',
    headline: 'The fire is dangerously hot.',
    check: 'Check whether any metal is glowing red.',
    action: [
      {on: stoves, text: 'Add nothing, and shut the doors and air controls.'},
      {on: pellet, text: 'Press off, and leave the stove plugged in.'},
      {on: [...openFires, ...outdoors], text: 'Add no fuel.'},
      'Get away and call the fire department if it roars or keeps glowing.',
    ],
    guideId: 'chimney-fires',
  },
  fire_escaped: {
    sign: 'something outside the firebox, pit or ring is on fire',
    severity: 'high',
    headline: 'The fire has spread.',
    check: 'Check whether anything around the fire is burning.',
    action: ['Get everyone away and call the fire department.'],
    guideId: null,
  },
  hopper_fire: {
    sign: 'smoke or flame in a pellet hopper',
    severity: 'high',
    headline: 'Fire has reached the pellet hopper.',
    check: 'Check, without opening it, whether smoke comes from the hopper.',
    action: [getOut, 'Press off on the way, and leave the lid shut.'],
    guideId: 'pellet-stove',
  },
} satisfies Record<string, Hazard>;
