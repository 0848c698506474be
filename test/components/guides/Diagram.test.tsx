import {render, screen} from '@testing-library/react-native';
import {Text as SvgText} from 'react-native-svg';
import {drawings} from '../../../assets/guides/diagrams';
import {Diagram} from '../../../components/advice/Diagram';
import {guideIds} from '../../../models/guide';
import {darkPalette} from '../../../stylesheets/palettes';
import {AlwaysDark} from '../../../stylesheets/theme';

/** Text queries do not reach into an SVG. */
function labelLines() {
  return screen.UNSAFE_getAllByType(SvgText).map(line => line.props.children);
}

test.each(guideIds)('%s is drawn with labels', id => {
  render(<Diagram id={id} units="metric" />);
  expect(labelLines().length).toBeGreaterThan(2);
});

test.each([
  ['imperial', 'At least 25 ft'],
  ['metric', 'At least 7.7 m'],
] as const)('a label follows %s units', (units, label) => {
  render(<Diagram id="outdoor-fires" units={units} />);
  expect(labelLines()).toContain(label);
});

test('a screen reader hears a description in the reader’s units', () => {
  render(<Diagram id="clearances" units="metric" />);
  expect(
    screen.getByRole('img', {name: /at least 1 m away/}),
  ).toBeOnTheScreen();
});

test('the artwork takes its colors from the dark palette', () => {
  render(
    <AlwaysDark value>
      <Diagram id="coal" units="metric" />
    </AlwaysDark>,
  );
  expect(screen.UNSAFE_getByType(drawings.coal.Artwork).props).toMatchObject({
    stroke: darkPalette.text,
    fill: darkPalette.page,
    color: darkPalette.accent,
  });
});
