import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Palette} from '../../stylesheets/palettes';
import {TOUCH_TARGET} from '../../stylesheets/spacing';
import {Icon, type IconShape} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconShape;
  label: string;
  onPress: () => void;
  color?: keyof Palette;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onBar',
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon shape={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
