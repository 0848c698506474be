import {useNavigation} from '@react-navigation/native';
import X from 'lucide-static/icons/x.svg';
import ZapOff from 'lucide-static/icons/zap-off.svg';
import Zap from 'lucide-static/icons/zap.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Mode} from '../../models/enums';
import {scrims} from '../../stylesheets/palettes';
import {space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {AppText} from '../generic/AppText';
import {IconButton} from '../generic/IconButton';
import {useServices} from '../generic/services';

const fade = [scrims.soft, scrims.clear];

interface Props {
  mode: Mode;
  showTip: boolean;
  /** Undefined where the camera has no flash. */
  flash: boolean | undefined;
  onFlash: (on: boolean) => void;
}

export function CaptureBar({
  mode,
  showTip,
  flash,
  onFlash,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {Gradient} = useServices();
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <View style={styles.row}>
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t(`names.mode.${mode}`)}
        </AppText>
        <View style={styles.flash}>
          {flash !== undefined && (
            <IconButton
              icon={flash ? Zap : ZapOff}
              label={t(flash ? 'capture.flashOff' : 'capture.flashOn')}
              onPress={() => onFlash(!flash)}
            />
          )}
        </View>
      </View>
      {showTip && (
        <AppText variant="caption" style={styles.tip}>
          {t(`capture.tip.${mode}`)}
        </AppText>
      )}
      <Gradient colors={fade} direction="down" style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: scrims.soft},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.tight,
  },
  title: {flex: 1, textAlign: 'center'},
  flash: {width: TOUCH_TARGET},
  tip: {paddingHorizontal: space.page, textAlign: 'center'},
  fade: {height: 40, marginBottom: -40},
});
