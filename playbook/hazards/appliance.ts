import {
  chimneyed,
  coalFires,
  indoors,
  indoorWoodFires,
  openFires,
  outdoors,
  pellet,
  stoves,
  unknown,
  woodStoves,
} from '../hearth';
import {stopTheFire, type Hazard} from './hazard';

const withDoor = [...stoves, ...pellet];
const withFlue = [...indoors, ...unknown];

export const applianceHazards = {
  damper_shut: {
    sign: 'the damper plate is visibly shut',
    severity: 'high',
    severityUnlit: 'medium',
    headline: 'The damper is shut.',
    check: 'Check whether the damper is shut.',
    action: [
      {
        on: [...chimneyed, ...unknown],
        lit: true,
        text: 'Open it fully now, wearing a heatproof glove. If you can’t, get everyone out and call the fire department.',
      },
      {
        on: [...chimneyed, ...unknown],
        lit: false,
        text: 'Open it fully before you light.',
      },
    ],
    guideId: 'damper-and-vents',
  },
  smoke_spill: {
    sign: 'smoke is rolling into a room',
    severity: 'high',
    headline: 'Smoke is coming into the room.',
    check: 'Check whether smoke is coming into the room.',
    action: [
      {
        on: [...chimneyed, ...unknown],
        text: 'Add no fuel, and open any damper and a nearby window.',
      },
      {on: pellet, text: 'Press off, leave it plugged in, and open a window.'},
      {on: outdoors, text: 'Put the fire out, then air the room.'},
      'If it keeps coming or anyone feels ill, get out and call emergency services.',
    ],
    guideId: 'smoky-fireplace',
    leadsTo: 'co_suspected',
  },
  flue_blocked: {
    sign: 'a nest, debris, a draft plug or a clogged cap in the flue',
    severity: 'high',
    rulesOutFire: true,
    headline: 'The flue is blocked.',
    check:
      'Check whether the flue is blocked: debris falls, or smoke won’t go up it.',
    action: [
      ...stopTheFire,
      'Have a chimney sweep clear it before the next fire.',
    ],
    guideId: 'carbon-monoxide',
    leadsTo: 'co_suspected',
  },
  pipe_damaged: {
    sign: 'a stovepipe that is loose, holed, rusted through or missing',
    severity: 'high',
    rulesOutFire: true,
    headline: 'The flue pipe can leak fumes and sparks.',
    check: 'Check whether the flue pipe is loose, holed or rusted through.',
    action: [
      ...stopTheFire,
      'Have an installer repair it before the next fire.',
    ],
    guideId: 'carbon-monoxide',
  },
  cracked: {
    sign: 'cracked door glass, a split stove body or a broken firebox wall',
    severity: 'high',
    rulesOutFire: true,
    headline: 'The glass or firebox is cracked.',
    check: 'Check whether the glass or firebox is cracked.',
    action: [...stopTheFire, 'Have it repaired before the next fire.'],
    guideId: null,
  },
  ash_door_open: {
    sign: 'the ash door under a stove’s firebox is open',
    severity: 'high',
    severityUnlit: 'medium',
    headline: 'The ash door is open.',
    check: 'Check whether the ash door is open.',
    action: [
      {lit: true, text: 'Shut it now, wearing a heatproof glove.'},
      {lit: false, text: 'Latch it before you light.'},
      'Air from there can overheat a fire in minutes.',
    ],
    guideId: 'damper-and-vents',
  },
  maybe_gas: {
    sign: 'it could be a gas fire: a burner pipe, key valve, molded logs or no ash',
    severity: 'medium',
    headline: 'This could be a gas or electric fire.',
    check: 'Check whether this is a gas or electric fire.',
    action: [
      'Burn nothing in it unless its rating plate or a chimney sweep confirms the fuel.',
      {
        on: [...openFires, ...unknown],
        text: 'Over gas logs, keep the damper fully open.',
      },
    ],
    guideId: 'know-your-setup',
  },
  disused: {
    sign: 'a fireplace that looks decorative or long unused: candles, paint or boards inside',
    severity: 'medium',
    rulesOutFire: true,
    headline: 'This hearth looks out of use.',
    check: 'Check whether this hearth has been out of use.',
    action: [
      {
        on: withFlue,
        text: 'Have a chimney sweep inspect it before any fire. The flue may be capped, and an old back boiler can explode.',
      },
    ],
    guideId: 'know-your-setup',
  },
  no_screen: {
    sign: 'an open fireplace burns with no spark screen',
    severity: 'medium',
    severityUnlit: 'low',
    headline: 'No spark screen is in place.',
    check: 'Check whether the spark screen is missing.',
    action: [
      {
        on: openFires,
        text: 'Keep one across the opening while the fire burns.',
      },
    ],
    guideId: 'clearances',
  },
  door_open: {
    sign: 'a stove burns with its loading door open',
    severity: 'medium',
    headline: 'The stove door is open.',
    check: 'Check whether the stove door is open.',
    action: [
      {
        on: stoves,
        lit: true,
        text: 'Latch it as soon as the fire has caught, and stay until you have.',
      },
      {on: pellet, lit: true, text: 'Latch it now.'},
    ],
    guideId: null,
  },
  tar: {
    sign: 'thick, shiny or dripping black deposits in the firebox or on the pipe',
    severity: 'medium',
    rulesOutFire: true,
    headline: 'Tar has built up, and can fuel a chimney fire.',
    check: 'Check whether the black deposits are thick, shiny or sticky.',
    action: [{on: withFlue, text: 'Have the flue swept before the next fire.'}],
    guideId: 'chimney-fires',
  },
  soot_stain: {
    sign: 'soot on the wall or mantel above the opening',
    severity: 'medium',
    headline: 'Soot marks show that smoke has been escaping.',
    check: 'Check whether the marks above the opening are soot.',
    action: [
      {
        on: withFlue,
        text: 'Ask a chimney sweep to find out why, and test your CO alarm.',
      },
    ],
    guideId: 'smoky-fireplace',
  },
  worn_gasket: {
    sign: 'the rope seal of a stove door is frayed or hanging',
    severity: 'medium',
    rulesOutFire: true,
    headline: 'The door seal is worn.',
    check: 'Check whether the door’s rope seal is frayed or loose.',
    action: [{on: withDoor, text: 'Replace it before the next fire.'}],
    guideId: null,
  },
  deep_ash: {
    sign: 'ash is heaped up to the grate or door',
    severity: 'low',
    headline: 'The ash is deep.',
    check: 'Check whether ash is blocking the air.',
    action: [
      {
        on: indoorWoodFires,
        text: 'Clear all but {1 in|2.5 cm} once it is cold.',
      },
      {
        on: [...coalFires, ...pellet, ...outdoors],
        text: 'Clear it out once it is cold.',
      },
      'Keep ash outdoors in a lidded metal can.',
    ],
    guideId: 'putting-out',
  },
  black_glass: {
    sign: 'the door glass is brown or black with soot',
    severity: 'low',
    headline: 'Sooty glass points to a cool, smoky burn.',
    check: 'Check whether the glass is sooting up.',
    action: [
      {on: woodStoves, text: 'Burn drier wood, and give it more air.'},
      {on: ['coal_stove'], text: 'Leave the top vent slightly open.'},
      {on: pellet, text: 'Clean the burn pot once the stove is cold.'},
    ],
    guideId: 'clean-stove',
  },
} satisfies Record<string, Hazard>;
