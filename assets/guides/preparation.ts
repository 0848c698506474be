import Droplets from 'lucide-static/icons/droplets.svg';
import FlameKindling from 'lucide-static/icons/flame-kindling.svg';
import ScanSearch from 'lucide-static/icons/scan-search.svg';
import ThermometerSnowflake from 'lucide-static/icons/thermometer-snowflake.svg';
import Warehouse from 'lucide-static/icons/warehouse.svg';
import Wind from 'lucide-static/icons/wind.svg';
import type {Article} from './article';
import coldFlue from './cold-flue.md';
import damperAndVents from './damper-and-vents.md';
import dryWood from './dry-wood.md';
import kindling from './kindling.md';
import knowYourSetup from './know-your-setup.md';
import storingWood from './storing-wood.md';

export const preparationArticles = {
  'know-your-setup': {
    id: 'know-your-setup',
    section: 'preparation',
    title: 'Know your setup',
    summary: 'What you have, and whether it is gas',
    icon: ScanSearch,
    body: knowYourSetup,
    relatedIds: ['damper-and-vents', 'clearances', 'carbon-monoxide'],
    sources:
      'City of Las Vegas, US Consumer Product Safety Commission, US Environmental Protection Agency, and the UK Health and Safety Executive.',
  },
  'damper-and-vents': {
    id: 'damper-and-vents',
    section: 'preparation',
    title: 'Find your damper and vents',
    summary: 'What each lever does',
    icon: Wind,
    body: damperAndVents,
    relatedIds: ['cold-flue', 'clean-stove', 'carbon-monoxide'],
    sources:
      'Jøtul, Dovre and Aduro manuals, hearth.com, and US Consumer Product Safety Commission advice as relayed by others.',
  },
  'dry-wood': {
    id: 'dry-wood',
    section: 'preparation',
    title: 'Is your wood dry enough?',
    summary: 'Four checks, no meter needed',
    icon: Droplets,
    body: dryWood,
    relatedIds: ['storing-wood', 'kindling', 'chimney-fires'],
    sources:
      'US Environmental Protection Agency, Clearview Stoves, Contura, Drolet and Jøtul.',
  },
  'storing-wood': {
    id: 'storing-wood',
    section: 'preparation',
    title: 'Storing wood',
    summary: 'Stack it so that it dries',
    icon: Warehouse,
    body: storingWood,
    relatedIds: ['dry-wood', 'kindling', 'clearances'],
    sources:
      'US Environmental Protection Agency, Contura, Polar Furnace and RAIS.',
  },
  kindling: {
    id: 'kindling',
    section: 'preparation',
    title: 'Tinder, kindling and starters',
    summary: 'What to light, and how much',
    icon: FlameKindling,
    body: kindling,
    relatedIds: ['top-down', 'dry-wood', 'clearances'],
    sources:
      'US Environmental Protection Agency, Smokey Bear, Contura, Drolet and Jøtul.',
  },
  'cold-flue': {
    id: 'cold-flue',
    section: 'preparation',
    title: 'Check the draft, warm the flue',
    summary: 'Get cold air moving upward',
    icon: ThermometerSnowflake,
    body: coldFlue,
    relatedIds: ['smoky-fireplace', 'damper-and-vents', 'top-down'],
    sources:
      'woodheat.org, Osburn and Temp-Cast manuals, and chimney sweeps’ published advice.',
  },
} satisfies Record<string, Article>;
