import {render, screen} from '@testing-library/react-native';
import {Gradient} from '../../../services/device/Gradient';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

test.each([
  ['across', {x: 1, y: 0}],
  ['down', {x: 0, y: 1}],
])('a gradient can run %s', (direction, end) => {
  render(
    <Gradient colors={['red', 'black']} direction={direction} style={null} />,
  );
  expect(screen.root.props).toMatchObject({start: {x: 0, y: 0}, end});
});
