import Flame from 'lucide-static/icons/flame.svg';
import ImageOff from 'lucide-static/icons/image-off.svg';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {themedStyles} from '../../stylesheets/theme';
import {Icon} from './Icon';
import {useServices} from './services';

interface Props {
  /** A record with no photo passes undefined, and gets a placeholder. */
  name: string | undefined;
  style: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
}

export function Photo({name, style, fit = 'cover'}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {photoFiles} = useServices();
  const [missingName, setMissingName] = useState<string>();

  if (name === undefined || name === missingName) {
    return (
      <View
        accessible
        role="img"
        aria-label={t(name ? 'common.photoMissing' : 'common.noPhoto')}
        style={[styles.frame, style]}>
        <Icon shape={name ? ImageOff : Flame} color="muted" size={26} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        accessible
        aria-label={t('common.photo')}
        source={{uri: photoFiles.uriOf(name)}}
        resizeMode={fit}
        // Android then decodes a thumbnail at its own size, not the photo's.
        resizeMethod="resize"
        onError={() => setMissingName(name)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.hairline,
  },
}));
