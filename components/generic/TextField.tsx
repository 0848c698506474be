import CircleAlert from 'lucide-static/icons/circle-alert.svg';
import {useEffect, useRef, useState, type ReactElement, type Ref} from 'react';
import {Keyboard, TextInput, View, type TextInputProps} from 'react-native';
import {corners, space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles, usePalette} from '../../stylesheets/theme';
import {inputType} from '../../stylesheets/typography';
import {AppText, Label} from './AppText';
import {Icon} from './Icon';
import {useScrollTo} from './Page';
import {useAnnouncement} from './useAnnouncement';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({label, error, ...rest}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const scrollTo = useScrollTo();
  const field = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  // The keyboard shrinks the page, which can leave the field being typed in out of view.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const reveal = (): void => scrollTo(field.current);
    if (Keyboard.isVisible()) {
      reveal();
    }
    const opening = Keyboard.addListener('keyboardDidShow', reveal);
    return (): void => opening.remove();
  }, [isFocused, scrollTo]);

  return (
    <View ref={field} style={styles.field}>
      <Label>{label}</Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
        {...rest}
      />
      {error !== undefined && (
        <View style={styles.error}>
          <Icon shape={CircleAlert} color="danger" size={16} />
          <AppText variant="secondary" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  field: {gap: space.tight},
  input: {
    ...inputType,
    minHeight: TOUCH_TARGET,
    padding: space.medium,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: palette.outline,
    color: palette.text,
  },
  // The cap keeps the cursor above the keyboard on a small phone.
  multiline: {minHeight: 112, maxHeight: 180, verticalAlign: 'top'},
  invalid: {borderColor: palette.danger},
  error: {flexDirection: 'row', alignItems: 'center', gap: space.tight},
  errorText: {flex: 1},
}));
