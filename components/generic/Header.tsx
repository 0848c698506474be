import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Mark from '../../assets/brand/mark.svg';
import {space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';

interface Props {
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({left, right}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <View style={styles.side}>{left}</View>
      <View aria-hidden style={styles.wordmark}>
        <Mark width={30} height={30} />
        <AppText variant="title" color="onBar" allowFontScaling={false}>
          {t('common.appName')}
        </AppText>
      </View>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.tight,
    backgroundColor: palette.bar,
  },
  side: {flex: 1, flexDirection: 'row', height: TOUCH_TARGET},
  right: {justifyContent: 'flex-end'},
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 6},
}));
