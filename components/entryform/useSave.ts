import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {firstInvalidText, tidyFields} from '../../models/entryRules';
import type {EntryFields} from '../../models/logEntry';
import {useAppDispatch} from '../../store/hooks';
import {saveEntry} from '../../store/workflows';
import {showSaveFailure, showToast} from '../generic/toasts';
import type {FormLocation} from './useLocation';

interface Saving {
  isSaving: boolean;
  savedEntryId: string | undefined;
  save: (withLocation: boolean) => Promise<void>;
}

export function useSave(
  analysisId: string,
  fields: EntryFields,
  location: FormLocation,
): Saving {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isSaving, setIsSaving] = useState(false);
  const [savedEntryId, setSavedEntryId] = useState<string>();
  // Finding the location can take seconds, and what is typed meanwhile must be saved too.
  const latest = useRef(fields);
  useEffect(() => {
    latest.current = fields;
  }, [fields]);

  async function save(withLocation: boolean): Promise<void> {
    const position = withLocation ? await location.read() : undefined;
    const wasDiscarded = !navigation.isFocused();
    if (wasDiscarded || firstInvalidText(latest.current)) {
      return;
    }
    setIsSaving(true);
    try {
      const saved = {...tidyFields(latest.current), ...position};
      setSavedEntryId(await dispatch(saveEntry(analysisId, saved)));
      if (withLocation && !position) {
        showToast('error', t('entryForm.savedWithoutLocation'));
      } else {
        showToast('success', t('entryForm.saved'));
      }
    } catch (error) {
      showSaveFailure(error);
      setIsSaving(false);
    }
  }

  return {isSaving, savedEntryId, save};
}
