import AlarmSmoke from 'lucide-static/icons/alarm-smoke.svg';
import Ruler from 'lucide-static/icons/ruler.svg';
import Shovel from 'lucide-static/icons/shovel.svg';
import Siren from 'lucide-static/icons/siren.svg';
import Trees from 'lucide-static/icons/trees.svg';
import type {Article} from './article';
import carbonMonoxide from './carbon-monoxide.md';
import chimneyFires from './chimney-fires.md';
import clearances from './clearances.md';
import outdoorFires from './outdoor-fires.md';
import puttingOut from './putting-out.md';

export const safetyArticles = {
  'carbon-monoxide': {
    id: 'carbon-monoxide',
    section: 'safety',
    title: 'Carbon monoxide',
    summary: 'The symptoms, and where alarms go',
    icon: AlarmSmoke,
    body: carbonMonoxide,
    relatedIds: ['damper-and-vents', 'smoky-fireplace', 'putting-out'],
    sources:
      'West Fargo Fire, Napoleon, and US Centers for Disease Control and Prevention and Consumer Product Safety Commission advice as relayed by others.',
  },
  'chimney-fires': {
    id: 'chimney-fires',
    section: 'safety',
    title: 'Chimney fires and creosote',
    summary: 'The signs, and what to do',
    icon: Siren,
    body: chimneyFires,
    relatedIds: ['clean-stove', 'dry-wood', 'carbon-monoxide'],
    sources:
      'Comox Fire Rescue, Cornwall Fire and Rescue, Quadra-Fire, and Chimney Safety Institute of America advice as relayed by a sweep.',
  },
  clearances: {
    id: 'clearances',
    section: 'safety',
    title: 'Clearances and what never to burn',
    summary: 'How far is far enough',
    icon: Ruler,
    body: clearances,
    relatedIds: ['know-your-setup', 'outdoor-fires', 'chimney-fires'],
    sources:
      'Raleigh Fire, Vogelzang, and summaries of National Fire Protection Association, International Residential Code and CSA standards.',
  },
  'outdoor-fires': {
    id: 'outdoor-fires',
    section: 'safety',
    title: 'Outdoor fires',
    summary: 'Bans, wind, distance and water',
    icon: Trees,
    body: outdoorFires,
    relatedIds: ['putting-out', 'teepee', 'log-cabin'],
    sources:
      'Smokey Bear, US Forest Service, New York Department of Environmental Conservation, US city fire codes, and the UK National Health Service.',
  },
  'putting-out': {
    id: 'putting-out',
    section: 'safety',
    title: 'Putting out and ash',
    summary: 'Embers can live for four days',
    icon: Shovel,
    body: puttingOut,
    relatedIds: ['carbon-monoxide', 'outdoor-fires', 'damper-and-vents'],
    sources:
      'Smokey Bear, US Forest Service, Frederick County Fire and Rescue, and US Fire Administration advice as relayed by others.',
  },
} satisfies Record<string, Article>;
