import Cloudy from 'lucide-static/icons/cloudy.svg';
import Gauge from 'lucide-static/icons/gauge.svg';
import Grid3x3 from 'lucide-static/icons/grid-3x3.svg';
import Hexagon from 'lucide-static/icons/hexagon.svg';
import Layers from 'lucide-static/icons/layers.svg';
import Power from 'lucide-static/icons/power.svg';
import Tent from 'lucide-static/icons/tent.svg';
import TriangleRight from 'lucide-static/icons/triangle-right.svg';
import type {Article} from './article';
import cleanStove from './clean-stove.md';
import coal from './coal.md';
import leanTo from './lean-to.md';
import logCabin from './log-cabin.md';
import pelletStove from './pellet-stove.md';
import smokyFireplace from './smoky-fireplace.md';
import teepee from './teepee.md';
import topDown from './top-down.md';

export const techniqueArticles = {
  'top-down': {
    id: 'top-down',
    section: 'techniques',
    title: 'Top-down',
    summary: 'The cleanest start indoors',
    icon: Layers,
    body: topDown,
    relatedIds: ['kindling', 'cold-flue', 'clean-stove'],
    sources:
      'Jøtul, US Environmental Protection Agency, US Stove, and chimney sweeps’ published advice.',
  },
  'log-cabin': {
    id: 'log-cabin',
    section: 'techniques',
    title: 'Log cabin',
    summary: 'Steady heat and even coals',
    icon: Grid3x3,
    body: logCabin,
    relatedIds: ['teepee', 'top-down', 'outdoor-fires'],
    sources:
      'Smokey Bear methods as relayed by others, and the fire code of Eastlake, Ohio.',
  },
  teepee: {
    id: 'teepee',
    section: 'techniques',
    title: 'Teepee',
    summary: 'Quick flames outdoors',
    icon: Tent,
    body: teepee,
    relatedIds: ['log-cabin', 'lean-to', 'outdoor-fires'],
    sources:
      'Smokey Bear methods as relayed by others, and the fire codes of Baltimore and of Eastlake, Ohio.',
  },
  'lean-to': {
    id: 'lean-to',
    section: 'techniques',
    title: 'Lean-to',
    summary: 'A sheltered start in a light breeze',
    icon: TriangleRight,
    body: leanTo,
    relatedIds: ['teepee', 'kindling', 'outdoor-fires'],
    sources:
      'Smokey Bear methods as relayed by others, and the fire rules of Apple Valley, Baltimore, Eastlake and Tipp City.',
  },
  'clean-stove': {
    id: 'clean-stove',
    section: 'techniques',
    title: 'Running a stove cleanly',
    summary: 'When to turn down and reload',
    icon: Gauge,
    body: cleanStove,
    relatedIds: ['top-down', 'damper-and-vents', 'dry-wood'],
    sources:
      'US Environmental Protection Agency, BurnRight, Condar, Firecat, Jøtul and Quadra-Fire.',
  },
  'pellet-stove': {
    id: 'pellet-stove',
    section: 'techniques',
    title: 'Starting a pellet stove',
    summary: 'From a clean pot to a steady flame',
    icon: Power,
    body: pelletStove,
    relatedIds: ['carbon-monoxide', 'putting-out', 'know-your-setup'],
    sources:
      'Manitouwadge Fire Department and Harman advice as relayed by others, and pellet stove dealers.',
  },
  coal: {
    id: 'coal',
    section: 'techniques',
    title: 'Burning coal',
    summary: 'A deep bed, with air from below',
    icon: Hexagon,
    body: coal,
    relatedIds: ['damper-and-vents', 'carbon-monoxide', 'putting-out'],
    sources:
      'Reading Stove Company, Guildford council, Contura, and Hitzer advice as relayed by a dealer.',
  },
  'smoky-fireplace': {
    id: 'smoky-fireplace',
    section: 'techniques',
    title: 'Curing a smoky fireplace',
    summary: 'What to do now, and why it happens',
    icon: Cloudy,
    body: smokyFireplace,
    relatedIds: ['cold-flue', 'dry-wood', 'carbon-monoxide'],
    sources:
      'US Environmental Protection Agency, woodheat.org, Osburn, Jøtul, and chimney sweeps’ published advice.',
  },
} satisfies Record<string, Article>;
