import type {ViewStyle} from 'react-native';
import type {Palette} from './palettes';
import {space} from './spacing';

/** A row of a list that runs edge to edge. */
export function listRow(palette: Palette): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.page,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  };
}
