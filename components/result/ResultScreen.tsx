import type {ReactElement} from 'react';
import {useAppSelector} from '../../store/hooks';
import {selectAnalysis} from '../../store/selectors';
import {Gone} from '../generic/Gone';
import type {ScreenProps} from '../routes';
import {CompleteResult} from './CompleteResult';
import {FailedResult} from './FailedResult';
import {PendingResult} from './PendingResult';

export function ResultScreen({
  navigation,
  route,
}: ScreenProps<'Result'>): ReactElement {
  const analysis = useAppSelector(state =>
    selectAnalysis(state, route.params.analysisId),
  );
  if (!analysis) {
    return <Gone />;
  }
  if (analysis.status === 'complete') {
    return (
      <CompleteResult
        analysis={analysis}
        onCapture={mode => navigation.replace('Capture', {mode})}
      />
    );
  }
  const Unfinished =
    analysis.status === 'failed' ? FailedResult : PendingResult;
  return (
    <Unfinished
      draft={analysis}
      onEdit={() => navigation.replace('Capture', {mode: analysis.mode})}
    />
  );
}
