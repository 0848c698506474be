import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EntryFields} from '../../models/logEntry';
import {useAppDispatch} from '../../store/hooks';
import {holdForm, importPhoto, releasePhotos} from '../../store/workflows';
import {useServices} from '../generic/services';
import {showSaveFailure, showToast} from '../generic/toasts';

export interface PhotoImport {
  isImporting: boolean;
  /** Resolves with the names of the picked photos that could be read. */
  pick: (limit: number) => Promise<string[]>;
}

/** Brings photos in from the library. Those that end up in no entry go when the form closes. */
export function usePhotoImport(
  analysisId: string,
  fields: EntryFields,
): PhotoImport {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {photoLibrary} = useServices();
  const [imported] = useState(() => new Set<string>());
  const [isImporting, setIsImporting] = useState(false);

  useEffect(() => {
    return (): void => {
      dispatch(holdForm(analysisId, undefined));
      dispatch(releasePhotos([...imported]));
    };
  }, [dispatch, analysisId, imported]);

  async function openLibrary(limit: number): Promise<string[]> {
    await dispatch(holdForm(analysisId, fields));
    try {
      return await photoLibrary.pick(limit);
    } catch {
      showToast('error', t('failures.library'));
      return [];
    } finally {
      dispatch(holdForm(analysisId, undefined));
    }
  }

  async function pick(limit: number): Promise<string[]> {
    setIsImporting(true);
    const names: string[] = [];
    for (const uri of await openLibrary(limit)) {
      try {
        names.push(await dispatch(importPhoto(uri)));
      } catch (error) {
        showSaveFailure(error);
      }
    }
    names.forEach(name => imported.add(name));
    setIsImporting(false);
    return names;
  }

  return {isImporting, pick};
}
