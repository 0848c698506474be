import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Button, ButtonRow} from './Button';
import {Section} from './Page';
import {Sheet} from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** The sheet asks to be closed before it confirms. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Section>
        <AppText>{message}</AppText>
        <ButtonRow>
          <Button fill kind="secondary" label={cancelLabel} onPress={onClose} />
          <Button
            fill
            kind="danger"
            label={confirmLabel}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
        </ButtonRow>
      </Section>
    </Sheet>
  );
}
