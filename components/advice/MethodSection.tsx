import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompleteAnalysis} from '../../models/analysis';
import {guideForMethod, isAlight} from '../../playbook';
import {useAppSelector} from '../../store/hooks';
import {selectUnits} from '../../store/selectors';
import {Heading} from '../generic/AppText';
import {Section} from '../generic/Page';
import {Diagram} from './Diagram';
import {GuideLink} from './GuideLink';
import {Steps} from './Steps';
import {Summary} from './Summary';

export function MethodSection({
  analysis,
}: {
  analysis: CompleteAnalysis;
}): ReactElement {
  const {t} = useTranslation();
  const units = useAppSelector(selectUnits);
  const guideId = guideForMethod(analysis);
  const method = guideId === 'coal' ? 'coal' : analysis.method;
  const when = isAlight(analysis) ? 'nextTime' : 'now';
  return (
    <Section>
      <Heading>{t(`advice.method.${method}.${when}`)}</Heading>
      {analysis.mode === 'setup' && <Summary analysis={analysis} />}
      {guideId && <Diagram id={guideId} units={units} />}
      <Steps steps={analysis.steps} />
      <GuideLink guideId={guideId} label={t(`advice.method.${method}.guide`)} />
    </Section>
  );
}
