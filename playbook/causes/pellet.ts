import {openWindow, pelletShutdown, type Cause} from './cause';

/** Pellets left from a failed start make smoke that can ignite all at once. */
const shutDownAndClean = [
  pelletShutdown,
  'Empty the burn pot into a metal can, never into the hopper.',
];

export const pelletCauses = {
  dirty_pot: {
    sign: 'a pellet burn pot is crusted or heaped, or its flame is lazy and orange',
    title: 'The burn pot is clogged',
    question: 'Is the burn pot crusted with ash, or heaped with pellets?',
    fixes: [
      ...shutDownAndClean,
      'Scrape its air holes clear, and seat it firmly.',
      'Restart once. If it fails again, call a stove technician.',
    ],
    guideId: 'pellet-stove',
  },
  no_feed: {
    title: 'Pellets are not reaching the pot',
    question: 'Does the burn pot stay empty after you press start?',
    fixes: [
      ...shutDownAndClean,
      'Check that the hopper holds dry, firm pellets, and that its lid and the door are latched.',
      'Restart once. If nothing drops, call a stove technician, and never bridge a switch.',
    ],
    guideId: 'pellet-stove',
  },
  igniter: {
    title: 'The igniter is not heating',
    question: 'Do pellets drop into a clean pot, but never glow?',
    fixes: [...shutDownAndClean, 'Have a stove technician test the igniter.'],
    guideId: 'pellet-stove',
  },
  damp_pellets: {
    sign: 'pellets are swollen or crumbling to dust',
    title: 'The pellets are damp',
    question: 'Are the pellets swollen, dull or crumbly?',
    fixes: [...shutDownAndClean, 'Refill the hopper from a dry, sealed bag.'],
    guideId: 'pellet-stove',
  },
  fan_stopped: {
    title: 'The exhaust fan has stopped',
    question: 'Did the power go out, or has the fan gone quiet?',
    fixes: [
      'Keep the door and hopper shut.',
      openWindow,
      ...shutDownAndClean,
      'Ask a stove technician to test the fan, and about backup power.',
    ],
    guideId: 'pellet-stove',
  },
  ash_in_passages: {
    title: 'Ash is choking the air passages',
    question: 'Is the flame lazy, orange and sooty, even with a clean pot?',
    fixes: [
      ...shutDownAndClean,
      'Clean the ash traps and air passages as the manual shows.',
      'If the flame stays lazy, have the vent and fan serviced.',
    ],
    guideId: 'pellet-stove',
  },
  leaking_seal: {
    title: 'A seal or vent joint is leaking',
    question:
      'Is a door seal loose, or does smoke seep from a door or pipe joint?',
    fixes: [
      ...shutDownAndClean,
      'Leave it off until a stove technician has checked the seals and vent.',
    ],
    guideId: 'pellet-stove',
  },
  feed_high: {
    title: 'The heat or air is set too high',
    question: 'Is the heat level high, or do pellets jump out of the pot?',
    fixes: [
      'Choose a lower heat level on the controller.',
      'Change an air trim only as the manual describes.',
      'If it still races, press off and call a stove technician.',
    ],
    guideId: 'pellet-stove',
  },
} satisfies Record<string, Cause>;
