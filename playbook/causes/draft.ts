import {chimneyed, indoorWoodFires, openFires, pellet, stoves} from '../hearth';
import {openWindow, pelletShutdown, type Cause} from './cause';

const crankDamper =
  'Wearing a heatproof glove, open the damper until it stops. A crank can take dozens of turns.';
const fansOff = 'Switch off kitchen and bathroom fans and the dryer.';

/** Causes in the chimney and the house. */
export const draftCauses = {
  flue_blocked: {
    sign: 'debris, a nest or fallen soot in the flue or firebox',
    title: 'The flue may be blocked',
    question:
      'Has it begun to draw badly even when hot, or is this the first fire in months?',
    fixes: [
      {
        on: chimneyed,
        text: 'Add no fuel, and let the fire die.',
      },
      {on: openFires, text: crankDamper},
      {
        on: stoves,
        text: 'Latch the door, and open any damper or bypass fully.',
      },
      {on: pellet, text: pelletShutdown},
      openWindow,
      {
        on: pellet,
        text: 'A blockage can trip a safety switch and stop the feed. Never bridge that switch.',
      },
      'Light nothing until a chimney sweep has checked for a blocked flue or cap.',
    ],
    guideId: 'chimney-fires',
  },
  damper_shut: {
    sign: 'smoke pours from the whole opening, or the damper plate is shut',
    title: 'The damper is not fully open',
    question: 'Is there a damper that could be shut, or only partly open?',
    fixes: [
      {on: openFires, text: crankDamper},
      {
        on: stoves,
        text: 'Wearing a heatproof glove, open the damper fully, and any bypass too.',
      },
      openWindow,
      'If it sticks, add no fuel and have a chimney sweep free it.',
    ],
    guideId: 'damper-and-vents',
  },
  cold_flue: {
    sign: 'smoke hangs or sinks over a fire that was just lit',
    title: 'The flue is cold',
    question:
      'Is it worst in the first minutes, or did cold air come down before you lit?',
    fixes: [
      {on: openFires, text: 'Check that the damper is fully open.'},
      {on: stoves, text: 'Open the air and any damper, and latch the door.'},
      openWindow,
      'Add no wood or paper until the smoke is going up the flue.',
      'Next time, with the ash cold, first aim a hair dryer up the flue for two minutes.',
    ],
    guideId: 'cold-flue',
  },
  house_suction: {
    title: 'The house pulls air down the flue',
    question:
      'Is a fan, dryer or furnace running, or does opening a nearby window help?',
    fixes: [
      fansOff,
      openWindow,
      'Shut upstairs windows and the attic hatch.',
      'If it keeps happening, ask a chimney sweep about an outside air supply.',
    ],
    guideId: 'smoky-fireplace',
  },
  mild_weather: {
    title: 'It is too mild outside for a good draft',
    question: 'Does it happen only on mild or muggy days?',
    fixes: [
      'Keep the fire small and bright, with plenty of air.',
      openWindow,
      'If it still won’t draw, let it die and wait for a colder day.',
    ],
    guideId: 'cold-flue',
  },
  downdraft: {
    title: 'Wind is blowing down the chimney',
    question: 'Does it come and go with gusts of wind?',
    fixes: [
      'Add no fuel, and let the fire die with any damper fully open.',
      'Note which way the wind is blowing.',
      'Ask a chimney sweep about a wind cap or a taller chimney.',
    ],
    guideId: 'smoky-fireplace',
  },
  fading_draft: {
    title: 'The draft fails as the fire dies',
    question:
      'Is it worst as the fire dies down, or does the smell linger for days?',
    fixes: [
      'Leave any damper fully open until the ash is cold.',
      {
        on: stoves,
        text: 'Once only embers are left, open the air to keep the flue drawing.',
      },
      openWindow,
      'Test your CO alarm before anyone sleeps in the house.',
      'Have a chimney sweep check the flue’s size and draft before the next fire.',
    ],
    guideId: 'carbon-monoxide',
  },
  second_flue: {
    title: 'Another flue draws the smoke back in',
    question: 'Does the smoke or smell come from another, unlit fireplace?',
    fixes: [
      openWindow,
      fansOff,
      'Have a chimney sweep check both flues for leaks before the next fire.',
    ],
    guideId: 'smoky-fireplace',
  },
  big_opening: {
    sign: 'a tall fireplace opening with old soot above it',
    title: 'The opening is too large for the flue',
    question: 'Has it always smoked, or is there old soot above the opening?',
    fixes: [
      'Keep the fire small and against the back wall.',
      'Ask a chimney sweep to measure the flue and fit a metal smoke guard.',
    ],
    guideId: 'smoky-fireplace',
  },
  poor_chimney: {
    title: 'The chimney makes too little draft',
    question: 'Has it drawn poorly for as long as you have used it?',
    fixes: [
      'Keep the fire small and bright, with plenty of air.',
      'Have a chimney sweep check the flue’s height, width and bends.',
      {
        on: ['insert'],
        text: 'Ask whether a liner runs from the insert to the chimney top.',
      },
    ],
    guideId: 'cold-flue',
  },
  strong_draft: {
    title: 'The chimney draws too hard',
    question:
      'Has it always raced, even with sound seals and the air turned down?',
    fixes: [
      'Burn smaller loads, and turn the air down sooner.',
      {
        on: ['stove'],
        text: 'If the manual allows a stovepipe damper, part-close it while the fire burns hard.',
      },
      {
        on: ['stove'],
        text: 'Open that damper fully before you open the door, and as the flames fade.',
      },
      'Ask an installer to measure the draft.',
    ],
    guideId: 'damper-and-vents',
  },
  fire_forward: {
    sign: 'the fire or grate sits at the front of an open fireplace',
    title: 'The fire sits too far forward',
    question: 'Is the fire nearer the front of the opening than the back wall?',
    fixes: [
      'Check that the damper is fully open.',
      {
        on: indoorWoodFires,
        text: 'With a poker, ease the logs toward the back wall.',
      },
      openWindow,
      'Once it is cold, move the grate to the back.',
    ],
    guideId: 'smoky-fireplace',
  },
} satisfies Record<string, Cause>;
