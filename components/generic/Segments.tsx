import type {ReactElement} from 'react';
import {View} from 'react-native';
import {corners, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  nameOf: (value: Value) => string;
  selected: Value;
  onSelect: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  values,
  nameOf,
  selected,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={styles.target}>
          <View style={[styles.segment, value === selected && styles.selected]}>
            <AppText
              variant={value === selected ? 'label' : 'caption'}
              color={value === selected ? 'onAccent' : 'text'}>
              {nameOf(value)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corners.control,
    backgroundColor: palette.panel,
  },
  target: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: corners.picture,
  },
  selected: {backgroundColor: palette.accent},
}));
