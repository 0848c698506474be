import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';

export function Panel({style, ...rest}: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...rest} />;
}

const useStyles = themedStyles(palette => ({
  panel: {
    gap: space.small,
    padding: space.medium,
    borderRadius: corners.panel,
    backgroundColor: palette.panel,
  },
}));
