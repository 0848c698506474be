import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {VentSetting} from '../../models/enums';
import {corners} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';

type Position = Exclude<VentSetting, 'not_applicable'>;

const openShare: Record<Position, number> = {
  fully_open: 1,
  half: 0.5,
  minimal: 0.15,
};

const SLOT_WIDTH = 16;
const KNOB_SIZE = 16;
const KNOB_TRAVEL = 84;
const slots = [1, 2, 3, 4];

/** A slotted vent, with the shutter that slides across its slots. */
export function VentDrawing({position}: {position: Position}): ReactElement {
  const styles = useStyles();
  const open = openShare[position];
  const shutterSlid = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(open * SLOT_WIDTH)}],
  }));
  const knobSlid = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(open * KNOB_TRAVEL)}],
  }));
  return (
    <View style={styles.drawing}>
      <View style={styles.plate}>
        {slots.map(slot => (
          <View key={slot} style={styles.slot}>
            <Animated.View style={[styles.shutter, shutterSlid]} />
          </View>
        ))}
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.knob, knobSlid]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  drawing: {alignItems: 'center', gap: 14},
  plate: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: corners.control,
    borderWidth: 3,
    borderColor: palette.text,
  },
  slot: {
    width: SLOT_WIDTH,
    height: 22,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: palette.accent,
  },
  shutter: {flex: 1, backgroundColor: palette.outline},
  track: {
    width: KNOB_TRAVEL + KNOB_SIZE,
    height: 4,
    justifyContent: 'center',
    borderRadius: corners.pill,
    backgroundColor: palette.outline,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: corners.pill,
    backgroundColor: palette.ember,
  },
}));
