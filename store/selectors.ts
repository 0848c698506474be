import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Analysis, CompleteAnalysis, Draft} from '../models/analysis';
import type {Mode, Units} from '../models/enums';
import type {LogEntry, LoggedFire} from '../models/logEntry';
import type {Settings} from '../models/settings';
import type {RootState} from './slices';
import type {Correction} from './slices/corrections';
import type {Records} from './slices/records';

const selectAnalyses = (state: RootState): Records['analyses'] =>
  state.records.analyses;

const selectEntries = (state: RootState): Records['entries'] =>
  state.records.entries;

function newestFirst(a: {createdAt: string}, b: {createdAt: string}): number {
  if (a.createdAt === b.createdAt) {
    return 0;
  }
  return a.createdAt > b.createdAt ? -1 : 1;
}

export function selectSettings(state: RootState): Settings {
  return state.records.settings ?? state.launch.defaultSettings;
}

export function selectUnits(state: RootState): Units {
  return selectSettings(state).units;
}

export function selectUnreadableCount(state: RootState): number {
  return state.launch.unreadableCount;
}

export function selectAnalysis(
  state: RootState,
  analysisId: string,
): Analysis | undefined {
  return selectAnalyses(state)[analysisId];
}

export function selectCorrection(
  state: RootState,
  analysisId: string,
): Correction | undefined {
  return state.corrections[analysisId];
}

const selectEntriesByAnalysis = createSelector(
  [selectEntries],
  entries =>
    new Map(Object.values(entries).map(entry => [entry.analysisId, entry])),
);

export function selectEntryOf(
  state: RootState,
  analysisId: string,
): LogEntry | undefined {
  return selectEntriesByAnalysis(state).get(analysisId);
}

const selectUnsaved = createSelector(
  [selectAnalyses, selectEntriesByAnalysis],
  (analyses, entries) =>
    Object.values(analyses)
      .filter(analysis => !entries.has(analysis.id))
      .sort(newestFirst),
);

/** The mode's analysis that has no result yet: a draft, pending or failed. */
export function selectDraft(state: RootState, mode: Mode): Draft | undefined {
  return selectUnsaved(state)
    .filter(analysis => analysis.status !== 'complete')
    .find(draft => draft.mode === mode);
}

/** There is more than one only if removing an older result was cut short. */
export function selectUnsavedResults(
  state: RootState,
  mode: Mode,
): CompleteAnalysis[] {
  return selectUnsaved(state)
    .filter(analysis => analysis.status === 'complete')
    .filter(result => result.mode === mode);
}

export function selectUnsavedResult(
  state: RootState,
  mode: Mode,
): CompleteAnalysis | undefined {
  return selectUnsavedResults(state, mode)[0];
}

/** The same pair gives the same object, so a list redraws only the row that changed. */
const pairUp = weakMapMemoize(
  (entry: LogEntry, analysis: Analysis | undefined): LoggedFire | undefined =>
    analysis?.status === 'complete' ? {entry, analysis} : undefined,
);

export function selectFire(
  state: RootState,
  entryId: string,
): LoggedFire | undefined {
  const entry = selectEntries(state)[entryId];
  return entry && pairUp(entry, selectAnalysis(state, entry.analysisId));
}

const selectSortedEntries = createSelector([selectEntries], entries =>
  Object.values(entries).sort(newestFirst),
);

function sameFires(a: LoggedFire[], b: LoggedFire[]): boolean {
  return a.length === b.length && a.every((fire, index) => fire === b[index]);
}

/** Newest first. A change to a draft gives the same list, so the log is not redrawn. */
export const selectFires: (state: RootState) => LoggedFire[] = createSelector(
  [selectSortedEntries, selectAnalyses],
  (entries, analyses) =>
    entries
      .map(entry => pairUp(entry, analyses[entry.analysisId]))
      .filter(fire => fire !== undefined),
  {memoizeOptions: {resultEqualityCheck: sameFires}},
);

export function selectPhotosInUse(state: RootState): Set<string> {
  const records = [
    ...Object.values(selectAnalyses(state)),
    ...Object.values(selectEntries(state)),
  ];
  return new Set(records.flatMap(record => record.photoUris));
}
