import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CompleteAnalysis} from '../../models/analysis';
import {phases} from '../../models/enums';
import {airflowAt, openingPhase} from '../../playbook';
import {useAppSelector} from '../../store/hooks';
import {selectUnits} from '../../store/selectors';
import {space} from '../../stylesheets/spacing';
import {AppText, Heading} from '../generic/AppText';
import {Section} from '../generic/Page';
import {Segments} from '../generic/Segments';
import {ControlCard} from './ControlCard';
import {DamperDrawing} from './DamperDrawing';
import {VentDrawing} from './VentDrawing';

export function AirflowSection({
  analysis,
}: {
  analysis: CompleteAnalysis;
}): ReactElement | null {
  const {t} = useTranslation();
  const units = useAppSelector(selectUnits);
  const [phase, setPhase] = useState(openingPhase(analysis));
  const airflow = airflowAt(analysis, phase, units);
  if (!airflow) {
    return null;
  }
  const {damper, airVents} = airflow;
  return (
    <Section>
      <Heading>{t('advice.airflow')}</Heading>
      <Segments
        label={t('advice.phase')}
        values={phases}
        nameOf={value => t(`names.phase.${value}`)}
        selected={phase}
        onSelect={setPhase}
      />
      <View style={styles.cards}>
        <ControlCard
          name={t('names.control.damper')}
          setting={t(`names.damper.${damper}`)}
          condition={
            airflow.damperIsOptional ? t('advice.ifYouHaveOne') : undefined
          }
          drawing={
            damper === 'not_applicable' ? null : (
              <DamperDrawing position={damper} />
            )
          }
        />
        <ControlCard
          name={t(`names.control.${airflow.ventName}`)}
          setting={t(`names.vents.${airVents}`)}
          drawing={
            airVents === 'not_applicable' ? null : (
              <VentDrawing position={airVents} />
            )
          }
        />
      </View>
      <AppText variant="secondary">{airflow.note}</AppText>
      {airflow.moveOn !== null && (
        <AppText variant="secondary">
          <AppText variant="secondaryStrong" color="accent">
            {t('advice.moveOn')}
          </AppText>{' '}
          {airflow.moveOn}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', gap: space.small},
});
