export {
  cancelAnalysis,
  correctSetup,
  discardAnalysis,
  setAnswers,
  submitAnalysis,
} from './analyses';
export {
  addDraftPhoto,
  clearChoices,
  editDraft,
  removeDraftPhoto,
  reuseSetup,
  startDiagnosisFrom,
} from './drafts';
export {deleteEntry, holdForm, saveEntry} from './entries';
export {importPhoto, releasePhotos} from './photos';
export {changeSettings, deleteAllData} from './settings';
