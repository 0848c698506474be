import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
} from 'react-native';
import {coordinatesOf} from '../../models/entryRules';
import type {LoggedFire} from '../../models/logEntry';
import {space} from '../../stylesheets/spacing';
import {AppText, Label} from '../generic/AppText';
import {factNames, fireFacts} from '../generic/fireFacts';

/** Above this text size two columns would break words in the middle. */
const TWO_COLUMNS_UP_TO = 1.5;

export function EntryFacts({fire}: {fire: LoggedFire}): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const column = fontScale > TWO_COLUMNS_UP_TO ? '100%' : '50%';
  const facts = fireFacts(fire);
  const {entry} = fire;
  return (
    <View style={styles.facts}>
      {factNames.map(name => (
        <Fact
          key={name}
          label={t(`entry.field.${name}`)}
          value={facts[name]}
          width={column}
        />
      ))}
      <Fact
        label={t('entry.field.placeLabel')}
        value={entry.placeLabel}
        width={column}
      />
      <Fact
        label={t('entry.field.location')}
        value={coordinatesOf(entry)}
        width={column}
      />
      <Fact label={t('entry.field.notes')} value={entry.notes} width="100%" />
    </View>
  );
}

interface FactProps {
  label: string;
  value: string | null;
  width: DimensionValue;
}

function Fact({label, value, width}: FactProps): ReactElement | null {
  if (!value) {
    return null;
  }
  return (
    <View style={[styles.fact, {width}]}>
      <Label>{label}</Label>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.medium},
  fact: {gap: 2, paddingRight: space.small},
});
