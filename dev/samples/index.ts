import {set} from 'date-fns/set';
import {subDays} from 'date-fns/subDays';
import type {LoggedFire} from '../../models/logEntry';
import type {AnalysisRequest} from '../../models/request';
import type {Units} from '../../models/enums';
import {advise} from '../../playbook';
import type {SceneId} from '../scenes/catalog';
import {observeScene} from '../scenes/observations';
import {stories} from './stories';
import type {Story} from './story';

const SEASON_DAYS = 120;
const FIXED_DAY = new Date(2026, 2, 1);

interface Season {
  /** Starts every id, so that a season loaded twice replaces itself. */
  name: string;
  today: Date;
  units: Units;
  photoName: (scene: SceneId, fireId: string) => string;
}

function toFire(story: Story, id: string, season: Season): LoggedFire {
  const {scene, method, symptoms = [], photos = [scene]} = story;
  const input: Omit<AnalysisRequest, 'units'> = {
    mode: symptoms.length > 0 ? 'diagnose' : 'setup',
    userFuels: story.fuels,
    symptoms,
    userOverrideSetup: null,
    hints: null,
  };
  const request = {...input, units: season.units};
  const createdAt = set(subDays(season.today, story.daysAgo), {
    hours: story.hour,
    minutes: story.daysAgo % 60,
  }).toISOString();
  const analysisId = `${id}-analysis`;

  return {
    analysis: {
      ...input,
      ...advise({...observeScene(scene, request), method}, request),
      id: analysisId,
      createdAt,
      photoUris: [season.photoName(scene, id)],
      status: 'complete',
      errorCode: null,
      answers: {},
    },
    entry: {
      ...story.place,
      id,
      analysisId,
      title: story.title,
      notes: story.notes ?? '',
      rating: story.rating,
      outcome: story.outcome,
      photoUris: photos.map(photo => season.photoName(photo, id)),
      createdAt,
      updatedAt: createdAt,
    },
  };
}

/** The fires of the four months before `today`, newest first. */
export function sampleSeason(season: Season): LoggedFire[] {
  return stories.map((story, index) =>
    toFire(story, `${season.name}-${index}`, season),
  );
}

/** As many seasons as it takes, newest first and the same on every run. No two fires share a photo. */
export function sampleFires(count: number): LoggedFire[] {
  const length = Math.ceil(count / stories.length);
  return Array.from({length}, (_, seasonsAgo) =>
    sampleSeason({
      name: `sample-${seasonsAgo}`,
      today: subDays(FIXED_DAY, seasonsAgo * SEASON_DAYS),
      units: 'metric',
      photoName: (scene, fireId) => `${fireId}-${scene}.jpg`,
    }),
  )
    .flat()
    .slice(0, count);
}
