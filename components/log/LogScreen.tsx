import ChartColumn from 'lucide-static/icons/chart-column.svg';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {selectFires} from '../../store/selectors';
import {space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {AppText, Title} from '../generic/AppText';
import {Button} from '../generic/Button';
import {CountPill} from '../generic/CountPill';
import {IconButton} from '../generic/IconButton';
import {LinkButton} from '../generic/LinkButton';
import {TabScreen} from '../generic/Screen';
import {Spread} from '../generic/Spread';
import {useAnnouncement} from '../generic/useAnnouncement';
import type {TabProps} from '../routes';
import {EmptyLog} from './EmptyLog';
import {FireBrowser} from './FireBrowser';
import {UnreadableNotice} from './UnreadableNotice';
import {useSelection} from './useSelection';

export function LogScreen({navigation}: TabProps<'Log'>): ReactElement {
  const {t} = useTranslation();
  const fires = useAppSelector(selectFires);
  const selection = useSelection();
  const [first, second] = selection.ids ?? [];
  const tally =
    selection.ids && t('log.selected', {number: selection.ids.length});
  useAnnouncement(tally);
  const openEntry = useCallback(
    (entryId: string): void => navigation.navigate('Entry', {entryId}),
    [navigation],
  );

  function compare(): void {
    if (first && second) {
      navigation.navigate('Compare', {entryIds: [first, second]});
    }
  }

  if (fires.length === 0) {
    return <EmptyLog />;
  }
  return (
    <TabScreen
      actions={
        <IconButton
          icon={ChartColumn}
          label={t('whatWorked.title')}
          onPress={() => navigation.navigate('WhatWorked')}
        />
      }
      footer={
        selection.ids && (
          <Spread>
            <AppText>{tally}</AppText>
            <Button
              label={t('compare.action')}
              disabled={!second}
              onPress={compare}
            />
          </Spread>
        )
      }>
      <FireBrowser
        fires={fires}
        checkedIds={selection.ids}
        onPress={selection.ids ? selection.toggle : openEntry}>
        <Spread>
          <View style={styles.title}>
            <Title>{t('log.title')}</Title>
            <CountPill count={fires.length} />
          </View>
          {fires.length > 1 && (
            <LinkButton
              label={t(selection.ids ? 'common.cancel' : 'log.select')}
              onPress={selection.ids ? selection.end : selection.start}
            />
          )}
        </Spread>
        <UnreadableNotice />
      </FireBrowser>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: TOUCH_TARGET,
  },
});
