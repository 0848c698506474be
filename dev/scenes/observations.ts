import type {Mode} from '../../models/enums';
import type {AnalysisRequest} from '../../models/request';
import type {Observation} from '../../playbook';
import type {SceneId} from './catalog';

/** What a model would see in a drawing, and what it would say in each mode. */
type Sight = Omit<Observation, 'summary'> & {summaries: Record<Mode, string>};

const hearth = {subject: 'solid_fuel' as const, hazards: [], causes: []};

const noWoodHearth = {
  setupType: 'unknown' as const,
  setupConfidence: 0,
  fuels: [],
  method: 'other' as const,
  hazards: [],
  causes: [],
};

const sights: Record<SceneId, Sight> = {
  'cold-stove': {
    ...hearth,
    setupType: 'freestanding_stove',
    setupConfidence: 0.94,
    fuels: ['logs', 'kindling'],
    fire: 'unlit',
    method: 'top_down',
    summaries: {
      setup:
        'The three logs on the hearth fit side by side, and the pail holds plenty of kindling. A fire lit from the top warms a cold flue fastest.',
      diagnose:
        'The firebox is dark, with only a thin bed of ash. A photo of the fire while it struggles would show more.',
    },
  },
  'lit-stove': {
    ...hearth,
    setupType: 'freestanding_stove',
    setupConfidence: 0.96,
    fuels: ['logs'],
    fire: 'burning',
    method: 'top_down',
    causes: ['air_high'],
    summaries: {
      setup:
        'Three logs burn brightly behind clear glass, and there are plenty of splits in the alcoves for the next fire.',
      diagnose:
        'The glass is clear, and bright flames reach the top of the firebox.',
    },
  },
  fireplace: {
    ...hearth,
    setupType: 'open_fireplace',
    setupConfidence: 0.97,
    fuels: ['logs'],
    fire: 'burning',
    method: 'log_cabin',
    hazards: [
      {
        code: 'no_screen',
        certainty: 'clear',
        seen: 'Nothing stands between the fire and the room',
      },
    ],
    summaries: {
      setup:
        'The fire draws well under the stone arch. The grate is wide enough for a log cabin of the splits on the left.',
      diagnose:
        'The flames are tall and bright, and the arch above them is free of soot.',
    },
  },
  insert: {
    ...hearth,
    setupType: 'insert',
    setupConfidence: 0.89,
    fuels: ['logs', 'kindling'],
    fire: 'burning',
    method: 'top_down',
    causes: ['air_high'],
    summaries: {
      setup:
        'The firebox is wide and low, so lay the logs from side to side. The pail has enough kindling for the next fire.',
      diagnose:
        'Strong flames spread across the firebox, and the glass is clear.',
    },
  },
  'pellet-stove': {
    ...hearth,
    setupType: 'pellet_stove',
    setupConfidence: 0.95,
    fuels: ['pellets'],
    fire: 'burning',
    method: 'pellet_startup',
    summaries: {
      setup:
        'The hopper lid, control panel and small burn pot mark this as a pellet stove. There are spare pellets in the pail.',
      diagnose:
        'One tall flame rises from the burn pot, and no pellets are heaped in it.',
    },
  },
  'fire-pit': {
    ...hearth,
    setupType: 'fire_pit',
    setupConfidence: 0.96,
    fuels: ['logs'],
    fire: 'burning',
    method: 'log_cabin',
    summaries: {
      setup:
        'The stone pit stands on open paving, with the chairs well back. A log cabin would give a lower, longer fire to sit around.',
      diagnose:
        'The flames rise straight up from the pit, with hardly any smoke.',
    },
  },
  campsite: {
    ...hearth,
    setupType: 'outdoor_area',
    setupConfidence: 0.88,
    fuels: ['logs', 'kindling'],
    fire: 'unlit',
    method: 'teepee',
    summaries: {
      setup:
        'The stone ring is on bare sand, away from the trees. Your teepee has the right shape, so keep the three spare logs for later.',
      diagnose: 'The wood is stacked in the ring, but nothing is burning yet.',
    },
  },
  'smoky-fireplace': {
    ...hearth,
    setupType: 'open_fireplace',
    setupConfidence: 0.91,
    fuels: ['logs', 'paper'],
    fire: 'burning',
    method: 'top_down',
    hazards: [
      {
        code: 'items_close',
        certainty: 'clear',
        seen: 'A basket of newspapers beside the flames',
      },
      {
        code: 'smoke_spill',
        certainty: 'clear',
        seen: 'Smoke rising past the mantel',
      },
      {code: 'no_screen', certainty: 'clear', seen: 'The opening is uncovered'},
    ],
    causes: ['fire_forward', 'big_opening'],
    summaries: {
      setup:
        'The grate stands at the very front of the opening. Build the next fire against the back wall.',
      diagnose:
        'The logs are at the front edge of the opening, where smoke misses the flue. The soot above shows that it has happened before.',
    },
  },
  'gas-fire': {
    ...noWoodHearth,
    subject: 'gas_or_electric',
    fire: 'burning',
    summaries: {
      setup:
        'An even row of blue jets burns over glass beads, with no wood or ash.',
      diagnose: 'The flames come from an even row of blue jets, not from wood.',
    },
  },
  armchair: {
    ...noWoodHearth,
    subject: 'no_hearth',
    fire: 'unlit',
    summaries: {
      setup: 'The photo shows an armchair, a lamp and a bookcase.',
      diagnose: 'The photo shows an armchair and a lamp, but no fire.',
    },
  },
};

export function observeScene(
  id: SceneId,
  {mode, symptoms}: AnalysisRequest,
): Observation {
  const {summaries, causes, ...sight} = sights[id];
  // A healthy fire's big flames are a cause only once the user has a complaint.
  const hasTrouble = symptoms.length > 0 || sight.hazards.length > 0;
  return {
    ...sight,
    causes: mode === 'diagnose' && hasTrouble ? causes : [],
    summary: summaries[mode],
  };
}
