import type {Advice} from '../models/advice';
import type {Method} from '../models/enums';
import {settingFor} from './airflow';
import {diagnose} from './diagnosis';
import {clearEmergencies, emergencyPlans} from './emergencies';
import {openingPhase, type Situation} from './situation';
import {stepsFor} from './steps';

/** The part of the advice that tells the user what to do. */
export type Guidance = Pick<
  Advice,
  'steps' | 'damper' | 'airVents' | 'ventNote' | 'diagnosis' | 'fixes'
>;

const noGuidance: Guidance = {
  steps: [],
  damper: 'not_applicable',
  airVents: 'not_applicable',
  ventNote:
    'Settings depend on the setup. Confirm its type, or retake the photo in good light with the whole hearth in view.',
  diagnosis: null,
  fixes: [],
};

function everydayGuidance(situation: Situation, method: Method): Guidance {
  const setting = settingFor(situation, openingPhase(situation));
  if (!setting) {
    return noGuidance;
  }
  return {
    steps: stepsFor(situation, method),
    damper: setting.damper,
    airVents: setting.airVents,
    ventNote: setting.note,
    ...(situation.mode === 'diagnose'
      ? diagnose(situation)
      : {diagnosis: null, fixes: []}),
  };
}

/** False where a result shows no method or setting, whatever its fields hold. */
export function hasBurnAdvice({
  setupType,
  safetyFlags,
}: Pick<Advice, 'setupType' | 'safetyFlags'>): boolean {
  return setupType !== 'unknown' && clearEmergencies(safetyFlags).length === 0;
}

export function guidanceFor(situation: Situation, method: Method): Guidance {
  const everyday = everydayGuidance(situation, method);
  const [emergency] = clearEmergencies(situation.safetyFlags);
  if (!emergency) {
    return everyday;
  }
  const {title, steps} = emergencyPlans[emergency];
  return {
    ...everyday,
    steps,
    airVents: 'not_applicable',
    ventNote: 'The usual settings do not apply. Follow the emergency steps.',
    ...(situation.mode === 'diagnose' && {diagnosis: title, fixes: steps}),
  };
}
