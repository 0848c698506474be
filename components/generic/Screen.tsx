import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-static/icons/chevron-left.svg';
import Settings from 'lucide-static/icons/settings.svg';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {Header} from './Header';
import {IconButton} from './IconButton';

interface Props {
  children: ReactNode;
  /** IconButtons for the header. */
  actions?: ReactNode;
  /** The main actions, which stay at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen of the stack, with a way back. */
export function Screen({actions, ...content}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const back = (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
  return (
    <Frame
      header={<Header left={back} right={actions} />}
      bottomInset={insets.bottom}
      {...content}
    />
  );
}

/** A screen of the tab bar, with a way to Settings. */
export function TabScreen({actions, ...content}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const settings = (
    <IconButton
      icon={Settings}
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Frame
      header={<Header left={actions} right={settings} />}
      bottomInset={0}
      {...content}
    />
  );
}

interface FrameProps extends Omit<Props, 'actions'> {
  header: ReactNode;
  bottomInset: number;
}

function Frame({
  header,
  children,
  footer,
  bottomInset,
}: FrameProps): ReactElement {
  const styles = useStyles();
  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      <View style={{height: bottomInset}} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.page},
  body: {flex: 1},
  footer: {
    gap: space.small,
    paddingHorizontal: space.page,
    paddingVertical: space.small,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
