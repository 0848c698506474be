import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {KnownSetup, Symptom} from '../../models/enums';
import {firstAid} from '../../playbook';
import {useAppSelector} from '../../store/hooks';
import {selectUnits} from '../../store/selectors';
import {AppText, Heading} from '../generic/AppText';
import {Section} from '../generic/Page';
import {FlagNotice} from './FlagNotice';
import {Steps} from './Steps';

interface Props {
  symptoms: Symptom[];
  setup: KnownSetup | null;
}

export function FirstAid({symptoms, setup}: Props): ReactElement {
  const {t} = useTranslation();
  const units = useAppSelector(selectUnits);
  const {steps, warning} = firstAid(symptoms, setup, units);
  const picked = symptoms.map(symptom => t(`names.symptom.${symptom}`));
  return (
    <Section>
      <View>
        <Heading>{t('advice.firstAid')}</Heading>
        <AppText variant="secondary" color="muted">
          {[t('advice.general'), ...picked].join(' · ')}
        </AppText>
      </View>
      <Steps steps={steps} />
      <FlagNotice flag={warning} />
    </Section>
  );
}
