import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Svg, {G, Path, Rect} from 'react-native-svg';
import type {DamperSetting} from '../../models/enums';
import {corners} from '../../stylesheets/spacing';
import {themedStyles, usePalette} from '../../stylesheets/theme';

type Position = Exclude<DamperSetting, 'not_applicable'>;

const degreesFromOpen: Record<Position, number> = {
  fully_open: 0,
  half_open: 45,
  mostly_closed: 70,
  closed: 90,
};

const risingAir = 'M22 70V14m-4 5 4-5 4 5M48 70V14m-4 5 4-5 4 5';

/** A flue cut open, with its plate turning on a pivot. */
export function DamperDrawing({position}: {position: Position}): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const degrees = degreesFromOpen[position];
  const turned = useAnimatedStyle(() => ({
    transform: [{rotate: withTiming(`${degrees}deg`)}],
  }));
  return (
    <View style={styles.drawing}>
      <Svg width={70} height={84} style={StyleSheet.absoluteFill}>
        <Rect x={10} y={2} width={50} height={80} fill={palette.page} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M10 2v80M60 2v80" stroke={palette.text} strokeWidth={3} />
          {position !== 'closed' && (
            <Path d={risingAir} stroke={palette.accent} strokeWidth={2} />
          )}
        </G>
      </Svg>
      <Animated.View style={[styles.plate, turned]} />
      <View style={styles.pivot} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  drawing: {
    width: 70,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: {
    width: 6,
    height: 46,
    borderRadius: corners.pill,
    backgroundColor: palette.ember,
  },
  pivot: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderRadius: corners.pill,
    backgroundColor: palette.text,
  },
}));
