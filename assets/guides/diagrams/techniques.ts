import CleanStove from './clean-stove.svg';
import Coal from './coal.svg';
import type {Drawing} from './drawing';
import LeanTo from './lean-to.svg';
import LogCabin from './log-cabin.svg';
import PelletStove from './pellet-stove.svg';
import SmokyFireplace from './smoky-fireplace.svg';
import Teepee from './teepee.svg';
import TopDown from './top-down.svg';

export const techniqueDrawings = {
  'top-down': {
    Artwork: TopDown,
    description:
      'A top-down stack: the largest logs at the bottom, small splits crossed over them, then fine kindling, and a lit starter on top.',
    callouts: [
      {text: 'Light the starter', x: 120, y: 42},
      {text: 'Fine kindling', x: 136, y: 71},
      {text: 'Small splits, crossed', x: 164, y: 110},
      {text: 'Largest logs', x: 171, y: 145},
    ],
  },
  'log-cabin': {
    Artwork: LogCabin,
    description:
      'A log cabin: pairs of logs stacked at right angles, with gaps for air and the finest pieces on top. Tinder and kindling are lit in the middle.',
    callouts: [
      {text: 'Finest pieces on top', x: 142, y: 40},
      {text: 'Layers cross at\nright angles', x: 148, y: 71},
      {text: 'Gaps let air in', x: 120, y: 105},
      {text: 'Light the tinder\nin the middle', x: 126, y: 158},
    ],
  },
  teepee: {
    Artwork: Teepee,
    description:
      'A teepee: a cone of kindling stands around the tinder, with a gap left for lighting. Small splits lean on the outside.',
    callouts: [
      {text: 'Kindling in a cone', x: 116, y: 38},
      {text: 'Small splits outside', x: 140, y: 84},
      {text: 'A gap to light it', x: 108, y: 114},
      {text: 'Tinder', x: 112, y: 157},
    ],
  },
  'lean-to': {
    Artwork: LeanTo,
    description:
      'A lean-to: a thick log lies across the breeze, with tinder on its sheltered side. Kindling and thin splits lean on the log as a roof.',
    callouts: [
      {text: 'A thick log turns\nthe breeze aside', x: 108, y: 30},
      {text: 'Kindling and splits\nlean on it as a roof', x: 108, y: 95},
      {text: 'Tinder on the\nsheltered side', x: 122, y: 156},
    ],
  },
  'clean-stove': {
    Artwork: CleanStove,
    description:
      'A thermometer on single-wall pipe, {12 in|30 cm} or more above the stove. Under {230 °F|110 °C} is too cool, over {475 °F|245 °C} is too hot, and between them is a clean burn.',
    captions: [
      {text: 'Clean burn\n{230–475 °F|110–245 °C}', x: 164, y: 27},
      {text: 'Too cool:\ntar builds up', x: 50, y: 108},
      {text: 'Too hot:\nturn it down', x: 278, y: 108},
      {
        text: 'Measured on single-wall pipe,\n{12 in|30 cm} or more above the stove',
        x: 164,
        y: 160,
      },
    ],
  },
  'pellet-stove': {
    Artwork: PelletStove,
    description:
      'Inside a pellet stove. Pellets go in the hopper, under a shut lid. An auger feeds them to a clean burn pot, and a fan sets the air.',
    callouts: [
      {text: 'Lid shut', x: 165, y: 20},
      {text: 'Pellets go in the\nhopper only', x: 156, y: 50},
      {text: 'Feed auger', x: 134, y: 96},
      {text: 'Clean burn pot', x: 81, y: 121},
      {text: 'The fan sets the air', x: 153, y: 145},
    ],
  },
  coal: {
    Artwork: Coal,
    description:
      'Inside a coal stove. A deep, even bed of coal sits on a grate with one glowing patch uncovered. Air comes from the bottom vent, over an ash pan that is kept low.',
    callouts: [
      {text: 'Leave a patch\nglowing', x: 140, y: 58},
      {text: 'A deep, even bed', x: 140, y: 91},
      {text: 'Grate clear of ash', x: 146, y: 112},
      {text: 'Air from below', x: 175, y: 133},
    ],
  },
  'smoky-fireplace': {
    Artwork: SmokyFireplace,
    description:
      'Two fireplaces from the side. With the fire at the front, smoke misses the flue and enters the room. With the fire at the back, room air carries the smoke up the flue.',
    captions: [
      {text: 'Too far forward:\nsmoke spills out', x: 84, y: 161},
      {text: 'At the back wall:\nsmoke finds the flue', x: 244, y: 161},
    ],
  },
} satisfies Record<string, Drawing>;
