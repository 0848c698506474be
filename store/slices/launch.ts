import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Units} from '../../models/enums';
import type {Settings} from '../../models/settings';

/** What the app found when it opened. It is not stored. */
interface Launch {
  defaultSettings: Settings;
  unreadableCount: number;
}

const initialState: Launch = {
  defaultSettings: {units: 'metric', defaultLocation: false},
  unreadableCount: 0,
};

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    launched(
      launch,
      {payload}: PayloadAction<{regionUnits: Units; unreadableCount: number}>,
    ) {
      launch.defaultSettings.units = payload.regionUnits;
      launch.unreadableCount = payload.unreadableCount;
    },
    unreadableRowsRemoved(launch) {
      launch.unreadableCount = 0;
    },
  },
});

export const {launched, unreadableRowsRemoved} = launchSlice.actions;
