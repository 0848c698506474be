import type {Story} from './story';

type Habit = Pick<
  Story,
  'scene' | 'place' | 'method' | 'fuels' | 'hour' | 'outcome'
>;

const stove: Habit = {
  scene: 'lit-stove',
  place: {placeLabel: 'Living room', lat: null, lng: null},
  method: 'top_down',
  fuels: ['logs', 'kindling', 'starter'],
  hour: 18,
  outcome: 'lit_first_try',
};
const morningStove: Habit = {...stove, scene: 'cold-stove', hour: 7};
const paperLitStove: Habit = {
  ...stove,
  method: 'log_cabin',
  fuels: ['logs', 'kindling', 'paper'],
};
const insert: Habit = {
  ...stove,
  scene: 'insert',
  place: {placeLabel: 'Den', lat: null, lng: null},
};
const fireplace: Habit = {
  ...paperLitStove,
  scene: 'fireplace',
  place: {placeLabel: 'Cabin', lat: 44.2795, lng: -73.9799},
};
const pelletStove: Habit = {
  ...morningStove,
  scene: 'pellet-stove',
  place: {placeLabel: 'Studio', lat: null, lng: null},
  method: 'pellet_startup',
  fuels: ['pellets'],
};
const firePit: Habit = {
  ...paperLitStove,
  scene: 'fire-pit',
  place: {placeLabel: 'Backyard', lat: null, lng: null},
  hour: 20,
};
const campsite: Habit = {
  ...stove,
  scene: 'campsite',
  place: {placeLabel: 'Lac Mégantic', lat: 45.5312, lng: -70.8874},
  method: 'teepee',
};

/** Newest first. Over the season, lighting from the top turns out to work best. */
export const stories: Story[] = [
  {
    ...morningStove,
    daysAgo: 1,
    title: 'Frosty morning',
    rating: 5,
    notes:
      'Three oak splits and two handfuls of cedar. Turned the air down after 20 minutes, and the glass stayed clear all day.',
    photos: ['cold-stove', 'lit-stove', 'armchair'],
  },
  {
    ...firePit,
    daysAgo: 3,
    title: 'S’mores under the lights',
    rating: 4,
    notes: 'Good coals after 40 minutes. Two buckets to put it out.',
  },
  {
    ...fireplace,
    daysAgo: 6,
    title: 'Smoky start',
    rating: 2,
    outcome: 'smoky',
    scene: 'smoky-fireplace',
    symptoms: ['smoke_into_room'],
    notes:
      'Cleared once the logs were at the back wall. The newspaper basket now lives across the room.',
  },
  {...insert, daysAgo: 9, title: 'Movie night', rating: 5},
  {...pelletStove, daysAgo: 12, title: 'After a deep clean', rating: 5},
  {
    ...stove,
    daysAgo: 15,
    title: 'Power outage',
    rating: 5,
    notes:
      'Our only heat for nine hours. Reloaded twice on a deep bed of coals.',
  },
  {
    ...fireplace,
    daysAgo: 20,
    title: 'Snowed in',
    rating: 5,
    method: 'top_down',
    notes: 'Needed no poking for the first hour.',
  },
  {...campsite, daysAgo: 24, title: 'Sunset on the shore', rating: 4},
  {
    ...morningStove,
    daysAgo: 28,
    title: 'Quick warm-up',
    rating: null,
    outcome: null,
    photos: [],
  },
  {
    ...stove,
    daysAgo: 33,
    title: 'Birch burned fast',
    rating: 3,
    symptoms: ['burns_too_fast'],
    notes: 'Forgot to turn the air down. Gone in 45 minutes.',
  },
  {...firePit, daysAgo: 38, title: 'Chestnuts', rating: 5},
  {...insert, daysAgo: 43, title: 'Two-year maple', rating: 4},
  {
    ...pelletStove,
    daysAgo: 47,
    title: 'Last year’s pellets',
    rating: 2,
    outcome: 'needed_relight',
    notes: 'The bottom of the bag had gone to dust.',
  },
  {...fireplace, daysAgo: 52, title: 'Long weekend', rating: 4},
  {
    ...morningStove,
    daysAgo: 58,
    title: 'First try at top-down',
    rating: 4,
    notes: 'Looks upside down, but there was hardly any smoke.',
  },
  {
    ...paperLitStove,
    daysAgo: 63,
    title: 'Too little kindling',
    rating: 2,
    outcome: 'needed_relight',
  },
  {
    ...firePit,
    daysAgo: 69,
    title: 'After the rain',
    rating: 1,
    outcome: 'failed',
    method: 'teepee',
    notes: 'The logs hissed and never caught. Cover the pile.',
  },
  {
    ...insert,
    daysAgo: 74,
    title: 'Mild, still evening',
    rating: 2,
    outcome: 'smoky',
    method: 'log_cabin',
  },
  {...paperLitStove, daysAgo: 80, title: 'Soup on the stove', rating: 4},
  {
    ...campsite,
    daysAgo: 87,
    title: 'Breezy breakfast',
    rating: 3,
    outcome: 'needed_relight',
    method: 'lean_to',
    hour: 8,
  },
  {
    ...fireplace,
    daysAgo: 93,
    title: 'Opening up the cabin',
    rating: 3,
    outcome: 'needed_relight',
    notes: 'Stone-cold chimney. Warm the flue first next time.',
  },
  {...pelletStove, daysAgo: 99, title: 'Test run', rating: 4},
  {...paperLitStove, daysAgo: 106, title: 'Freshly swept', rating: 3},
  {...campsite, daysAgo: 114, title: 'Canoe trip', rating: 5},
];
