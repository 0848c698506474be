import type {GuideId} from '../../../models/guide';
import type {Drawing} from './drawing';
import {preparationDrawings} from './preparation';
import {safetyDrawings} from './safety';
import {techniqueDrawings} from './techniques';

export const drawings: Record<GuideId, Drawing> = {
  ...preparationDrawings,
  ...techniqueDrawings,
  ...safetyDrawings,
};
