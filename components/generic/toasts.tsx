import {t} from 'i18next';
import CircleAlert from 'lucide-static/icons/circle-alert.svg';
import CircleCheck from 'lucide-static/icons/circle-check.svg';
import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {SaveFailure} from '../../store/saveFailure';
import {corners, space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';

const visibleMs = {success: 2500, error: 6000};

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({type, text1: message, visibilityTime: visibleMs[type]});
  AccessibilityInfo.announceForAccessibility(message);
}

/** Tells the user why a workflow could not store something. */
export function showSaveFailure(error: unknown): void {
  const reason = error instanceof SaveFailure ? error.reason : 'write_failed';
  showToast('error', t(`failures.save.${reason}`));
}

const config: ToastConfig = {
  success: ({text1}) => <Bubble icon={CircleCheck} message={text1} />,
  error: ({text1}) => <Bubble icon={CircleAlert} message={text1} />,
};

export function Toasts(): ReactElement {
  const insets = useSafeAreaInsets();
  const belowHeader = insets.top + TOUCH_TARGET + space.small;
  return <Toast config={config} topOffset={belowHeader} />;
}

interface BubbleProps {
  icon: IconShape;
  message: string | undefined;
}

function Bubble({icon, message}: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Icon shape={icon} color="page" />
      <AppText variant="secondaryStrong" color="page" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    marginHorizontal: space.page,
    padding: space.medium,
    borderRadius: corners.panel,
    backgroundColor: palette.text,
  },
  message: {flexShrink: 1},
}));
