import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../generic/ConfirmSheet';

interface Props {
  isNew: boolean;
  hasChanges: boolean;
  savedEntryId: string | undefined;
}

/** Leaves for the entry once it is saved, and asks before leaving any other way with changes. */
export function FormExit({
  isNew,
  hasChanges,
  savedEntryId,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();

  usePreventRemove(hasChanges && !savedEntryId, ({data}) =>
    setHeldBack(data.action),
  );
  useEffect(() => {
    if (savedEntryId) {
      navigation.dispatch(
        isNew
          ? StackActions.replace('Entry', {entryId: savedEntryId})
          : StackActions.pop(),
      );
    }
  }, [navigation, isNew, savedEntryId]);

  if (!heldBack) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('entryForm.leaveTitle')}
      message={t('entryForm.leaveMessage')}
      confirmLabel={t('entryForm.leave')}
      cancelLabel={t('entryForm.stay')}
      onConfirm={() => navigation.dispatch(heldBack)}
      onClose={() => setHeldBack(undefined)}
    />
  );
}
