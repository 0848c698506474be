import type {SafetyFlag} from '../models/advice';
import type {CompleteAnalysis} from '../models/analysis';
import type {Method} from '../models/enums';
import type {GuideId} from '../models/guide';
import {causes} from './causes';
import {leadingCause} from './diagnosis';
import {isWarningCode, warnings} from './hazards';
import {coalFires, hearthOf, type FueledSetup} from './hearth';
import type {Situation} from './situation';

const methodGuides: Record<Method, GuideId | null> = {
  top_down: 'top-down',
  log_cabin: 'log-cabin',
  teepee: 'teepee',
  lean_to: 'lean-to',
  pellet_startup: 'pellet-stove',
  other: null,
};

export function guideForMethod(
  analysis: FueledSetup & Pick<CompleteAnalysis, 'method'>,
): GuideId | null {
  return coalFires.includes(hearthOf(analysis))
    ? 'coal'
    : methodGuides[analysis.method];
}

export function guideForFlag({code}: SafetyFlag): GuideId | null {
  return isWarningCode(code) ? warnings[code].guideId : null;
}

export function guideForDiagnosis(
  analysis: Omit<Situation, 'units'>,
): GuideId | null {
  const cause = leadingCause(analysis);
  return cause && causes[cause.code].guideId;
}
