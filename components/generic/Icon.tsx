import type {FC, ReactElement} from 'react';
import {View} from 'react-native';
import type {SvgProps} from 'react-native-svg';
import type {Palette} from '../../stylesheets/palettes';
import {usePalette} from '../../stylesheets/theme';

export type IconShape = FC<SvgProps>;

interface Props {
  shape: IconShape;
  color: keyof Palette;
  size?: number;
}

/** Screen readers skip it: the control or text beside it carries the meaning. */
export function Icon({shape: Shape, color, size = 20}: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape width={size} height={size} color={palette[color]} />
    </View>
  );
}
