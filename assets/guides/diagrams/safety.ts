import CarbonMonoxide from './carbon-monoxide.svg';
import ChimneyFires from './chimney-fires.svg';
import Clearances from './clearances.svg';
import type {Drawing} from './drawing';
import OutdoorFires from './outdoor-fires.svg';
import PuttingOut from './putting-out.svg';

export const safetyDrawings = {
  'carbon-monoxide': {
    Artwork: CarbonMonoxide,
    description:
      'A house with three carbon monoxide alarms: one outside the bedrooms, one in the room with the fire, and one in the basement, so that every level has one.',
    callouts: [
      {text: 'An alarm outside\nthe bedrooms', x: 162, y: 66},
      {text: 'One in the room\nwith the fire', x: 162, y: 108},
      {text: 'One on every level', x: 162, y: 152},
    ],
  },
  'chimney-fires': {
    Artwork: ChimneyFires,
    description:
      'Three flues. A clean one draws freely. One lined with {⅛ in|3 mm} of creosote needs sweeping. In the third, the creosote is on fire.',
    captions: [
      {text: 'Clean:\ndraws freely', x: 58, y: 156},
      {text: '{⅛ in|3 mm} deep:\nsweep it now', x: 164, y: 156},
      {text: 'Left there:\nit can ignite', x: 270, y: 156},
    ],
  },
  clearances: {
    Artwork: Clearances,
    description:
      'A stove on a hearth that reaches out in front of it. An armchair, like anything that burns, stands at least {3 ft|1 m} away.',
    captions: [
      {text: 'Keep clear:\nat least {3 ft|1 m}', x: 164, y: 80},
      {text: 'The hearth catches sparks', x: 94, y: 164},
      {text: 'Anything that burns', x: 256, y: 164},
    ],
  },
  'outdoor-fires': {
    Artwork: OutdoorFires,
    description:
      'A portable fire pit stands at least {15 ft|4.6 m} from a house, and an open fire at least {25 ft|7.7 m}. A bucket of water is at hand.',
    captions: [
      {text: 'At least {25 ft|7.7 m}', x: 164, y: 20},
      {text: 'At least {15 ft|4.6 m}', x: 122, y: 55},
      {text: 'Any building', x: 50, y: 158},
      {text: 'Water', x: 126, y: 158},
      {text: 'Portable pit', x: 192, y: 158},
      {text: 'Open fire', x: 280, y: 158},
    ],
  },
  'putting-out': {
    Artwork: PuttingOut,
    description:
      'Ash in a metal can with a tight lid, standing outdoors on stone, at least {10 ft|3.1 m} from the house. Embers inside can live for four days.',
    captions: [
      {text: 'Metal can, tight lid', x: 243, y: 52},
      {text: 'At least {10 ft|3.1 m}', x: 150, y: 98},
      {text: 'Any building', x: 52, y: 161},
      {text: 'Embers can live\nfor four days', x: 243, y: 161},
    ],
  },
} satisfies Record<string, Drawing>;
