import type {ReactElement} from 'react';
import {useAppSelector} from '../../store/hooks';
import {selectAnalysis} from '../../store/selectors';
import {Gone} from '../generic/Gone';
import type {ScreenProps} from '../routes';
import {EntryForm} from './EntryForm';

export function EntryFormScreen({
  route,
}: ScreenProps<'EntryForm'>): ReactElement {
  const analysis = useAppSelector(state =>
    selectAnalysis(state, route.params.analysisId),
  );
  return analysis?.status === 'complete' ? (
    <EntryForm analysis={analysis} />
  ) : (
    <Gone />
  );
}
