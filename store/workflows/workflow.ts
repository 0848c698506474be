import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../../services';
import type {Persistence} from '../persistence';
import type {Queue} from '../queue';
import {SaveFailure, type SaveFailureReason} from '../saveFailure';
import type {RootState} from '../slices';

export interface WorkflowContext extends Services {
  inTurn: Queue;
  persistence: Persistence;
  /** By analysis id. */
  requestsInFlight: Map<string, AbortController>;
}

export type Workflow<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  WorkflowContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<
  RootState,
  WorkflowContext,
  UnknownAction
>;

/**
 * For workflows that undo themselves on failure. If two overlapped, the second
 * would take the first one's unstored change for the state to go back to.
 */
export function oneAtATime<Result>(
  workflow: Workflow<Promise<Result>>,
): Workflow<Promise<Result>> {
  return (dispatch, _getState, {inTurn}) => inTurn(() => dispatch(workflow));
}

/** Native errors have no common code for a full disk, so this asks the disk. */
export function explainFailure(
  cause: unknown,
  otherwise: SaveFailureReason,
): Workflow<Promise<SaveFailure>> {
  return async (_dispatch, _getState, {photoFiles}) => {
    const isFull = await photoFiles.isDiskFull().catch(() => false);
    return new SaveFailure(isFull ? 'disk_full' : otherwise, cause);
  };
}

/** Waits for a write. If it fails, dispatches `undo` and rejects with a `SaveFailure`. */
export function storedOrUndone(
  write: Promise<void>,
  undo: UnknownAction | Workflow<void>,
): Workflow {
  return async (dispatch, _getState, {persistence}) => {
    try {
      await write;
    } catch (error) {
      dispatch(undo);
      await persistence.flush();
      throw await dispatch(explainFailure(error, 'write_failed'));
    }
  };
}
