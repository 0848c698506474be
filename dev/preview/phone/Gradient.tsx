import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GradientProps} from '../../../services';

const cssDirections = {across: 'to right', down: 'to bottom'};

export function Gradient({
  colors,
  direction,
  style,
}: GradientProps): ReactElement {
  const background = `linear-gradient(${cssDirections[direction]}, ${colors.join()})`;
  return (
    <View style={style}>
      <div className="fill" style={{background}} />
    </View>
  );
}
