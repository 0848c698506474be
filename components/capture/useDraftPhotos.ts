import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Mode} from '../../models/enums';
import {MAX_PHOTOS} from '../../models/photo';
import type {Shutter} from '../../services/camera';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDraft} from '../../store/selectors';
import {addDraftPhoto, removeDraftPhoto} from '../../store/workflows';
import {useServices} from '../generic/services';
import {showSaveFailure, showToast} from '../generic/toasts';

export interface DraftPhotoSet {
  names: string[];
  isAdding: boolean;
  canAdd: boolean;
  take: (shutter: Shutter, flash: boolean) => void;
  pick: () => void;
  remove: (name: string) => void;
}

export function useDraftPhotos(mode: Mode): DraftPhotoSet {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {photoLibrary} = useServices();
  const names =
    useAppSelector(state => selectDraft(state, mode))?.photoUris ?? [];
  const [isAdding, setIsAdding] = useState(false);
  const room = MAX_PHOTOS - names.length;

  async function add(
    source: Promise<string[]>,
    sourceFailure: string,
  ): Promise<void> {
    setIsAdding(true);
    try {
      // One at a time, so that a photo that cannot be read does not cost the others.
      for (const uri of await source) {
        await dispatch(addDraftPhoto(mode, uri)).catch(showSaveFailure);
      }
    } catch {
      showToast('error', sourceFailure);
    }
    setIsAdding(false);
  }

  return {
    names,
    isAdding,
    canAdd: room > 0 && !isAdding,
    take: (shutter, flash) =>
      add(
        shutter.takePhoto(flash).then(uri => [uri]),
        t('failures.camera'),
      ),
    pick: () => add(photoLibrary.pick(room), t('failures.library')),
    remove: name => dispatch(removeDraftPhoto(mode, name)),
  };
}
