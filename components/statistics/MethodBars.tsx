import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {firstTryRate, type MethodRecord} from '../../models/whatWorked';
import {space} from '../../stylesheets/spacing';
import {usePalette} from '../../stylesheets/theme';
import {AppText, Heading} from '../generic/AppText';
import {Section} from '../generic/Page';
import {Spread} from '../generic/Spread';

const bar = {height: 10, rx: 5};

export function MethodBars({records}: {records: MethodRecord[]}): ReactElement {
  const {t} = useTranslation();
  return (
    <Section>
      <Heading>{t('names.outcome.lit_first_try')}</Heading>
      {records.map(record => (
        <MethodBar key={record.method} record={record} />
      ))}
      <AppText variant="caption" color="muted">
        {t('whatWorked.counted')}
      </AppText>
    </Section>
  );
}

function MethodBar({record}: {record: MethodRecord}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const method = t(`names.method.${record.method}`);
  const score = t('common.position', {
    number: record.firstTries,
    total: record.starts,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={`${method}: ${score}`}
      style={styles.row}>
      <Spread>
        <AppText>{method}</AppText>
        <AppText variant="caption" color="muted">
          {score}
        </AppText>
      </Spread>
      <Svg width="100%" height={bar.height}>
        <Rect {...bar} width="100%" fill={palette.hairline} />
        <Rect
          {...bar}
          width={`${firstTryRate(record) * 100}%`}
          fill={palette.accent}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({row: {gap: space.tight}});
