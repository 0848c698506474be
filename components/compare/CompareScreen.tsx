import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_RATING, type LogEntry} from '../../models/logEntry';
import {useAppSelector} from '../../store/hooks';
import {selectFire} from '../../store/selectors';
import {corners, space} from '../../stylesheets/spacing';
import {Disclaimer} from '../advice/Disclaimer';
import {AppText, Title} from '../generic/AppText';
import {factNames, fireFacts} from '../generic/fireFacts';
import {Gone} from '../generic/Gone';
import {EdgeToEdge, Page} from '../generic/Page';
import {Photo} from '../generic/Photo';
import {Screen} from '../generic/Screen';
import {shortDate} from '../generic/shortDate';
import {Stars} from '../generic/Stars';
import {Touchable} from '../generic/Touchable';
import type {ScreenProps} from '../routes';
import {ComparedRow, type Cell} from './ComparedRow';

export function CompareScreen({
  navigation,
  route,
}: ScreenProps<'Compare'>): ReactElement {
  const {t} = useTranslation();
  const [firstId, secondId] = route.params.entryIds;
  const first = useAppSelector(state => selectFire(state, firstId));
  const second = useAppSelector(state => selectFire(state, secondId));
  if (!first || !second) {
    return <Gone />;
  }
  const firstFacts = fireFacts(first);
  const secondFacts = fireFacts(second);

  function ratingCell({rating}: LogEntry): Cell {
    if (rating === null) {
      return {words: t('entry.notRated')};
    }
    return {
      words: t('common.rating', {rating, max: MAX_RATING}),
      picture: <Stars rating={rating} size={17} />,
    };
  }

  return (
    <Screen>
      <Page>
        <Title>{t('compare.title')}</Title>
        <View style={styles.entries}>
          {[first.entry, second.entry].map(entry => (
            <Touchable
              key={entry.id}
              onPress={() => navigation.push('Entry', {entryId: entry.id})}
              style={styles.entry}>
              <Photo name={entry.photoUris[0]} style={styles.photo} />
              <AppText variant="bodyStrong">{entry.title}</AppText>
              <AppText variant="caption" color="muted">
                {shortDate(entry.createdAt)}
              </AppText>
            </Touchable>
          ))}
        </View>
        <EdgeToEdge>
          {factNames.map(name => (
            <ComparedRow
              key={name}
              label={t(`entry.field.${name}`)}
              first={{words: firstFacts[name]}}
              second={{words: secondFacts[name]}}
            />
          ))}
          <ComparedRow
            label={t('entry.field.rating')}
            first={ratingCell(first.entry)}
            second={ratingCell(second.entry)}
          />
          <ComparedRow
            label={t('entry.field.notes')}
            first={{words: first.entry.notes || t('entry.noNotes')}}
            second={{words: second.entry.notes || t('entry.noNotes')}}
          />
        </EdgeToEdge>
        <Disclaimer />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entries: {flexDirection: 'row', gap: space.medium},
  entry: {flex: 1},
  photo: {
    aspectRatio: 1.6,
    marginBottom: space.small,
    borderRadius: corners.picture,
  },
});
