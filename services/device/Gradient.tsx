import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '..';

const topLeft = {x: 0, y: 0};
const ends = {across: {x: 1, y: 0}, down: {x: 0, y: 1}};

export function Gradient({
  colors,
  direction,
  style,
}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={topLeft}
      end={ends[direction]}
      style={style}
      pointerEvents="none"
    />
  );
}
