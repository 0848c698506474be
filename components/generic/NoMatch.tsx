import SearchX from 'lucide-static/icons/search-x.svg';
import type {ReactElement} from 'react';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Icon} from './Icon';
import {useAnnouncement} from './useAnnouncement';

interface Props {
  message: string;
  clearLabel: string;
  onClear: () => void;
}

export function NoMatch({message, clearLabel, onClear}: Props): ReactElement {
  useAnnouncement(message);
  return (
    <EmptyState
      picture={<Icon shape={SearchX} color="muted" size={48} />}
      message={message}>
      <Button kind="secondary" label={clearLabel} onPress={onClear} />
    </EmptyState>
  );
}
