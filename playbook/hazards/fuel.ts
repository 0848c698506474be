import {
  chimneyed,
  indoors,
  openFires,
  outdoors,
  pellet,
  stoves,
  unknown,
  woodFires,
} from '../hearth';
import type {Hazard} from './hazard';

export const fuelHazards = {
  liquid_fuel: {
    sign: 'gasoline, lighter fluid, an aerosol or a gas cylinder near the fire',
    severity: 'high',
    headline: 'A flammable liquid or gas is too close.',
    check: 'Check whether a flammable liquid or gas is nearby.',
    action: [
      {
        lit: true,
        text: 'Move it far away now. If it is hot or leaking, get clear and call the fire department.',
      },
      {lit: false, text: 'Move it far away before you light.'},
      'Never use it to start or revive a fire.',
    ],
    guideId: 'kindling',
  },
  trash_fuel: {
    sign: 'painted or treated wood, plywood, plastic or trash used as fuel',
    severity: 'high',
    headline: 'This fuel gives off toxic smoke.',
    check: 'Check whether any fuel is painted, treated, glued or plastic.',
    action: [
      {
        lit: true,
        text: 'Add no more, leave what is burning where it is, and keep out of the smoke.',
      },
      {
        lit: false,
        text: 'Keep trash and painted, treated or glued wood out of the fire.',
      },
    ],
    guideId: 'dry-wood',
  },
  unvented: {
    sign: 'barbecue charcoal, a grill or a fire pit used inside a room, garage or tent',
    severity: 'high',
    rulesOutFire: true,
    headline: 'Burning this inside makes deadly carbon monoxide.',
    check: 'Check whether charcoal or an outdoor burner is being used inside.',
    action: [
      {
        lit: true,
        text: 'Get everyone into fresh air and call emergency services.',
      },
      {lit: false, text: 'Use it only in the open air.'},
    ],
    guideId: 'carbon-monoxide',
    leadsTo: 'co_suspected',
  },
  ash_stored: {
    sign: 'ash kept in a bag, box or plastic bucket, or on a wooden floor',
    severity: 'high',
    headline: 'Ash kept like this can start a fire.',
    check: 'Check whether ash is kept indoors or in something that can burn.',
    action: [
      'Move it to a lidded metal can outdoors, {10 ft|3.1 m} from any building. Embers last four days.',
    ],
    guideId: 'putting-out',
  },
  overloaded: {
    sign: 'a firebox crammed to the top, or an outdoor pile above waist height',
    severity: 'medium',
    headline: 'There is too much fuel.',
    check: 'Check whether there is too much fuel.',
    action: [
      {
        on: [...chimneyed, ...outdoors, ...unknown],
        lit: true,
        text: 'Add no more, and stay while it burns down.',
      },
      {
        on: stoves,
        lit: false,
        text: 'Keep the load below the top of the firebrick.',
      },
      {
        on: openFires,
        lit: false,
        text: 'Use no more than sits inside the grate.',
      },
      {
        on: outdoors,
        lit: false,
        text: 'Keep the pile under {3 ft|0.9 m} wide and {2 ft|0.6 m} high.',
      },
      {
        on: pellet,
        text: 'With the stove off and cold, empty the burn pot before you start it again.',
      },
    ],
    guideId: null,
  },
  wax_log: {
    sign: 'a wrapped or wax firelog in or beside a closed stove',
    severity: 'medium',
    headline: 'Wax firelogs can overheat a closed stove.',
    check: 'Check whether the firelogs contain wax.',
    action: [
      {
        on: stoves,
        lit: true,
        text: 'Add no more, don’t poke it, and stay until it has burned away.',
      },
      {
        on: stoves,
        lit: false,
        text: 'Leave them out, and burn plain, dry wood.',
      },
    ],
    guideId: 'dry-wood',
  },
  wet_wood: {
    sign: 'logs that are green, soaked or moldy',
    severity: 'medium',
    headline: 'The wood looks wet.',
    check: 'Check whether the wood is wet: heavy, with no cracks at the ends.',
    action: [
      {
        on: [...woodFires, ...unknown],
        text: 'Use wood under 20% moisture instead.',
      },
      {on: indoors, text: 'Damp fuel smokes, and coats the flue with tar.'},
    ],
    guideId: 'dry-wood',
  },
} satisfies Record<string, Hazard>;
