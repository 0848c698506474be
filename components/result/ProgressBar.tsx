import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {corners} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';

const FOREVER = -1;
const RUNNER_PERCENT = 40;

export function ProgressBar(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const left = useSharedValue(0);
  useEffect(() => {
    const crossing = withTiming(100 - RUNNER_PERCENT, {duration: 900});
    left.set(withRepeat(crossing, FOREVER, true));
  }, [left]);
  const moved = useAnimatedStyle(() => ({left: `${left.get()}%`}));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('result.analyzing')}
      style={styles.track}>
      <Animated.View style={[styles.runner, moved]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {borderRadius: corners.pill, backgroundColor: palette.hairline},
  runner: {
    width: `${RUNNER_PERCENT}%`,
    height: 6,
    borderRadius: corners.pill,
    backgroundColor: palette.ember,
  },
}));
