import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-static/icons/book-open.svg';
import Siren from 'lucide-static/icons/siren.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SafetyFlag} from '../../models/advice';
import type {EmergencyType} from '../../models/enums';
import {guideForFlag} from '../../playbook';
import type {Palette} from '../../stylesheets/palettes';
import {space} from '../../stylesheets/spacing';
import {IconButton} from '../generic/IconButton';
import {LinkButton} from '../generic/LinkButton';
import {flagWords} from './flagWords';

interface EmergencyProps {
  type: EmergencyType;
  color: keyof Palette;
}

export function FlagEmergencyLink({type, color}: EmergencyProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkButton
      icon={Siren}
      color={color}
      label={t('emergency.steps')}
      onPress={() => navigation.navigate('Emergency', {type})}
    />
  );
}

interface GuideProps {
  flag: SafetyFlag;
  color: keyof Palette;
}

/** Sits in a flag's top corner, so that a list of flags stays short. */
export function FlagGuideLink({flag, color}: GuideProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const guideId = guideForFlag(flag);
  if (!guideId) {
    return null;
  }
  return (
    <View style={styles.corner}>
      <IconButton
        icon={BookOpen}
        color={color}
        label={t('advice.guideOn', {topic: flagWords(flag).headline})}
        onPress={() => navigation.navigate('Article', {guideId})}
      />
    </View>
  );
}

const styles = StyleSheet.create({corner: {margin: -space.medium}});
