import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {KnownSetup} from '../../models/enums';
import type {FailureCode} from '../../models/failures';

/** A second run with the setup that the user chose. It is not stored: the earlier result is. */
export interface Correction {
  setup: KnownSetup;
  status: 'pending' | 'failed';
  errorCode: FailureCode | null;
}

const initialState: Record<string, Correction> = {};

export const correctionsSlice = createSlice({
  name: 'corrections',
  initialState,
  reducers: {
    correctionStarted(
      corrections,
      action: PayloadAction<{analysisId: string; setup: KnownSetup}>,
    ) {
      const {analysisId, setup} = action.payload;
      corrections[analysisId] = {setup, status: 'pending', errorCode: null};
    },
    correctionFailed(
      corrections,
      action: PayloadAction<{analysisId: string; errorCode: FailureCode}>,
    ) {
      const correction = corrections[action.payload.analysisId];
      if (correction) {
        correction.status = 'failed';
        correction.errorCode = action.payload.errorCode;
      }
    },
    correctionEnded(corrections, {payload: analysisId}: PayloadAction<string>) {
      delete corrections[analysisId];
    },
  },
});

export const {correctionStarted, correctionFailed, correctionEnded} =
  correctionsSlice.actions;
