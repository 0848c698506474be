import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Palette} from '../../stylesheets/palettes';
import {space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconShape;
  color?: keyof Palette;
  /** For a screen reader, where the label makes sense only beside its neighbors. */
  spokenLabel?: string;
}

export function LinkButton({
  label,
  onPress,
  icon,
  color = 'accent',
  spokenLabel = label,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={styles.link}>
      {icon && <Icon shape={icon} color={color} size={18} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
  },
  label: {flexShrink: 1},
});
