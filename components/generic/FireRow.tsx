import CircleCheck from 'lucide-static/icons/circle-check.svg';
import Circle from 'lucide-static/icons/circle.svg';
import MapPin from 'lucide-static/icons/map-pin.svg';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import type {LoggedFire} from '../../models/logEntry';
import {listRow} from '../../stylesheets/rows';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {fireFacts} from './fireFacts';
import {Icon} from './Icon';
import {Photo} from './Photo';
import {shortDate} from './shortDate';
import {Stars} from './Stars';
import {Touchable} from './Touchable';

const popIn = ZoomIn.duration(150);

interface Props {
  fire: LoggedFire;
  onPress: (entryId: string) => void;
  /** Given only while entries are being selected. */
  checked?: boolean;
}

function Row({fire, onPress, checked}: Props): ReactElement {
  const {entry} = fire;
  const {setup, method} = fireFacts(fire);
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress(entry.id)}
      style={[styles.row, checked && styles.checked]}>
      {checked !== undefined && (
        <Animated.View key={String(checked)} entering={popIn}>
          <Icon
            shape={checked ? CircleCheck : Circle}
            color={checked ? 'accent' : 'muted'}
            size={22}
          />
        </Animated.View>
      )}
      <Photo name={entry.photoUris[0]} style={styles.thumbnail} />
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="control" numberOfLines={2} style={styles.lead}>
            {entry.title}
          </AppText>
          <AppText variant="caption" color="muted">
            {shortDate(entry.createdAt)}
          </AppText>
        </View>
        <AppText variant="secondary">
          {setup} · {method}
        </AppText>
        <View style={styles.line}>
          <View style={[styles.place, styles.lead]}>
            {entry.placeLabel !== null && (
              <>
                <Icon shape={MapPin} color="muted" size={13} />
                <AppText
                  variant="caption"
                  color="muted"
                  numberOfLines={1}
                  style={styles.words}>
                  {entry.placeLabel}
                </AppText>
              </>
            )}
          </View>
          {entry.rating !== null && <Stars rating={entry.rating} />}
        </View>
      </View>
    </Touchable>
  );
}

export const FireRow = memo(Row);

const useStyles = themedStyles(palette => ({
  row: listRow(palette),
  checked: {backgroundColor: palette.panel},
  thumbnail: {width: 84, height: 64, borderRadius: corners.picture},
  words: {flex: 1},
  // With large text the date and the stars drop to a line of their own.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.small,
  },
  lead: {flexGrow: 1, flexShrink: 1, flexBasis: 100},
  place: {flexDirection: 'row', alignItems: 'center', gap: space.tight},
}));
