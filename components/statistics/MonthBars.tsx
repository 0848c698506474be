import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {MonthCount} from '../../models/whatWorked';
import {space} from '../../stylesheets/spacing';
import {usePalette} from '../../stylesheets/theme';
import {AppText, Heading} from '../generic/AppText';
import {Section} from '../generic/Page';
import {Spread} from '../generic/Spread';

const BAR_WIDTH = 40;
const TALLEST_BAR = 96;

export function MonthBars({
  months,
}: {
  months: MonthCount[];
}): ReactElement | null {
  const {t} = useTranslation();
  const palette = usePalette();
  const first = months[0];
  const last = months[months.length - 1];
  if (!first || !last) {
    return null;
  }
  const most = Math.max(...months.map(({count}) => count));
  return (
    <Section>
      <Spread>
        <Heading>{t('whatWorked.byMonth')}</Heading>
        <AppText variant="caption" color="muted">
          {t('whatWorked.monthRange', {
            from: format(first.month, 'MMM yyyy'),
            to: format(last.month, 'MMM yyyy'),
          })}
        </AppText>
      </Spread>
      <View style={styles.chart}>
        {months.map(({month, count}) => {
          const size = {
            width: BAR_WIDTH,
            height: Math.max(1, (count / most) * TALLEST_BAR),
          };
          return (
            <View
              key={month.getTime()}
              accessible
              role="img"
              aria-label={`${format(month, 'MMMM yyyy')}: ${count}`}
              style={styles.month}>
              <AppText variant="caption">{count}</AppText>
              <Svg {...size}>
                <Rect {...size} rx={3} fill={palette.ember} />
              </Svg>
              <AppText variant="caption" color="muted">
                {format(month, 'MMM')}
              </AppText>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end'},
  month: {flex: 1, alignItems: 'center', gap: space.tight},
});
