import OctagonAlert from 'lucide-static/icons/octagon-alert.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SafetyFlag} from '../../models/advice';
import {emergencyOf} from '../../playbook';
import {dangerGradient} from '../../stylesheets/palettes';
import {space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {useServices} from '../generic/services';
import {useAnnouncement} from '../generic/useAnnouncement';
import {FlagEmergencyLink, FlagGuideLink} from './FlagLinks';
import {flagWords} from './flagWords';

/** A red banner for each high flag. They scroll with the page, so any number leaves the advice in reach. */
export function HighFlags({flags}: {flags: SafetyFlag[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const high = flags.filter(flag => flag.severity === 'high');
  useAnnouncement(
    high.map(({message}) => t('advice.danger', {message})).join(' '),
  );
  return (
    <View style={styles.banners}>
      {high.map(flag => (
        <Banner key={flag.code + flag.message + flag.seen} flag={flag} />
      ))}
    </View>
  );
}

function Banner({flag}: {flag: SafetyFlag}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {Gradient} = useServices();
  const {headline, action} = flagWords(flag);
  const emergency = emergencyOf(flag);
  return (
    <View
      testID="high-flag"
      style={[styles.banner, emergency && styles.aboveLink]}>
      <Gradient
        colors={dangerGradient}
        direction="across"
        style={StyleSheet.absoluteFill}
      />
      <Icon shape={OctagonAlert} color="onDanger" size={26} />
      <View style={styles.body}>
        <View accessible role="alert">
          <AppText variant="bodyStrong" color="onDanger">
            {headline}
          </AppText>
          {action !== '' && (
            <AppText variant="secondary" color="onDanger">
              {action}
            </AppText>
          )}
          {Boolean(flag.seen) && (
            <AppText variant="caption" color="onDanger" style={styles.seen}>
              {t('advice.seen', {seen: flag.seen})}
            </AppText>
          )}
        </View>
        {emergency && <FlagEmergencyLink type={emergency} color="onDanger" />}
      </View>
      <FlagGuideLink flag={flag} color="onDanger" />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  banners: {gap: 1},
  banner: {
    flexDirection: 'row',
    gap: space.medium,
    paddingHorizontal: space.page,
    paddingVertical: space.medium,
    // Keeps the banner red even if the native gradient fails to draw.
    backgroundColor: palette.dangerGround,
  },
  aboveLink: {paddingBottom: 0},
  body: {flex: 1},
  seen: {marginTop: space.tight},
}));
