import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {articles} from '../../assets/guides';
import {guideSections} from '../../models/guide';
import {
  indexGuides,
  searchGuides,
  type GuideMatch,
} from '../../models/guideSearch';
import {useAppSelector} from '../../store/hooks';
import {selectUnits} from '../../store/selectors';
import {space} from '../../stylesheets/spacing';
import {Heading, Title} from '../generic/AppText';
import {CountPill} from '../generic/CountPill';
import {NoMatch} from '../generic/NoMatch';
import {TabScreen} from '../generic/Screen';
import {SearchField} from '../generic/SearchField';
import {GuideRow} from './GuideRow';

const allArticles = Object.values(articles);

export function GuidesScreen(): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <TabScreen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}>
        <View style={styles.top}>
          <Title>{t('guides.title')}</Title>
          <SearchField
            label={t('guides.search')}
            value={query}
            onChange={setQuery}
          />
        </View>
        {query.trim() === '' ? (
          guideSections.map(section => (
            <GuideList
              key={section}
              title={t(`guides.sections.${section}`)}
              guides={allArticles.filter(
                article => article.section === section,
              )}
            />
          ))
        ) : (
          <SearchResults query={query} onShowAll={() => setQuery('')} />
        )}
      </ScrollView>
    </TabScreen>
  );
}

interface SearchResultsProps {
  query: string;
  onShowAll: () => void;
}

function SearchResults({query, onShowAll}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const units = useAppSelector(selectUnits);
  const index = useMemo(() => indexGuides(allArticles, units), [units]);
  const matches = searchGuides(index, query);

  if (matches.length > 0) {
    return <GuideList title={t('guides.results')} guides={matches} />;
  }
  return (
    <NoMatch
      message={t('guides.noMatch')}
      clearLabel={t('guides.showAll')}
      onClear={onShowAll}
    />
  );
}

interface GuideListProps {
  title: string;
  guides: GuideMatch[];
}

function GuideList({title, guides}: GuideListProps): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <Heading>{title}</Heading>
        <CountPill count={guides.length} />
      </View>
      {guides.map(({id, passage}) => (
        <GuideRow key={id} id={id} passage={passage} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: space.medium, paddingVertical: space.page},
  top: {gap: space.medium, paddingHorizontal: space.page},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.page,
    paddingBottom: space.small,
  },
});
