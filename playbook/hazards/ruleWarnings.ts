import {indoors, openFires, outdoors, stoves, unknown} from '../hearth';
import type {Warning} from './hazard';

/** Warnings that follow from the setup, the fuel or a symptom, whatever the model saw. */
export const ruleWarnings = {
  not_solid_fuel: {
    severity: 'high',
    headline: 'This looks like a gas, electric or ethanol fire.',
    action: [
      'Burn no wood or paper in it. Over gas logs, keep any flue damper fully open.',
    ],
    guideId: 'know-your-setup',
  },
  coal_grate_check: {
    severity: 'medium',
    headline: 'Check that the grate is rated for coal.',
    action: [
      'Coal burns hotter than wood, and needs a fireplace built for it.',
    ],
    guideId: 'coal',
  },
  coal_stove_check: {
    severity: 'medium',
    headline: 'Check that the rating plate lists coal.',
    action: [
      'Coal can ruin a wood-only stove. Never burn it together with logs.',
    ],
    guideId: 'coal',
  },
  pellets_only: {
    severity: 'medium',
    headline: 'A pellet stove takes only pellets.',
    action: ['Keep all other fuel out of the hopper and the burn pot.'],
    guideId: 'pellet-stove',
  },
  loose_pellets: {
    severity: 'medium',
    headline: 'Pellets belong in a pellet stove.',
    action: ['Leave them out of this fire, where they can smolder or flare.'],
    guideId: 'know-your-setup',
  },
  watch_fumes: {
    severity: 'medium',
    headline: 'Smoke carries carbon monoxide.',
    action: [
      {
        on: [...indoors, ...unknown],
        text: 'If smoke keeps coming in, an alarm sounds or anyone feels dizzy or sick, get everyone out and call emergency services.',
      },
      {
        on: outdoors,
        text: 'If an alarm sounds indoors or anyone feels dizzy or sick, get everyone out into clean air and call emergency services.',
      },
    ],
    guideId: 'carbon-monoxide',
    leadsTo: 'co_suspected',
  },
  watch_chimney: {
    severity: 'medium',
    headline: 'A racing fire can get out of control.',
    action: [
      {
        on: openFires,
        text: 'If the chimney roars or throws sparks, get everyone out and call the fire department.',
      },
      {
        on: stoves,
        text: 'If the chimney roars or any metal glows, get everyone out and call the fire department.',
      },
      {
        on: unknown,
        text: 'If a chimney roars, metal glows or the fire spreads, get everyone out and call the fire department.',
      },
    ],
    guideId: 'chimney-fires',
    leadsTo: 'chimney_fire',
  },
  watch_hopper: {
    severity: 'medium',
    headline: 'Fire can creep back into the hopper.',
    action: [
      'If the hopper smokes or any metal glows, press off, get everyone out and call the fire department.',
    ],
    guideId: 'pellet-stove',
    leadsTo: 'hopper_fire',
  },
  watch_spread: {
    severity: 'medium',
    headline: 'Sparks can carry a fire.',
    action: [
      'If anything around it catches, get everyone out of its path and call the fire department.',
    ],
    guideId: 'outdoor-fires',
    leadsTo: 'fire_escaped',
  },
  no_liquids: {
    severity: 'medium',
    headline: 'Never use gasoline, lighter fluid or alcohol.',
    action: ['A hidden ember can send flame back to your hand.'],
    guideId: null,
  },
  unreadable: {
    severity: 'high',
    headline: 'A warning came back that could not be read.',
    action: ['Look over the fire and all around it, then analyze again.'],
    guideId: null,
  },
} satisfies Record<string, Warning>;
