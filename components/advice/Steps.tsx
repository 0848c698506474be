import type {ReactElement} from 'react';
import {View} from 'react-native';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {fonts} from '../../stylesheets/typography';
import {AppText} from '../generic/AppText';

export function Steps({steps}: {steps: string[]}): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} accessible role="listitem" style={styles.step}>
          <View style={styles.badge}>
            <AppText variant="control" color="accent" style={styles.number}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.words}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  list: {gap: space.medium},
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: space.medium},
  badge: {
    alignItems: 'center',
    minWidth: 26,
    paddingHorizontal: space.small,
    paddingVertical: 3,
    borderRadius: corners.pill,
    backgroundColor: palette.panel,
  },
  number: {fontFamily: fonts.display},
  words: {flex: 1, paddingTop: 2},
}));
