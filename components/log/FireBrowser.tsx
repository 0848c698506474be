import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {LoggedFire} from '../../models/logEntry';
import {queryLog, wholeLog} from '../../models/logQuery';
import {space} from '../../stylesheets/spacing';
import {FireRow} from '../generic/FireRow';
import {NoMatch} from '../generic/NoMatch';
import {SearchField} from '../generic/SearchField';
import {LogFilters} from './LogFilters';
import {useSearchPreparation} from './useSearchPreparation';

/** How many screens of rows stay mounted. The default of 21 would hold 200 photos in memory. */
const MOUNTED_SCREENS = 5;

interface Props {
  fires: LoggedFire[];
  onPress: (entryId: string) => void;
  /** Given only while entries are being selected. */
  checkedIds?: string[];
  /** The heading, above the search field. */
  children: ReactNode;
}

/** A list of fires to search, filter and sort. */
export function FireBrowser({
  fires,
  onPress,
  checkedIds,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState(wholeLog);
  const matches = useMemo(() => queryLog(fires, query), [fires, query]);
  useSearchPreparation(fires);

  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>
        {children}
        <SearchField
          label={t('log.search')}
          value={query.search}
          onChange={search => setQuery({...query, search})}
        />
      </View>
      <LogFilters fires={fires} query={query} onChange={setQuery} />
    </View>
  );
  const noMatch = (
    <NoMatch
      message={t('log.noMatch')}
      clearLabel={t('log.showAll')}
      onClear={() => setQuery({...wholeLog, order: query.order})}
    />
  );

  return (
    <FlatList
      data={matches}
      keyExtractor={fire => fire.entry.id}
      renderItem={({item: fire}) => (
        <FireRow
          fire={fire}
          checked={checkedIds?.includes(fire.entry.id)}
          onPress={onPress}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={noMatch}
      windowSize={MOUNTED_SCREENS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1},
  header: {gap: 6, paddingVertical: space.small},
  heading: {gap: space.tight, paddingHorizontal: space.page},
});
