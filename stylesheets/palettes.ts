export interface Palette {
  bar: string;
  onBar: string;
  onBarMuted: string;
  page: string;
  panel: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  hairline: string;
  outline: string;
  /** For flames, stars and moving parts. It is too light for text. */
  ember: string;
  cautionGround: string;
  caution: string;
  dangerGround: string;
  onDanger: string;
  danger: string;
}

export const lightPalette: Palette = {
  bar: '#1C4A44',
  onBar: '#FFFFFF',
  onBarMuted: '#A9C7C1',
  page: '#FFFFFF',
  panel: '#EEF4F2',
  text: '#17201E',
  muted: '#5C6663',
  accent: '#1D6A5F',
  onAccent: '#FFFFFF',
  hairline: '#DCE3E1',
  outline: '#B4C0BC',
  ember: '#D9620F',
  cautionGround: '#FFF1D6',
  caution: '#7A4A00',
  dangerGround: '#B3261E',
  onDanger: '#FFFFFF',
  danger: '#B3261E',
};

export const darkPalette: Palette = {
  ...lightPalette,
  bar: '#14332F',
  page: '#0D1110',
  panel: '#1A2220',
  text: '#F1F5F4',
  muted: '#9BA8A4',
  accent: '#7FD0C1',
  onAccent: '#0D1110',
  hairline: '#27312E',
  outline: '#4A5754',
  ember: '#F2862E',
  cautionGround: '#33270E',
  caution: '#F5C56B',
  danger: '#FF8A80',
};

export const dangerGradient = ['#C62D22', '#8F1811'];

/** Grounds laid over the camera's picture, dark enough for light text. */
export const scrims = {
  clear: 'rgba(13, 17, 16, 0)',
  soft: 'rgba(13, 17, 16, 0.65)',
  strong: 'rgba(13, 17, 16, 0.92)',
};

export const wood = {bark: '#7A4E28', face: '#E3BC8A', grain: '#B98B55'};
