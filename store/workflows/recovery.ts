import {selectUnreadableCount} from '../selectors';
import {analysisSet} from '../slices/records';
import {removeUnusedPhotos} from './photos';
import type {Workflow} from './workflow';

function failPendingAnalyses(): Workflow<void> {
  return (dispatch, getState) => {
    for (const draft of Object.values(getState().records.analyses)) {
      if (draft.status === 'pending') {
        dispatch(
          analysisSet({...draft, status: 'failed', errorCode: 'interrupted'}),
        );
      }
    }
  };
}

function sweepPhotos(): Workflow {
  return async (dispatch, getState, {photoFiles}) => {
    // An unreadable row may name photos that look unused.
    if (selectUnreadableCount(getState()) === 0) {
      await dispatch(removeUnusedPhotos(await photoFiles.list()));
    }
  };
}

/** Tidies what the app left half done when it was last closed. */
export function recoverFromLastRun(): Workflow {
  return async (dispatch, _getState, {photoFiles}) => {
    dispatch(failPendingAnalyses());
    // A spare file is no reason to keep the app shut. The next launch tries again.
    await Promise.allSettled([
      photoFiles.clearTemporary(),
      dispatch(sweepPhotos()),
    ]);
  };
}
