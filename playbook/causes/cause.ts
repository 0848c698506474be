import type {GuideId} from '../../models/guide';
import type {Line} from '../lines';

export interface Cause {
  /** What it looks like, for the model. A cause with no sign is found only by asking. */
  sign?: string;
  title: string;
  /** Yes means that this is the cause. */
  question: string;
  /** These must be right whether or not the fire is still burning. */
  fixes: Line[];
  guideId: GuideId | null;
}

export const pelletShutdown =
  'Press off, leave it plugged in, and wait until it is cold.';
export const openWindow = 'Open a window near the fire a little.';
