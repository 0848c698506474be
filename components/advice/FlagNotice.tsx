import Info from 'lucide-static/icons/info.svg';
import TriangleAlert from 'lucide-static/icons/triangle-alert.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SafetyFlag} from '../../models/advice';
import {emergencyOf} from '../../playbook';
import {space} from '../../stylesheets/spacing';
import {AppText} from '../generic/AppText';
import {Notice} from '../generic/Notice';
import {FlagEmergencyLink, FlagGuideLink} from './FlagLinks';
import {flagWords} from './flagWords';

/** The medium and low flags, which follow the red banners. */
export function LesserFlags({
  flags,
}: {
  flags: SafetyFlag[];
}): ReactElement | null {
  const lesser = flags.filter(flag => flag.severity !== 'high');
  if (lesser.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {lesser.map(flag => (
        <FlagNotice key={flag.code + flag.message + flag.seen} flag={flag} />
      ))}
    </View>
  );
}

export function FlagNotice({flag}: {flag: SafetyFlag}): ReactElement {
  const {t} = useTranslation();
  const {headline, action} = flagWords(flag);
  const isLow = flag.severity === 'low';
  const color = isLow ? 'accent' : 'caution';
  const emergency = emergencyOf(flag);
  return (
    <Notice
      tone={isLow ? 'plain' : 'caution'}
      icon={isLow ? Info : TriangleAlert}
      links={emergency && <FlagEmergencyLink type={emergency} color={color} />}
      corner={<FlagGuideLink flag={flag} color={color} />}>
      <AppText variant="secondaryStrong" color={color}>
        {headline}
      </AppText>{' '}
      {action}
      {flag.seen && ` ${t('advice.seen', {seen: flag.seen})}`}
    </Notice>
  );
}

const styles = StyleSheet.create({list: {gap: space.small}});
