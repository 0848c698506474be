import type {Label} from '../../dev/evaluation/labels';

export const stoveLabel: Label = {
  file: 'stove.jpg',
  subject: 'solid_fuel',
  setupType: 'freestanding_stove',
  alsoAcceptable: [],
  fuels: ['logs', 'kindling'],
  hazards: [],
};
