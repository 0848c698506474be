import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {lightPalette, wood} from '../../stylesheets/palettes';
import {usePalette} from '../../stylesheets/theme';

const logEnds = [
  {cx: 80, cy: 127},
  {cx: 110, cy: 127},
  {cx: 95, cy: 102},
];

export function EmptyHearth({width}: {width: number}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={t('common.emptyHearth')}>
      <Svg width={width} height={(width * 150) / 190} viewBox="0 0 190 150">
        <Rect x={15} y={12} width={160} height={130} fill={palette.panel} />
        <Path d="M48 142V84a47 47 0 0 1 94 0v58z" fill={lightPalette.bar} />
        <Rect x={4} width={182} height={13} rx={4} fill={palette.accent} />
        <Rect y={141} width={190} height={9} rx={4} fill={palette.accent} />
        {logEnds.map(center => (
          <G key={center.cx} fill={wood.face}>
            <Circle {...center} r={13} stroke={wood.bark} strokeWidth={2.5} />
            <Circle {...center} r={6} stroke={wood.grain} strokeWidth={1.5} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
