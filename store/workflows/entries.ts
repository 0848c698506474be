import {v4 as uuid} from 'uuid';
import type {CompleteAnalysis} from '../../models/analysis';
import {
  logEntrySchema,
  typedFieldsSchema,
  type EntryFields,
} from '../../models/logEntry';
import {SaveFailure} from '../saveFailure';
import {selectAnalysis, selectEntryOf, selectFire} from '../selectors';
import {
  analysisSet,
  entryRemoved,
  fireRemoved,
  fireSet,
} from '../slices/records';
import {cancelAnalysis} from './analyses';
import {removeUnusedPhotos} from './photos';
import {oneAtATime, storedOrUndone, type Workflow} from './workflow';

/** A photo that the user takes out of an entry must not live on, unseen, in its analysis. */
function withOnlyPhotos(
  analysis: CompleteAnalysis,
  kept: string[],
): CompleteAnalysis {
  const photoUris = analysis.photoUris.filter(name => kept.includes(name));
  return photoUris.length < analysis.photoUris.length
    ? {...analysis, photoUris}
    : analysis;
}

/** Makes or updates the analysis's one entry, and resolves with its id once it is stored. */
export function saveEntry(
  analysisId: string,
  fields: EntryFields,
): Workflow<Promise<string>> {
  return oneAtATime(async (dispatch, getState, {persistence}) => {
    const analysis = selectAnalysis(getState(), analysisId);
    if (analysis?.status !== 'complete') {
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
    dispatch(
      fireSet({entry, analysis: withOnlyPhotos(analysis, entry.photoUris)}),
    );
    const undo = (): void => {
      if (earlier) {
        dispatch(fireSet({entry: earlier, analysis}));
      } else {
        dispatch(entryRemoved(entry.id));
        dispatch(analysisSet(analysis));
      }
    };
    await dispatch(storedOrUndone(persistence.commit(), undo));
    await dispatch(
      removeUnusedPhotos([
        ...analysis.photoUris,
        ...(earlier?.photoUris ?? []),
      ]),
    );
    return entry.id;
  });
}

/** Stores an open form's fields beside its analysis, or lets go of them when given none. Never rejects. */
export function holdForm(
  analysisId: string,
  fields: EntryFields | undefined,
): Workflow {
  return async (dispatch, getState, {persistence}) => {
    const analysis = selectAnalysis(getState(), analysisId);
    const heldForm = typedFieldsSchema.optional().parse(fields);
    if (analysis?.status === 'complete' && analysis.heldForm !== heldForm) {
      dispatch(analysisSet({...analysis, heldForm}));
      await persistence.flush();
    }
  };
}

/** Removes the entry, its analysis, and every photo of theirs that nothing else uses. */
export function deleteEntry(entryId: string): Workflow {
  return oneAtATime(async (dispatch, getState, {persistence}) => {
    const fire = selectFire(getState(), entryId);
    if (!fire) {
      return;
    }
    dispatch(fireRemoved(fire));
    await dispatch(storedOrUndone(persistence.commitRemovals(), fireSet(fire)));
    // Files wait for the rows: a spare file is swept up, but a lost one is gone.
    await dispatch(
      removeUnusedPhotos([...fire.entry.photoUris, ...fire.analysis.photoUris]),
    );
  });
}
