import type {Advice, SafetyFlag} from '../models/advice';
import type {AnalysisRequest} from '../models/request';
import {
  clearFlag,
  concerns,
  orderFlags,
  possibleFlag,
  ruleFlags,
} from './flags';
import {guidanceFor} from './guidance';
import type {Scene} from './lines';
import {chooseMethod} from './methods';
import {tidySeen, tidySummary} from './freeText';
import type {Observation} from './observation';
import {seenCauses} from './rankCauses';
import {settleSetup} from './settleSetup';
import {sceneOf} from './situation';

/** Some models write 30 for 30%, which clamping alone would turn into certainty. */
function asFraction(confidence: number): number {
  const fraction = confidence >= 2 ? confidence / 100 : confidence;
  return Math.min(1, Math.max(0, fraction));
}

function hazardFlags({hazards}: Observation, scene: Scene): SafetyFlag[] {
  return hazards
    .filter(({code}) => concerns(code, scene))
    .map(({code, certainty, seen}) => ({
      ...(certainty === 'clear'
        ? clearFlag(code, scene)
        : possibleFlag(code, scene)),
      seen: tidySeen(seen),
    }));
}

/** A grill or pit burning indoors is an emergency before any alarm has sounded. */
function fumesFlags({hazards}: Observation, scene: Scene): SafetyFlag[] {
  const isUnvented = hazards.some(
    ({code, certainty}) => code === 'unvented' && certainty === 'clear',
  );
  return isUnvented && scene.lit ? [clearFlag('co_suspected', scene)] : [];
}

/** A clear hazard that is also a cause, such as a blocked flue, leads even if the model left it out. */
function causesInPhoto({hazards, causes}: Observation): string[] {
  const clear = hazards.filter(({certainty}) => certainty === 'clear');
  return [...clear.map(({code}) => code), ...causes];
}

/** Turns what the model saw into the service's response. */
export function advise(
  observation: Observation,
  request: AnalysisRequest,
): Advice {
  const setupConfidence = asFraction(observation.setupConfidence);
  const findings = {
    ...settleSetup({...observation, setupConfidence}, request),
    detectedFuels: [...new Set(observation.fuels)],
    subject: observation.subject,
    fire: observation.fire,
  };
  const known = {...request, ...findings};
  const scene = sceneOf(known);

  const safetyFlags = orderFlags([
    ...hazardFlags(observation, scene),
    ...fumesFlags(observation, scene),
    ...ruleFlags(known),
  ]);
  const causes =
    request.mode === 'diagnose'
      ? seenCauses({...known, safetyFlags, causes: causesInPhoto(observation)})
      : [];
  const method = chooseMethod(scene.hearth, [
    request.hints?.method,
    observation.method,
  ]);
  return {
    ...findings,
    method,
    ...guidanceFor({...known, safetyFlags, causes}, method),
    safetyFlags,
    summary: tidySummary(observation.summary, method),
    causes,
  };
}
