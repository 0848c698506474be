import type {Advice} from '../../models/advice';
import type {Analysis, Answers, CompleteAnalysis} from '../../models/analysis';
import type {KnownSetup, Units} from '../../models/enums';
import type {AnalysisRequest} from '../../models/request';
import {carryFlagsOver} from '../../playbook';
import {
  selectAnalysis,
  selectEntryOf,
  selectUnits,
  selectUnsavedResults,
} from '../selectors';
import {
  correctionEnded,
  correctionFailed,
  correctionStarted,
} from '../slices/corrections';
import {analysisRemoved, analysisSet} from '../slices/records';
import {removeUnusedPhotos} from './photos';
import {abortRequest, requestAdvice} from './requestAdvice';
import {oneAtATime, storedOrUndone, type Workflow} from './workflow';

/** Picked by name, so that no id or date can leave the phone. */
function choicesOf(analysis: Analysis): Omit<AnalysisRequest, 'units'> {
  const {mode, userFuels, symptoms, userOverrideSetup, hints} = analysis;
  return {mode, userFuels, symptoms, userOverrideSetup, hints};
}

function requestFor(analysis: Analysis, units: Units): AnalysisRequest {
  return {...choicesOf(analysis), units};
}

/** Answers outlast a new setup, since they may have found an emergency. */
function withAdvice(analysis: Analysis, advice: Advice): CompleteAnalysis {
  return {
    ...advice,
    ...choicesOf(analysis),
    id: analysis.id,
    createdAt: new Date().toISOString(),
    photoUris: analysis.photoUris,
    status: 'complete',
    errorCode: null,
    answers: analysis.status === 'complete' ? analysis.answers : {},
  };
}

/** The result shows whether or not it can be stored. */
function replaceUnsavedResult(result: CompleteAnalysis): Workflow {
  return async (dispatch, getState) => {
    const older = selectUnsavedResults(getState(), result.mode);
    dispatch(analysisSet(result));
    // One that can't be removed now goes with the next result.
    await Promise.allSettled(
      older.map(({id}) => dispatch(discardAnalysis(id))),
    );
  };
}

/** A draft or failed analysis is pending at once, and then complete or failed. Never rejects. */
export function submitAnalysis(analysisId: string): Workflow {
  return async (dispatch, getState, {persistence}) => {
    const draft = selectAnalysis(getState(), analysisId);
    if (draft?.status !== 'draft' && draft?.status !== 'failed') {
      return;
    }
    dispatch(analysisSet({...draft, status: 'pending', errorCode: null}));
    const request = requestFor(draft, selectUnits(getState()));
    const answered = dispatch(
      requestAdvice(
        {analysisId, request, photoNames: draft.photoUris},
        {
          onAdvice: advice =>
            dispatch(replaceUnsavedResult(withAdvice(draft, advice))),
          onFailure: errorCode =>
            dispatch(analysisSet({...draft, status: 'failed', errorCode})),
        },
      ),
    );
    await Promise.all([answered, persistence.flush()]);
    await persistence.flush();
  };
}

/** Runs an unsaved result again as another setup, keeping it until the new one comes. Never rejects. */
export function correctSetup(analysisId: string, setup: KnownSetup): Workflow {
  return async (dispatch, getState, {persistence}) => {
    const earlier = selectAnalysis(getState(), analysisId);
    const isSaved = selectEntryOf(getState(), analysisId) !== undefined;
    if (earlier?.status !== 'complete' || isSaved) {
      return;
    }
    dispatch(correctionStarted({analysisId, setup}));
    const corrected = {...earlier, userOverrideSetup: setup};
    const request = requestFor(corrected, selectUnits(getState()));
    await dispatch(
      requestAdvice(
        {analysisId, request, photoNames: earlier.photoUris},
        {
          onAdvice: advice => {
            const withFlags = carryFlagsOver(earlier, advice, request);
            // Questions can be answered while the request is under way.
            const latest = selectAnalysis(getState(), analysisId) ?? earlier;
            dispatch(
              analysisSet({
                ...withAdvice(latest, withFlags),
                userOverrideSetup: setup,
              }),
            );
            dispatch(correctionEnded(analysisId));
          },
          onFailure: errorCode =>
            dispatch(correctionFailed({analysisId, errorCode})),
        },
      ),
    );
    await persistence.flush();
  };
}

/** Returns a pending analysis to its draft, or cancels or dismisses a correction. */
export function cancelAnalysis(analysisId: string): Workflow<void> {
  return (dispatch, getState) => {
    dispatch(abortRequest(analysisId));
    dispatch(correctionEnded(analysisId));
    const analysis = selectAnalysis(getState(), analysisId);
    if (analysis?.status === 'pending') {
      dispatch(analysisSet({...analysis, status: 'draft'}));
    }
  };
}

/** Removes a draft or an unsaved result, with its photos. */
export function discardAnalysis(analysisId: string): Workflow {
  return oneAtATime(async (dispatch, getState, {persistence}) => {
    dispatch(cancelAnalysis(analysisId));
    const analysis = selectAnalysis(getState(), analysisId);
    if (!analysis || selectEntryOf(getState(), analysisId)) {
      return;
    }
    dispatch(analysisRemoved(analysisId));
    await dispatch(
      storedOrUndone(persistence.commitRemovals(), analysisSet(analysis)),
    );
    await dispatch(removeUnusedPhotos(analysis.photoUris));
  });
}

/** Never rejects or undoes: the questions can lead to an emergency, full disk or not. */
export function setAnswers(analysisId: string, answers: Answers): Workflow {
  return async (dispatch, getState, {persistence}) => {
    const analysis = selectAnalysis(getState(), analysisId);
    if (analysis?.status === 'complete') {
      dispatch(analysisSet({...analysis, answers}));
      await persistence.flush();
    }
  };
}
