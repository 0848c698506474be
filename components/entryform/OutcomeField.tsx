import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {outcomes, type Outcome} from '../../models/enums';
import {space} from '../../stylesheets/spacing';
import {Label} from '../generic/AppText';
import {Chip} from '../generic/Chip';

interface Props {
  outcome: Outcome | null;
  onChange: (outcome: Outcome | null) => void;
}

export function OutcomeField({outcome, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const label = t('entry.field.outcome');
  return (
    <View>
      <Label>{label}</Label>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {outcomes.map(option => (
          <View key={option} style={styles.half}>
            <Chip
              role="radio"
              label={t(`names.outcome.${option}`)}
              selected={option === outcome}
              onPress={() => onChange(option === outcome ? null : option)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.small},
  half: {flexGrow: 1, flexBasis: '40%'},
});
