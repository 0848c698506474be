import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {corners, space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles, usePalette} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Touchable} from './Touchable';

const labelColors = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onDanger',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof labelColors;
  icon?: IconShape;
  disabled?: boolean;
  busy?: boolean;
  /** Takes an equal share of a ButtonRow. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled = false,
  busy = false,
  fill = false,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = labelColors[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], fill && styles.fill]}>
      {busy && <ActivityIndicator color={palette[color]} />}
      {icon && !busy && <Icon shape={icon} color={color} />}
      <AppText
        variant="control"
        color={color}
        // Buttons side by side have no room for a word at any larger size.
        maxFontSizeMultiplier={fill ? 1.7 : undefined}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.page,
    paddingVertical: space.tight,
    borderRadius: corners.control,
  },
  primary: {backgroundColor: palette.accent},
  secondary: {borderWidth: 1, borderColor: palette.accent},
  danger: {backgroundColor: palette.dangerGround},
  fill: {flex: 1, paddingHorizontal: space.tight},
  label: {flexShrink: 1, textAlign: 'center'},
  row: {flexDirection: 'row', gap: space.small},
}));
