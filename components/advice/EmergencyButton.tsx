import {useNavigation} from '@react-navigation/native';
import Siren from 'lucide-static/icons/siren.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {corners, space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';

/** A red pill that stands out over a photo or the camera's picture. */
export function EmergencyButton(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Emergency')}
      style={styles.target}>
      <View style={styles.pill}>
        <Icon shape={Siren} color="onDanger" size={18} />
        <AppText variant="secondaryStrong" color="onDanger">
          {t('emergency.title')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  target: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: corners.pill,
    backgroundColor: palette.dangerGround,
  },
}));
