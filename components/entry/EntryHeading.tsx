import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {LogEntry} from '../../models/logEntry';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText, Title} from '../generic/AppText';
import {Stars} from '../generic/Stars';

/** With less room than this, at the normal text size, the date stamp drops below the title. */
const TITLE_ROOM = 160;
const LONG_TITLE = 36;

export function EntryHeading({entry}: {entry: LogEntry}): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {title, rating, createdAt} = entry;
  return (
    <View style={styles.heading}>
      <View style={[styles.words, {flexBasis: TITLE_ROOM * fontScale}]}>
        <Title variant={title.length > LONG_TITLE ? 'heading' : 'title'}>
          {title}
        </Title>
        {rating !== null && <Stars rating={rating} size={19} />}
      </View>
      <View
        accessible
        aria-label={format(createdAt, 'EEEE d MMMM yyyy')}
        style={styles.stamp}>
        <View style={styles.month}>
          <AppText variant="caption" color="muted">
            {format(createdAt, 'EEEE')}
          </AppText>
          <AppText variant="control">{format(createdAt, 'MMMM')}</AppText>
          <AppText variant="caption" color="muted">
            {format(createdAt, 'yyyy')}
          </AppText>
        </View>
        <View style={styles.day}>
          <AppText variant="title" color="onBar">
            {format(createdAt, 'd')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.small,
  },
  words: {flexGrow: 1, flexShrink: 1, gap: space.tight},
  stamp: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: corners.control,
    backgroundColor: palette.panel,
  },
  month: {alignItems: 'center', paddingHorizontal: space.small},
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 50,
    paddingHorizontal: space.tight,
    borderRadius: corners.picture,
    backgroundColor: palette.bar,
  },
}));
