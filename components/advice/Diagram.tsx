import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Text} from 'react-native-svg';
import {drawings} from '../../assets/guides/diagrams';
import {canvas, type Label} from '../../assets/guides/diagrams/drawing';
import type {Units} from '../../models/enums';
import type {GuideId} from '../../models/guide';
import {inUnits} from '../../models/units';
import {corners} from '../../stylesheets/spacing';
import {themedStyles, usePalette} from '../../stylesheets/theme';
import {fonts} from '../../stylesheets/typography';

const FONT_SIZE = 12;
const LINE_HEIGHT = 15;
const LEADER_END = 192;
const CALLOUT_START = 198;

interface Props {
  id: GuideId;
  units: Units;
}

export function Diagram({id, units}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const {Artwork, description, callouts, captions} = drawings[id];

  return (
    <View
      accessible
      role="img"
      aria-label={inUnits(description, units)}
      style={styles.panel}>
      <View style={styles.canvas}>
        <Artwork
          width="100%"
          height="100%"
          stroke={palette.text}
          fill={palette.page}
          color={palette.accent}
        />
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${canvas.width} ${canvas.height}`}
          fill={palette.text}
          style={StyleSheet.absoluteFill}>
          {callouts?.map(({text, x, y}) => (
            <G key={text}>
              <Line
                x1={x}
                y1={y}
                x2={LEADER_END}
                y2={y}
                stroke={palette.muted}
                strokeWidth={0.75}
              />
              <Circle cx={x} cy={y} r={1.75} fill={palette.muted} />
              <Lines
                text={inUnits(text, units)}
                x={CALLOUT_START}
                y={y}
                anchor="start"
              />
            </G>
          ))}
          {captions?.map(({text, x, y}) => (
            <Lines
              key={text}
              text={inUnits(text, units)}
              x={x}
              y={y}
              anchor="middle"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

interface LinesProps extends Label {
  anchor: 'start' | 'middle';
}

/** A label's lines of text, centered on `y` as a block. */
function Lines({text, x, y, anchor}: LinesProps): ReactElement[] {
  const lines = text.split('\n');
  const firstBaseline =
    y + FONT_SIZE / 3 - ((lines.length - 1) * LINE_HEIGHT) / 2;

  return lines.map((line, index) => (
    <Text
      key={line}
      x={x}
      y={firstBaseline + index * LINE_HEIGHT}
      textAnchor={anchor}
      fontFamily={fonts.regular}
      fontSize={FONT_SIZE}>
      {line}
    </Text>
  ));
}

const useStyles = themedStyles(palette => ({
  panel: {
    alignItems: 'center',
    borderRadius: corners.panel,
    backgroundColor: palette.panel,
  },
  canvas: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: canvas.width / canvas.height,
  },
}));
