import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-static/icons/x.svg';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scrims} from '../../stylesheets/palettes';
import {corners, space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {Heading} from './AppText';
import {IconButton} from './IconButton';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * It is open for as long as it is mounted. The Modal gives it what the library
 * lacks: Android's back button, and keeping a screen reader inside it.
 */
export function Sheet({title, onClose, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <GestureHandlerRootView>
        <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
        <BottomSheet
          // Otherwise VoiceOver treats the sheet as one element and cannot reach its contents.
          accessible={false}
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + TOUCH_TARGET}
          backgroundStyle={styles.ground}
          handleIndicatorStyle={styles.handle}>
          <BottomSheetScrollView>
            <View style={styles.titleRow}>
              <Heading style={styles.title}>{title}</Heading>
              <IconButton
                icon={X}
                color="muted"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <View style={[styles.content, {marginBottom: insets.bottom}]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  backdrop: {flex: 1, backgroundColor: scrims.soft},
  ground: {
    borderRadius: corners.sheet,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  handle: {backgroundColor: palette.outline},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.page,
    paddingRight: space.tight,
  },
  title: {flex: 1},
  content: {paddingHorizontal: space.page, paddingBottom: space.page},
}));
