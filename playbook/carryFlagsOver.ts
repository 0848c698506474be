import type {Advice, SafetyFlag} from '../models/advice';
import type {AnalysisRequest} from '../models/request';
import {clearFlag, namesOneDanger, orderFlags} from './flags';
import {guidanceFor} from './guidance';
import type {Scene} from './lines';
import {sceneOf} from './situation';

function reword(flag: SafetyFlag, scene: Scene): SafetyFlag {
  if (flag.code === 'not_solid_fuel') {
    return clearFlag('maybe_gas', scene);
  }
  return namesOneDanger(flag.code)
    ? {...flag, message: clearFlag(flag.code, scene).message}
    : flag;
}

/** A setup correction reuses the photos, so a danger seen in them the first time still stands. */
export function carryFlagsOver(
  earlier: Advice,
  corrected: Advice,
  request: AnalysisRequest,
): Advice {
  const scene = sceneOf({...request, ...corrected});
  const carried = earlier.safetyFlags
    .filter(({code, severity}) => severity === 'high' || code === 'maybe_gas')
    .map(flag => reword(flag, scene));
  if (carried.length === 0) {
    return corrected;
  }
  const safetyFlags = orderFlags([...corrected.safetyFlags, ...carried]);
  return {
    ...corrected,
    ...guidanceFor({...request, ...corrected, safetyFlags}, corrected.method),
    safetyFlags,
  };
}
