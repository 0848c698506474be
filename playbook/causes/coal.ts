import type {Line} from '../lines';
import type {Cause} from './cause';

const airFromBelow: Line = {
  on: ['coal_stove'],
  text: 'Open the bottom vent, and keep the ash door shut.',
};

export const coalCauses = {
  cool_base: {
    title: 'The coal has no hot base',
    question:
      'Did the coal go on before there was a glowing bed of wood embers?',
    fixes: [
      airFromBelow,
      'If it has gone out, start again with plenty of kindling, and never with charcoal.',
      'Add a few lumps only once the wood glows, then build up in thin layers.',
      {
        on: ['coal_grate'],
        text: 'Use coal sold for open fires: anthracite needs more air from below.',
      },
    ],
    guideId: 'coal',
  },
  coal_smothered: {
    sign: 'fresh black coal covers the whole fire',
    title: 'Too much coal went on too soon',
    question: 'Did it fade just after you added coal?',
    fixes: [
      airFromBelow,
      {
        on: ['coal_stove'],
        text: 'Wait a few minutes, then open the door slowly, from one side.',
      },
      'With a poker, uncover a glowing patch.',
      'Add coal in thin layers, each once the last one glows.',
    ],
    guideId: 'coal',
  },
  grate_clogged: {
    sign: 'a dull coal fire sits in gray ash',
    title: 'Ash is blocking the grate',
    question: 'Is the grate packed with ash, or the ash pan full?',
    fixes: [
      airFromBelow,
      {
        on: ['coal_stove'],
        text: 'Wait for the fire to brighten, then shake the grate gently.',
      },
      {
        on: ['coal_grate'],
        text: 'Poke the ash through the bars, gently and from below.',
      },
      'Empty the ash pan daily, into a lidded metal can outdoors.',
    ],
    guideId: 'coal',
  },
  thin_bed: {
    title: 'The coal bed is too thin',
    question: 'Can you see the grate through the coal?',
    fixes: [
      airFromBelow,
      'Add a thin layer of coal, and don’t shake or poke it.',
      'Build up in layers to an even bed, about {4 in|10 cm} deep.',
    ],
    guideId: 'coal',
  },
  not_for_coal: {
    title: 'This hearth is not built for coal',
    question: 'Does the coal lie on a solid floor, with no grate under it?',
    fixes: [
      'Add no more coal, and let it die with any damper fully open.',
      'Burn only the fuel that the rating plate or manual names.',
    ],
    guideId: 'coal',
  },
  coal_heaped: {
    title: 'There is too much on the grate',
    question: 'Is fuel heaped above the bars, or mixed with wood?',
    fixes: [
      'Add nothing until it has burned down.',
      'Keep the damper fully open and the screen in place.',
      'Then add only coal, a little at a time.',
    ],
    guideId: 'coal',
  },
} satisfies Record<string, Cause>;
