import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useBackButton} from '../generic/services';

interface Selection {
  /** Undefined unless the user is selecting. */
  ids: string[] | undefined;
  start: () => void;
  end: () => void;
  toggle: (entryId: string) => void;
}

/** Holds two entries at most: a third takes the place of the first. */
function toggled(ids: string[], entryId: string): string[] {
  return ids.includes(entryId)
    ? ids.filter(id => id !== entryId)
    : [...ids.slice(-1), entryId];
}

/** Selecting entries to compare. It ends with Android's back button, or on leaving the screen. */
export function useSelection(): Selection {
  const navigation = useNavigation();
  const [ids, setIds] = useState<string[]>();
  const end = useCallback((): void => setIds(undefined), []);
  const toggle = useCallback(
    (entryId: string): void => setIds((now = []) => toggled(now, entryId)),
    [],
  );
  useBackButton(ids !== undefined, end);
  useEffect(() => navigation.addListener('blur', end), [navigation, end]);
  return {ids, start: () => setIds([]), end, toggle};
}
