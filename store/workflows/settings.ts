import type {Settings} from '../../models/settings';
import {SaveFailure} from '../saveFailure';
import {selectSettings} from '../selectors';
import {unreadableRowsRemoved} from '../slices/launch';
import {noRecords, recordsReplaced, settingsSet} from '../slices/records';
import {cancelAnalysis} from './analyses';
import {oneAtATime, storedOrUndone, type Workflow} from './workflow';

export function changeSettings(changes: Partial<Settings>): Workflow {
  return oneAtATime(async (dispatch, getState, {persistence}) => {
    const undo = settingsSet(getState().records.settings);
    dispatch(settingsSet({...selectSettings(getState()), ...changes}));
    await dispatch(storedOrUndone(persistence.commit(), undo));
  });
}

/** Leaves the app as it was installed: no request, row, photo or temporary file. */
export function deleteAllData(): Workflow {
  return oneAtATime(async (dispatch, getState, context) => {
    const {persistence, photoFiles, requestsInFlight} = context;
    for (const analysisId of [...requestsInFlight.keys()]) {
      dispatch(cancelAnalysis(analysisId));
    }

    const undo = recordsReplaced(getState().records);
    dispatch(recordsReplaced(noRecords));
    await dispatch(storedOrUndone(persistence.purge(), undo));
    dispatch(unreadableRowsRemoved());

    try {
      await photoFiles.remove(await photoFiles.list());
      await photoFiles.clearTemporary();
    } catch (error) {
      throw new SaveFailure('write_failed', error);
    }
  });
}
