import Phone from 'lucide-static/icons/phone.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {emergencyNumbers} from '../../playbook';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText, Label} from './AppText';
import {Icon} from './Icon';
import {showToast} from './toasts';
import {Touchable} from './Touchable';

/** Every number is shown, because a phone's region setting does not say where its owner is. */
export function EmergencyNumbers(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  function dial(number: string): void {
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast('error', t('emergency.cannotDial', {number})),
    );
  }

  return (
    <View style={styles.numbers}>
      <Label color="danger" style={styles.label}>
        {t('emergency.callFromSafety')}
      </Label>
      {emergencyNumbers.map(({place, number}) => (
        <Touchable
          key={number}
          aria-label={t('emergency.call', {number, place})}
          onPress={() => dial(number)}
          style={styles.button}>
          <View style={styles.number}>
            <Icon shape={Phone} color="onDanger" size={15} />
            <AppText variant="bodyStrong" color="onDanger">
              {number}
            </AppText>
          </View>
          <AppText variant="caption" color="onDanger">
            {place}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  numbers: {flexDirection: 'row', flexWrap: 'wrap', gap: space.small},
  label: {width: '100%'},
  button: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '25%',
    paddingHorizontal: space.small,
    paddingVertical: 6,
    borderRadius: corners.control,
    backgroundColor: palette.dangerGround,
  },
  number: {flexDirection: 'row', alignItems: 'center', gap: space.tight},
}));
