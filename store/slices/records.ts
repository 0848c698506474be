import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Analysis} from '../../models/analysis';
import type {LogEntry, LoggedFire} from '../../models/logEntry';
import type {Settings} from '../../models/settings';

/** All that is stored. It is one slice so that one action can change an entry and its analysis. */
export interface Records {
  analyses: Record<string, Analysis>;
  entries: Record<string, LogEntry>;
  /** Null until the user changes a setting. */
  settings: Settings | null;
}

export const noRecords: Records = {analyses: {}, entries: {}, settings: null};

export const recordsSlice = createSlice({
  name: 'records',
  initialState: noRecords,
  reducers: {
    analysisSet(records, {payload: analysis}: PayloadAction<Analysis>) {
      records.analyses[analysis.id] = analysis;
    },
    analysisRemoved(records, {payload: id}: PayloadAction<string>) {
      delete records.analyses[id];
    },
    entryRemoved(records, {payload: id}: PayloadAction<string>) {
      delete records.entries[id];
    },
    fireRemoved(records, {payload: fire}: PayloadAction<LoggedFire>) {
      delete records.entries[fire.entry.id];
      delete records.analyses[fire.analysis.id];
    },
    fireSet(records, {payload: fire}: PayloadAction<LoggedFire>) {
      records.entries[fire.entry.id] = fire.entry;
      records.analyses[fire.analysis.id] = fire.analysis;
    },
    settingsSet(records, {payload}: PayloadAction<Settings | null>) {
      records.settings = payload;
    },
    recordsReplaced: (_records, {payload}: PayloadAction<Records>) => payload,
  },
});

export const {
  analysisSet,
  analysisRemoved,
  entryRemoved,
  fireRemoved,
  fireSet,
  settingsSet,
  recordsReplaced,
} = recordsSlice.actions;
