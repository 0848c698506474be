import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompleteAnalysis} from '../../models/analysis';
import {AppText, Heading} from '../generic/AppText';
import {Section} from '../generic/Page';
import {FirstAid} from './FirstAid';
import {GuideLink} from './GuideLink';
import {Summary} from './Summary';

/** Says why there are no steps, when the photos show no setup that Ingle can advise on. */
export function NoAdvice({
  analysis,
}: {
  analysis: CompleteAnalysis;
}): ReactElement {
  const {t} = useTranslation();
  const subject = analysis.subject ?? 'solid_fuel';
  const needsFirstAid =
    analysis.mode === 'diagnose' && subject !== 'gas_or_electric';
  return (
    <>
      <Section>
        <Heading>{t(`advice.none.${subject}.title`)}</Heading>
        <Summary analysis={analysis} />
        <AppText variant="secondary">
          {t(`advice.none.${subject}.body`)}
        </AppText>
        <GuideLink guideId="know-your-setup" label={t('advice.setupGuide')} />
      </Section>
      {needsFirstAid && <FirstAid symptoms={analysis.symptoms} setup={null} />}
    </>
  );
}
