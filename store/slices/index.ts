import {combineReducers} from '@reduxjs/toolkit';
import {correctionsSlice} from './corrections';
import {launchSlice} from './launch';
import {recordsSlice} from './records';

export const rootReducer = combineReducers({
  corrections: correctionsSlice.reducer,
  launch: launchSlice.reducer,
  records: recordsSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
