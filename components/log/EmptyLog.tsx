import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {Title} from '../generic/AppText';
import {Button} from '../generic/Button';
import {EmptyHearth} from '../generic/EmptyHearth';
import {EmptyState} from '../generic/EmptyState';
import {TabScreen} from '../generic/Screen';
import {useStartAnalysis} from '../generic/useStartAnalysis';
import {UnreadableNotice} from './UnreadableNotice';

export function EmptyLog(): ReactElement {
  const {t} = useTranslation();
  const start = useStartAnalysis('setup');
  return (
    <TabScreen>
      <ScrollView contentContainerStyle={styles.page}>
        <Title>{t('log.title')}</Title>
        <UnreadableNotice />
        <EmptyState
          picture={<EmptyHearth width={190} />}
          message={t('log.empty')}>
          <Button label={t('names.mode.setup')} onPress={start} />
        </EmptyState>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  page: {flexGrow: 1, gap: space.medium, padding: space.page},
});
