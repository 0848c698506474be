import type {ReactElement} from 'react';
import {View} from 'react-native';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {Label} from './AppText';

export function CountPill({count}: {count: number}): ReactElement {
  return (
    <View style={useStyles().pill}>
      <Label color="onAccent">{count}</Label>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    alignItems: 'center',
    minWidth: 26,
    paddingHorizontal: space.small,
    paddingVertical: 2,
    borderRadius: corners.pill,
    backgroundColor: palette.accent,
  },
}));
