import {v4 as uuid} from 'uuid';
import {fuelsOnHand, type Draft} from '../../models/analysis';
import type {Mode} from '../../models/enums';
import {MAX_PHOTOS} from '../../models/photo';
import type {Hints} from '../../models/request';
import {selectAnalysis, selectDraft} from '../selectors';
import {analysisRemoved, analysisSet} from '../slices/records';
import {cancelAnalysis} from './analyses';
import {importPhoto, removeUnusedPhotos} from './photos';
import {oneAtATime, storedOrUndone, type Workflow} from './workflow';

type DraftChoices = Pick<
  Draft,
  'userFuels' | 'symptoms' | 'hints' | 'userOverrideSetup'
>;

const noChoices: DraftChoices = {
  userFuels: [],
  symptoms: [],
  userOverrideSetup: null,
  hints: null,
};

function blankDraft(mode: Mode): Draft {
  return {
    id: uuid(),
    createdAt: new Date().toISOString(),
    mode,
    photoUris: [],
    ...noChoices,
    status: 'draft',
    errorCode: null,
  };
}

/** The mode's draft, with its request stopped: the answer would not match the edited draft. */
function takeForEditing(mode: Mode): Workflow<Draft | undefined> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), mode);
    if (draft?.status === 'pending') {
      dispatch(cancelAnalysis(draft.id));
    }
    return selectDraft(getState(), mode);
  };
}

function edited(draft: Draft, changes: Partial<Draft>): Draft {
  return {...draft, ...changes, status: 'draft', errorCode: null};
}

/** Never rejects or undoes: a ticked symptom must reach the analysis even on a full disk. */
export function editDraft(
  mode: Mode,
  changes: Partial<DraftChoices>,
): Workflow {
  return async (dispatch, _getState, {persistence}) => {
    const draft = dispatch(takeForEditing(mode)) ?? blankDraft(mode);
    dispatch(analysisSet(edited(draft, changes)));
    await persistence.flush();
  };
}

export function clearChoices(mode: Mode): Workflow {
  return editDraft(mode, noChoices);
}

function attachPhoto(mode: Mode, name: string): Workflow {
  return async (dispatch, getState, {persistence}) => {
    const photoUris = selectDraft(getState(), mode)?.photoUris ?? [];
    if (photoUris.length >= MAX_PHOTOS) {
      return;
    }
    const earlier = dispatch(takeForEditing(mode));
    const draft = edited(earlier ?? blankDraft(mode), {
      photoUris: [...photoUris, name],
    });
    const undo = (): void => {
      // A draft that was edited or sent during the write keeps the photo.
      if (selectDraft(getState(), mode) === draft) {
        dispatch(earlier ? analysisSet(earlier) : analysisRemoved(draft.id));
      }
    };
    dispatch(analysisSet(draft));
    await dispatch(storedOrUndone(persistence.commit(), undo));
  };
}

/** Makes the draft if there is none. A photo beyond the limit is dropped. */
export function addDraftPhoto(mode: Mode, temporaryUri: string): Workflow {
  return oneAtATime(async dispatch => {
    const name = await dispatch(importPhoto(temporaryUri));
    try {
      await dispatch(attachPhoto(mode, name));
    } finally {
      await dispatch(removeUnusedPhotos([name]));
    }
  });
}

/** Never rejects or undoes: a photo that the user took out must not be sent. */
export function removeDraftPhoto(mode: Mode, name: string): Workflow {
  return async (dispatch, _getState, {persistence}) => {
    const draft = dispatch(takeForEditing(mode));
    if (!draft) {
      return;
    }
    const photoUris = draft.photoUris.filter(photo => photo !== name);
    dispatch(analysisSet(edited(draft, {photoUris})));
    try {
      await persistence.commit();
      await dispatch(removeUnusedPhotos([name]));
    } catch {
      // The stored draft still names the file, so it stays for a later sweep.
    }
  };
}

/** "Diagnose again". */
export function startDiagnosisFrom(analysisId: string): Workflow {
  return async (dispatch, getState) => {
    const analysis = selectAnalysis(getState(), analysisId);
    if (analysis?.status === 'complete') {
      await dispatch(
        editDraft('diagnose', {
          userFuels: fuelsOnHand(analysis),
          symptoms: analysis.symptoms,
          userOverrideSetup: analysis.userOverrideSetup,
        }),
      );
    }
  };
}

/** "Use this setup again". */
export function reuseSetup(hints: Hints): Workflow {
  return editDraft('setup', {
    hints,
    userFuels: hints.fuels.filter(fuel => fuel !== 'unknown'),
  });
}
