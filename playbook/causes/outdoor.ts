import type {Cause} from './cause';

export const outdoorCauses = {
  under_cover: {
    sign: 'smoke from an outdoor fire gathers under a roof or canopy',
    title: 'The fire is under cover',
    question: 'Is the fire under a roof, an awning or a tent?',
    fixes: [
      'Move everyone into open air.',
      'Drown the fire, stir it, and drown it again.',
      'Next time, build it under open sky.',
    ],
    guideId: 'outdoor-fires',
  },
  smoke_drift: {
    title: 'Smoke is drifting indoors',
    question: 'Is the breeze carrying smoke toward a door or window?',
    fixes: [
      'Add no fuel, and shut the doors and windows on that side.',
      'If smoke still gets in, drown the fire.',
      'Next time, build it downwind, {25 ft|7.7 m} from buildings.',
    ],
    guideId: 'outdoor-fires',
  },
  damp_ground: {
    sign: 'an outdoor fire sits on mud, snow or wet ash',
    title: 'The base is wet',
    question: 'Is the ground or ash under the fire wet?',
    fixes: [
      'Feed it dry kindling until there is a bed of embers.',
      'Next time, clear out wet ash and build on a floor of dry splits.',
    ],
    guideId: 'outdoor-fires',
  },
  wind: {
    sign: 'outdoor flames lean hard to one side',
    title: 'Wind is getting at the fire',
    question: 'Is the wind pushing the flames sideways?',
    fixes: [
      'Add no fuel while it gusts.',
      'If sparks blow away or the wind nears {15 mph|24 km/h}, drown the fire.',
      'Next time, wait for wind under {10 mph|16 km/h}.',
    ],
    guideId: 'outdoor-fires',
  },
} satisfies Record<string, Cause>;
