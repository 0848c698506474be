import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompleteAnalysis} from '../../models/analysis';
import {AppText} from '../generic/AppText';
import {fuelList} from '../generic/fuelList';

/** How sure the analysis is of the setup, and the fuels that it saw. */
export function Reading({
  analysis,
}: {
  analysis: CompleteAnalysis;
}): ReactElement {
  const {t} = useTranslation();
  const fuels = fuelList(analysis.detectedFuels);
  const certainty = analysis.userOverrideSetup
    ? t('advice.confirmed')
    : t('advice.sure', {percent: Math.round(analysis.setupConfidence * 100)});
  return (
    <AppText variant="secondary" color="muted">
      {analysis.setupType === 'unknown' ? fuels : `${certainty} · ${fuels}`}
    </AppText>
  );
}
