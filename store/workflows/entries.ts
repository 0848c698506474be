import {v4 as uuid} from 'uuid';
import {logEntrySchema, type EntryFields} from '../../models/logEntry';
import {SaveFailure} from '../saveFailure';
import {selectAnalysis, selectEntryOf, selectFire} from '../selectors';
import {
  entryRemoved,
  entrySet,
  fireRemoved,
  fireRestored,
} from '../slices/records';
import {cancelAnalysis} from './analyses';
import {removeUnusedPhotos} from './photos';
import {oneAtATime, storedOrUndone, type Workflow} from './workflow';

/** Makes or updates the analysis's one entry, and resolves with its id once it is stored. */
export function saveEntry(
  analysisId: string,
  fields: EntryFields,
): Workflow<Promise<string>> {
  return oneAtATime(async (dispatch, getState, {persistence}) => {
    if (selectAnalysis(getState(), analysisId)?.status !== 'complete') {
      throw new SaveFailure('write_failed');
    }
    const earlier = selectEntryOf(getState(), analysisId);
    const now = new Date().toISOString();
    // An entry that fails its schema would be unreadable at the next launch.
    const {data: entry, error} = logEntrySchema.safeParse({
      ...fields,
      id: earlier?.id ?? uuid(),
      analysisId,
      createdAt: earlier?.createdAt ?? now,
      updatedAt: now,
    });
    if (!entry) {
      throw new SaveFailure('write_failed', error);
    }

    // A correction that answered later would change what was saved.
    dispatch(cancelAnalysis(analysisId));
    dispatch(entrySet(entry));
    const undo = earlier ? entrySet(earlier) : entryRemoved(entry.id);
    await dispatch(storedOrUndone(persistence.commit(), undo));
    if (earlier) {
      await dispatch(removeUnusedPhotos(earlier.photoUris));
    }
    return entry.id;
  });
}

/** Removes the entry, its analysis, and every photo of theirs that nothing else uses. */
export function deleteEntry(entryId: string): Workflow {
  return oneAtATime(async (dispatch, getState, {persistence}) => {
    const fire = selectFire(getState(), entryId);
    if (!fire) {
      return;
    }
    dispatch(fireRemoved(fire));
    await dispatch(
      storedOrUndone(persistence.commitRemovals(), fireRestored(fire)),
    );
    // Files wait for the rows: a spare file is swept up, but a lost one is gone.
    await dispatch(
      removeUnusedPhotos([...fire.entry.photoUris, ...fire.analysis.photoUris]),
    );
  });
}
