import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../generic/Button';

interface Props {
  offersLocation: boolean;
  busy: boolean;
  onSave: (withLocation: boolean) => void;
}

export function SaveButtons({
  offersLocation,
  busy,
  onSave,
}: Props): ReactElement {
  const {t} = useTranslation();
  if (!offersLocation) {
    return (
      <Button
        label={t('entryForm.save')}
        busy={busy}
        onPress={() => onSave(false)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        fill
        kind="secondary"
        label={t('entryForm.saveWithoutLocation')}
        disabled={busy}
        onPress={() => onSave(false)}
      />
      <Button
        fill
        label={t('entryForm.saveWithLocation')}
        busy={busy}
        onPress={() => onSave(true)}
      />
    </ButtonRow>
  );
}
