import type {ReactElement} from 'react';
import type {CompleteAnalysis} from '../../models/analysis';
import {AppText} from '../generic/AppText';

/** The model's own words about these photos. */
export function Summary({
  analysis,
}: {
  analysis: CompleteAnalysis;
}): ReactElement | null {
  return analysis.summary ? (
    <AppText variant="secondary">{analysis.summary}</AppText>
  ) : null;
}
