import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {selectFire, selectFires} from '../../store/selectors';
import {space} from '../../stylesheets/spacing';
import {AppText, Title} from '../generic/AppText';
import {Button} from '../generic/Button';
import {EmptyHearth} from '../generic/EmptyHearth';
import {EmptyState} from '../generic/EmptyState';
import {Gone} from '../generic/Gone';
import {Screen} from '../generic/Screen';
import {useStartAnalysis} from '../generic/useStartAnalysis';
import type {ScreenProps} from '../routes';
import {FireBrowser} from './FireBrowser';

/** Picks the second fire for a comparison that began on an entry's page. */
export function CompareWithScreen({
  navigation,
  route,
}: ScreenProps<'CompareWith'>): ReactElement {
  const {entryId} = route.params;
  const {t} = useTranslation();
  const start = useStartAnalysis('setup');
  const fire = useAppSelector(state => selectFire(state, entryId));
  const fires = useAppSelector(selectFires);
  const others = useMemo(
    () => fires.filter(other => other !== fire),
    [fires, fire],
  );

  if (!fire) {
    return <Gone />;
  }
  if (others.length === 0) {
    return (
      <Screen>
        <EmptyState
          picture={<EmptyHearth width={150} />}
          message={t('log.nothingToCompare')}>
          <Button label={t('names.mode.setup')} onPress={start} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <FireBrowser
        fires={others}
        onPress={otherId =>
          navigation.replace('Compare', {entryIds: [entryId, otherId]})
        }>
        <View style={styles.heading}>
          <Title>{t('log.compareWith')}</Title>
          <AppText variant="secondary" color="muted">
            {t('log.pickOther', {title: fire.entry.title})}
          </AppText>
        </View>
      </FireBrowser>
    </Screen>
  );
}

const styles = StyleSheet.create({heading: {paddingVertical: space.small}});
