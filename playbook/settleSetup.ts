import type {Advice} from '../models/advice';
import type {AnalysisRequest} from '../models/request';

type SetupFinding = Pick<Advice, 'setupType' | 'setupConfidence'>;

/** The user's word outranks the photo. Only a solid-fuel hearth has a setup type. */
export function settleSetup(
  seen: SetupFinding & Pick<Advice, 'subject'>,
  {userOverrideSetup}: AnalysisRequest,
): SetupFinding {
  const {subject = 'solid_fuel', setupType, setupConfidence} = seen;
  if (userOverrideSetup) {
    return {setupType: userOverrideSetup, setupConfidence: 1};
  }
  if (subject !== 'solid_fuel' || setupType === 'unknown') {
    return {setupType: 'unknown', setupConfidence: 0};
  }
  return {setupType, setupConfidence};
}
