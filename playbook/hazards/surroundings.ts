import {indoors, outdoors, unknown} from '../hearth';
import {stopTheFire, type Hazard} from './hazard';

export const surroundingHazards = {
  items_close: {
    sign: 'fabric, paper, furniture or decorations touching a stove, or within half a meter of open flames',
    severity: 'high',
    headline: 'Something that can burn is too close.',
    check: 'Check whether anything that can burn is too close.',
    action: [
      {
        on: [...indoors, ...unknown],
        lit: true,
        text: 'Move it at least {3 ft|1 m} from the fire now.',
      },
      {
        on: [...indoors, ...unknown],
        lit: false,
        text: 'Move it at least {3 ft|1 m} away before any fire.',
      },
      {
        on: outdoors,
        lit: true,
        text: 'Move it well back now, and tents and gear {15 ft|4.6 m} away.',
      },
      {
        on: outdoors,
        lit: false,
        text: 'Before you light, move it well back, and tents and gear {15 ft|4.6 m} away.',
      },
    ],
    guideId: 'clearances',
  },
  child_close: {
    sign: 'a child or pet within reach of the fire or stove',
    severity: 'high',
    severityUnlit: 'medium',
    headline: 'A child or pet is within reach.',
    check: 'Check whether a child or pet can reach the fire.',
    action: [
      {
        lit: true,
        text: 'Move them at least {3 ft|1 m} away now, and stay with them.',
      },
      {lit: false, text: 'Keep them at least {3 ft|1 m} away once it is lit.'},
    ],
    guideId: 'clearances',
  },
  bad_site: {
    sign: 'a fire pit or campfire on a wooden deck, under a roof or branches, or beside a building or fence',
    severity: 'high',
    rulesOutFire: true,
    headline: 'A fire in this spot can spread.',
    check:
      'Check whether the fire is on a deck, under cover or near a building.',
    action: [
      ...stopTheFire,
      'Choose bare ground under open sky, {25 ft|7.7 m} from buildings, or {15 ft|4.6 m} for a portable pit.',
    ],
    guideId: 'outdoor-fires',
  },
  dry_ground: {
    sign: 'dry grass, leaves or peat right up to an outdoor fire',
    severity: 'high',
    headline: 'The ground around the fire can burn.',
    check: 'Check whether dry grass, leaves or peat reach the fire.',
    action: [
      {lit: true, text: 'Soak the ground around it now, or drown the fire.'},
      {
        lit: false,
        text: 'Clear a circle {10 ft|3.1 m} across to bare soil, and never light on peat.',
      },
    ],
    guideId: 'outdoor-fires',
  },
  high_wind: {
    sign: 'wind lays outdoor flames flat or carries sparks away',
    severity: 'high',
    rulesOutFire: true,
    headline: 'It is too windy for a fire.',
    check: 'Check whether the wind is strong enough to carry sparks.',
    action: [...stopTheFire, 'Wait for wind under {10 mph|16 km/h}.'],
    guideId: 'outdoor-fires',
  },
  fuel_close: {
    sign: 'spare firewood or kindling stacked against a stove or beside the flames',
    severity: 'medium',
    headline: 'Spare fuel is stored close to the heat.',
    check: 'Check whether spare fuel is close to the heat.',
    action: [
      {on: [...indoors, ...unknown], text: 'Keep it at least {3 ft|1 m} away.'},
      {on: outdoors, text: 'Stack it upwind, well out of reach of sparks.'},
    ],
    guideId: 'clearances',
  },
  clearance: {
    sign: 'a stove near a wooden wall, or carpet or bare wood floor right up to the fire',
    severity: 'medium',
    headline: 'A wall or floor that can burn is close.',
    check: 'Check whether a wall or floor that can burn is close.',
    action: [
      {
        on: [...indoors, ...unknown],
        text: 'Compare the gaps with the manual, or ask a chimney sweep, before the next fire.',
      },
      {
        on: outdoors,
        text: 'Build the next fire on bare ground, {25 ft|7.7 m} from buildings.',
      },
    ],
    guideId: 'clearances',
  },
  no_ring: {
    sign: 'a fire on the ground with no ring or pit around it',
    severity: 'medium',
    headline: 'Nothing holds the fire in.',
    check: 'Check whether a ring or pit holds the fire in.',
    action: [
      {
        on: outdoors,
        lit: true,
        text: 'Keep it small, and wet the ground around it.',
      },
      {
        on: outdoors,
        lit: false,
        text: 'Use a ring or pit, with a circle {10 ft|3.1 m} across cleared to bare soil.',
      },
    ],
    guideId: 'outdoor-fires',
  },
  hot_stones: {
    sign: 'wet or river stones around an outdoor fire, or any stone in its coals',
    severity: 'medium',
    headline: 'Stones that hold water can burst in the heat.',
    check: 'Check whether any stone is damp or touches the coals.',
    action: [
      {
        on: outdoors,
        lit: true,
        text: 'Add no fuel, and keep everyone well back until they cool.',
      },
      {
        on: outdoors,
        lit: false,
        text: 'Move them away, or use a metal ring instead.',
      },
    ],
    guideId: 'outdoor-fires',
  },
  other: {
    sign: 'any other danger to life or property',
    severity: 'high',
    headline: 'Something here looks dangerous.',
    check: 'Check whether something here is a danger.',
    action: [
      {
        lit: true,
        text: 'Add no fuel until it is fixed. If anyone is at risk, get away and call emergency services.',
      },
      {lit: false, text: 'Fix it before any fire is lit.'},
    ],
    guideId: null,
  },
} satisfies Record<string, Hazard>;
