import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-static/icons/book-open.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {selectFires} from '../../store/selectors';
import {space} from '../../stylesheets/spacing';
import {AppText, Heading} from '../generic/AppText';
import {EmptyHearth} from '../generic/EmptyHearth';
import {FireRow} from '../generic/FireRow';
import {LinkButton} from '../generic/LinkButton';
import {EdgeToEdge} from '../generic/Page';
import {Spread} from '../generic/Spread';

const RECENT_COUNT = 3;

export function RecentFires(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const recent = useAppSelector(selectFires).slice(0, RECENT_COUNT);

  if (recent.length === 0) {
    return (
      <View style={styles.empty}>
        <EmptyHearth width={132} />
        <AppText style={styles.emptyMessage}>{t('home.noFires')}</AppText>
        <LinkButton
          icon={BookOpen}
          label={t('common.openGuides')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Guides'})}
        />
      </View>
    );
  }
  return (
    <View style={styles.recent}>
      <Spread>
        <Heading>{t('home.recent')}</Heading>
        <LinkButton
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Log'})}
        />
      </Spread>
      <EdgeToEdge>
        {recent.map(fire => (
          <FireRow
            key={fire.entry.id}
            fire={fire}
            onPress={entryId => navigation.navigate('Entry', {entryId})}
          />
        ))}
      </EdgeToEdge>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {alignItems: 'center', paddingTop: space.section},
  emptyMessage: {marginTop: space.page, textAlign: 'center'},
  recent: {marginTop: -space.small},
});
