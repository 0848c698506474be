import ColdFlue from './cold-flue.svg';
import DamperAndVents from './damper-and-vents.svg';
import type {Drawing} from './drawing';
import DryWood from './dry-wood.svg';
import Kindling from './kindling.svg';
import KnowYourSetup from './know-your-setup.svg';
import StoringWood from './storing-wood.svg';

export const preparationDrawings = {
  'know-your-setup': {
    Artwork: KnowYourSetup,
    description:
      'A gas fireplace that looks like a wood one. It has fixed glass, molded logs with no ash, a burner under the logs, and a rating plate that names the fuel.',
    callouts: [
      {text: 'A gas fire often\nhas fixed glass', x: 138, y: 66},
      {text: 'Molded logs, no ash', x: 130, y: 109},
      {text: 'Gas burner', x: 138, y: 129},
      {text: 'The rating plate\nnames the fuel', x: 154, y: 156},
    ],
  },
  'damper-and-vents': {
    Artwork: DamperAndVents,
    description:
      'A stove from the front. The damper is in the pipe and is fully open. The top vent, above the door, feeds a wood fire. The bottom vent is for lighting and for coal.',
    callouts: [
      {text: 'Damper, if you have\none: fully open', x: 99, y: 36},
      {text: 'Top vent:\nair for wood', x: 131, y: 77},
      {text: 'Bottom vent: for\nlighting and coal', x: 131, y: 146},
    ],
  },
  'dry-wood': {
    Artwork: DryWood,
    description:
      'Two log ends over a moisture scale. Dry wood, under 20%, is cracked, light and sounds hollow. Fresh wood, about 50%, is smooth and heavy, and hisses.',
    captions: [
      {text: 'Dry: cracked, light,\nsounds hollow', x: 82, y: 114},
      {text: 'Wet: smooth, heavy,\nhisses in the fire', x: 236, y: 114},
      {text: 'Ready', x: 42, y: 166},
      {text: '20% moisture', x: 136, y: 166},
      {text: 'Fresh cut: 50%', x: 263, y: 166},
    ],
  },
  'storing-wood': {
    Artwork: StoringWood,
    description:
      'Split wood stacked on a rack off the ground. A roof covers only the top, and wind blows through the open sides.',
    callouts: [
      {text: 'Cover only the top', x: 176, y: 38},
      {text: 'Sides open\nto the wind', x: 171, y: 73},
      {text: 'Split, then stack', x: 154, y: 111},
      {text: 'Off the ground', x: 158, y: 161},
    ],
  },
  kindling: {
    Artwork: Kindling,
    description:
      'Four sizes of fuel, each lighting the next: tinder or a starter, kindling as thick as a finger, splits as thick as a wrist, then logs.',
    captions: [
      {text: 'Each size lights the next', x: 112, y: 26},
      {text: 'Tinder or\na starter', x: 44, y: 148},
      {text: 'Kindling,\nfinger thick', x: 121, y: 148},
      {text: 'Splits,\nwrist thick', x: 201, y: 148},
      {text: 'Full-size\nlogs', x: 279, y: 148},
    ],
  },
  'cold-flue': {
    Artwork: ColdFlue,
    description:
      'A fireplace from the side. A lit roll of newspaper is held just under the open damper, and its heat pushes a plug of cold air up the flue.',
    callouts: [
      {text: 'Cold air plugs\nthe flue', x: 78, y: 30},
      {text: 'Heat lifts it, past\nthe open damper', x: 79, y: 72},
      {text: 'A lit roll of\nnewspaper', x: 121, y: 140},
    ],
  },
} satisfies Record<string, Drawing>;
