import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Answers, CompleteAnalysis} from '../../models/analysis';
import {clearEmergencies, guideForDiagnosis} from '../../playbook';
import {AppText} from '../generic/AppText';
import {AirflowSection} from './AirflowSection';
import {EmergencySteps} from './EmergencySteps';
import {Finding} from './Finding';
import {MethodSection} from './MethodSection';
import {NarrowDown} from './NarrowDown';
import {NoAdvice} from './NoAdvice';
import {Summary} from './Summary';

interface Props {
  analysis: CompleteAnalysis;
  onAnswers: (answers: Answers) => void;
}

/** All the advice under an analysis's flags, for both a fresh result and a saved one. */
export function AdviceBody({analysis, onAnswers}: Props): ReactElement {
  const {t} = useTranslation();

  const emergencies = clearEmergencies(analysis.safetyFlags);
  if (emergencies.length > 0) {
    return (
      <>
        {emergencies.map(type => (
          <EmergencySteps key={type} type={type} />
        ))}
      </>
    );
  }
  if (analysis.setupType === 'unknown') {
    return <NoAdvice analysis={analysis} />;
  }
  if (analysis.mode === 'setup') {
    return <HowToBurn analysis={analysis} />;
  }
  return (
    <NarrowDown
      problem={analysis}
      answers={analysis.answers}
      onChange={onAnswers}
      firstGuess={
        <Finding
          label={t('advice.diagnosis')}
          title={analysis.diagnosis ?? t('advice.noDiagnosis')}
          summary={<Summary analysis={analysis} />}
          fixes={analysis.fixes}
          guideId={guideForDiagnosis(analysis)}
        />
      }>
      <HowToBurn analysis={analysis} />
    </NarrowDown>
  );
}

function HowToBurn({analysis}: {analysis: CompleteAnalysis}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AirflowSection analysis={analysis} />
      <MethodSection analysis={analysis} />
      {analysis.safetyFlags.length === 0 && (
        <AppText variant="caption" color="muted">
          {t('advice.photoLimits')}
        </AppText>
      )}
    </>
  );
}
