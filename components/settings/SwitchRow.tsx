import type {ReactElement} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {usePalette} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Touchable} from '../generic/Touchable';

interface Props {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is too small a target. */
export function SwitchRow({
  label,
  detail,
  value,
  onChange,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.words}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{false: palette.outline, true: palette.accent}}
          thumbColor={palette.onBar}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.page,
    minHeight: TOUCH_TARGET,
  },
  words: {flex: 1},
  indicator: {pointerEvents: 'none'},
});
