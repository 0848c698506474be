import Search from 'lucide-static/icons/search.svg';
import X from 'lucide-static/icons/x.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {corners, space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles, usePalette} from '../../stylesheets/theme';
import {inputType} from '../../stylesheets/typography';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({label, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Icon shape={Search} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.medium,
    borderRadius: corners.control,
    backgroundColor: palette.panel,
  },
  input: {
    ...inputType,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.small,
    color: palette.text,
  },
}));
