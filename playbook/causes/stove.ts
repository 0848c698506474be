import {woodStoves} from '../hearth';
import type {Cause} from './cause';

/** Causes in how a closed stove is run. */
export const stoveCauses = {
  air_low: {
    sign: 'a stove’s firebox is dark and smoky, with lazy flames or none',
    title: 'The fire is short of air',
    question:
      'Is the air turned down, and does the fire recover when you open it?',
    fixes: [
      {
        on: woodStoves,
        text: 'Keep the door shut, and open the air control gradually.',
      },
      {
        on: ['coal_stove'],
        text: 'Keep the door shut, and open the bottom vent gradually.',
      },
      'Wait for the smoke inside to clear before you open the door.',
      'Turn down only once it burns brightly, and in small steps.',
      {
        on: woodStoves,
        text: 'If it flames only on full air, suspect damp wood: test it with a moisture meter.',
      },
      {
        on: woodStoves,
        text: 'With a catalytic bypass fully shut and its gauge active, few flames are normal.',
      },
    ],
    guideId: 'damper-and-vents',
  },
  air_high: {
    sign: 'fierce flames fill a stove’s firebox',
    title: 'The fire is getting too much air',
    question: 'Do the flames calm down when you turn the air down?',
    fixes: [
      'Add no fuel, and latch the door and ash door.',
      {on: woodStoves, text: 'Shut any bottom vent.'},
      {
        on: woodStoves,
        text: 'Turn the air control down in steps, until the flames roll slowly.',
      },
      {
        on: ['coal_stove'],
        text: 'Turn the bottom vent down in steps, to a steady glow.',
      },
      'Next time, start turning down as soon as the load is burning well.',
    ],
    guideId: 'damper-and-vents',
  },
  door_rush: {
    title: 'Opening the door pulls smoke out',
    question: 'Does smoke come out only when you open the door?',
    fixes: [
      'Reload only once the flames have died down.',
      'Open the air and any damper fully first.',
      {on: woodStoves, text: 'If the stove has a bypass, open that too.'},
      'Wait a minute, unlatch the door, pause, then open it slowly.',
    ],
    guideId: 'clean-stove',
  },
  back_puffing: {
    title: 'Trapped smoke is igniting in puffs',
    question: 'Does it thump or puff smoke after you turn the air down?',
    fixes: [
      'Keep the door shut, and stand to one side.',
      'Open the air gradually, until the flames are steady.',
      'Next time, turn down later and in smaller steps.',
      'Once it is cold, check that no pipe joint has shaken loose.',
    ],
    guideId: 'clean-stove',
  },
  hot_reload: {
    title: 'A full load went onto hot coals',
    question: 'Did it take off just after you filled it over a deep, hot bed?',
    fixes: [
      'Keep the door latched, and turn the air down in steps.',
      'Stay until it has settled.',
      'Next time, let the coals burn down first, and load less.',
    ],
    guideId: 'clean-stove',
  },
  air_leak: {
    title: 'Air is leaking into the stove',
    question: 'Has it stopped responding when you turn the air down?',
    fixes: [
      'Add no fuel, and latch the door and ash door.',
      'Stay until it has burned down.',
      'Once it is cold, shut each door on a strip of paper.',
      'If the paper slides out easily, replace that seal before the next fire.',
    ],
    guideId: 'clean-stove',
  },
  catalyst: {
    title: 'The catalyst may not be hot enough',
    question: 'Do the flames fade when you shut a catalytic bypass?',
    fixes: [
      'Read the catalyst’s own gauge. In its active zone, few or no flames are normal.',
      'Below about {500 °F|260 °C} there, open the bypass and the air until it recovers.',
      'Keep the bypass fully open or fully shut, never in between.',
      'If it keeps stalling on dry wood, have the catalyst checked.',
    ],
    guideId: 'clean-stove',
  },
} satisfies Record<string, Cause>;
