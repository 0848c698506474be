import type {CompleteAnalysis} from '../models/analysis';
import type {Phase, Symptom, Units} from '../models/enums';
import {hearthOf, type FueledSetup} from './hearth';
import type {Scene} from './lines';

const CONFIDENT_FROM = 0.5;

type Moment = Pick<CompleteAnalysis, 'mode' | 'fire'>;

/** What a diagnosis works from. Offline there is no photo, so no flags, fire or causes. */
export type Problem = FueledSetup &
  Pick<CompleteAnalysis, 'symptoms' | 'causes' | 'fire'> &
  Partial<Pick<CompleteAnalysis, 'safetyFlags'>>;

/** All that is known about a fire, from the photos and from the user. */
export type Situation = Problem &
  Moment &
  Pick<CompleteAnalysis, 'safetyFlags'> & {units: Units};

/** A response need not say how far along the fire is, and then the mode does. */
export function openingPhase({mode, fire}: Moment): Phase {
  if (!isAlight({mode, fire})) {
    return 'lighting';
  }
  return fire === 'lighting' || fire === 'embers' ? fire : 'burning';
}

export function isAlight({mode, fire}: Moment): boolean {
  return fire ? fire !== 'unlit' : mode === 'diagnose';
}

export function sceneOf(situation: Omit<Situation, 'safetyFlags'>): Scene {
  return {
    hearth: hearthOf(situation),
    lit: isAlight(situation),
    units: situation.units,
  };
}

/** Smoke that the photo shows counts even when the user did not pick it. */
export function symptomsOf({symptoms, safetyFlags = []}: Problem): Symptom[] {
  return safetyFlags.some(({code}) => code === 'smoke_spill')
    ? [...symptoms, 'smoke_into_room']
    : symptoms;
}

export function needsSetupConfirmation(
  analysis: Pick<
    CompleteAnalysis,
    'setupType' | 'setupConfidence' | 'userOverrideSetup'
  >,
): boolean {
  return (
    analysis.userOverrideSetup === null &&
    (analysis.setupType === 'unknown' ||
      analysis.setupConfidence < CONFIDENT_FROM)
  );
}
