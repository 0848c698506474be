import type {Symptom} from '../../models/enums';
import type {Hearth} from '../hearth';
import type {CauseCode} from '.';

type Order = Record<Symptom, CauseCode[]>;

const weakOpenFire: CauseCode[] = [
  'damper_shut',
  'cold_flue',
  'house_suction',
  'mild_weather',
  'downdraft',
  'poor_chimney',
];

const weakStove: CauseCode[] = [
  'cold_flue',
  'house_suction',
  'air_low',
  'damper_shut',
  'mild_weather',
  'downdraft',
  'poor_chimney',
];

const smokyOpenFire: CauseCode[] = [
  'damper_shut',
  'cold_flue',
  'house_suction',
  'fire_forward',
  'wet_wood',
  'downdraft',
  'fading_draft',
  'second_flue',
  'mild_weather',
  'big_opening',
];

const smokyStove: CauseCode[] = [
  'cold_flue',
  'house_suction',
  'damper_shut',
  'back_puffing',
  'door_rush',
  'wet_wood',
  'downdraft',
  'fading_draft',
  'second_flue',
  'mild_weather',
  'poor_chimney',
];

function withoutWood(codes: CauseCode[]): CauseCode[] {
  return codes.filter(code => code !== 'wet_wood');
}

const woodStove: Order = {
  smoke_into_room: smokyStove,
  wont_catch: [
    'wet_wood',
    'no_kindling',
    'air_low',
    'packed_tight',
    'cold_flue',
    'house_suction',
    'poor_chimney',
  ],
  burns_too_fast: [
    'air_high',
    'small_wood',
    'hot_reload',
    'air_leak',
    'strong_draft',
  ],
  smoldering: [
    'air_low',
    'wet_wood',
    'lone_log',
    'packed_tight',
    'catalyst',
    'house_suction',
    'poor_chimney',
  ],
  weak_draw: weakStove,
};

/** The causes of each symptom, likeliest first. A blocked flue is asked about before them all. */
export const causeOrder: Record<Exclude<Hearth, 'unknown'>, Order> = {
  fireplace: {
    smoke_into_room: smokyOpenFire,
    wont_catch: ['wet_wood', 'no_kindling', 'packed_tight', 'cold_flue'],
    burns_too_fast: ['small_wood'],
    smoldering: ['wet_wood', 'lone_log', 'packed_tight'],
    weak_draw: weakOpenFire,
  },
  coal_grate: {
    smoke_into_room: withoutWood(smokyOpenFire),
    wont_catch: [
      'cool_base',
      'coal_smothered',
      'grate_clogged',
      'thin_bed',
      'not_for_coal',
      'cold_flue',
    ],
    burns_too_fast: ['coal_heaped'],
    smoldering: ['grate_clogged', 'coal_smothered', 'thin_bed', 'not_for_coal'],
    weak_draw: weakOpenFire,
  },
  stove: woodStove,
  insert: woodStove,
  coal_stove: {
    smoke_into_room: withoutWood(smokyStove),
    wont_catch: [
      'cool_base',
      'coal_smothered',
      'grate_clogged',
      'air_low',
      'thin_bed',
      'not_for_coal',
      'cold_flue',
    ],
    burns_too_fast: ['air_high', 'air_leak', 'strong_draft'],
    smoldering: [
      'grate_clogged',
      'air_low',
      'coal_smothered',
      'thin_bed',
      'not_for_coal',
      'mild_weather',
    ],
    weak_draw: weakStove,
  },
  pellet: {
    smoke_into_room: [
      'fan_stopped',
      'dirty_pot',
      'ash_in_passages',
      'leaking_seal',
    ],
    wont_catch: ['dirty_pot', 'no_feed', 'damp_pellets', 'igniter'],
    burns_too_fast: ['feed_high'],
    smoldering: [
      'dirty_pot',
      'ash_in_passages',
      'leaking_seal',
      'damp_pellets',
    ],
    weak_draw: ['ash_in_passages', 'fan_stopped', 'leaking_seal'],
  },
  outdoor: {
    smoke_into_room: ['smoke_drift', 'under_cover', 'wet_wood'],
    wont_catch: [
      'wet_wood',
      'damp_ground',
      'no_kindling',
      'packed_tight',
      'wind',
    ],
    burns_too_fast: ['small_wood', 'wind'],
    smoldering: ['wet_wood', 'lone_log', 'packed_tight', 'damp_ground'],
    weak_draw: ['wet_wood', 'packed_tight', 'lone_log', 'damp_ground'],
  },
};
