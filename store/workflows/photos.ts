import {selectPhotosInUse} from '../selectors';
import {explainFailure, oneAtATime, type Workflow} from './workflow';

/** Copies a photo into the app's folder, and resolves with its name there. */
export function importPhoto(temporaryUri: string): Workflow<Promise<string>> {
  return async (dispatch, _getState, {photoFiles}) => {
    try {
      return await photoFiles.add(temporaryUri);
    } catch (error) {
      throw await dispatch(explainFailure(error, 'unreadable_photo'));
    }
  };
}

/** Call it only once the change that let go of the photos is stored. */
export function removeUnusedPhotos(names: string[]): Workflow {
  return async (_dispatch, getState, {photoFiles}) => {
    const inUse = selectPhotosInUse(getState());
    try {
      await photoFiles.remove(
        [...new Set(names)].filter(name => !inUse.has(name)),
      );
    } catch {
      // The next launch sweeps up a file that is left.
    }
  };
}

/**
 * Removes those of the photos that no record uses. Never rejects. It waits its
 * turn because a save under way may yet claim a photo, or fail and need one back.
 */
export function releasePhotos(names: string[]): Workflow {
  return oneAtATime(removeUnusedPhotos(names));
}
