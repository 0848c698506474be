import {
  dangerGradient,
  darkPalette,
  lightPalette,
} from '../../stylesheets/palettes';

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(share =>
      share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const textOnGround = [
  ['text', 'page'],
  ['text', 'panel'],
  ['text', 'cautionGround'],
  ['muted', 'page'],
  ['muted', 'panel'],
  ['muted', 'cautionGround'],
  ['accent', 'page'],
  ['accent', 'panel'],
  ['danger', 'page'],
  ['danger', 'panel'],
  ['caution', 'cautionGround'],
  ['onAccent', 'accent'],
  ['onBar', 'bar'],
  ['onBarMuted', 'bar'],
  ['onDanger', 'dangerGround'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('in the %s palette', (_name, palette) => {
  test.each(textOnGround)('%s on %s has a contrast of 4.5', (text, ground) => {
    expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

test.each(dangerGradient)(
  'a banner’s text has a contrast of 4.5 on %s',
  ground => {
    expect(contrast(lightPalette.onDanger, ground)).toBeGreaterThanOrEqual(4.5);
  },
);
