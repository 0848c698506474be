import Check from 'lucide-static/icons/check.svg';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {corners, space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  role: 'checkbox' | 'radio' | 'button';
  selected: boolean;
  onPress: () => void;
  trailingIcon?: IconShape;
  spokenLabel?: string;
}

export function Chip({
  label,
  role,
  selected,
  onPress,
  trailingIcon,
  spokenLabel = label,
}: Props): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {selected && <Icon shape={Check} color={color} size={15} />}
        <AppText
          variant={selected ? 'secondaryStrong' : 'secondary'}
          color={color}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon shape={trailingIcon} color={color} size={15} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. It brings the page's side margins with it. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  target: {minHeight: TOUCH_TARGET, paddingVertical: 6},
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    minHeight: 36,
    paddingHorizontal: space.medium,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selected: {backgroundColor: palette.accent, borderColor: palette.accent},
  label: {flexShrink: 1, textAlign: 'center'},
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {gap: space.small, paddingHorizontal: space.page},
}));
