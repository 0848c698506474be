import type {FC} from 'react';
import type {SvgProps} from 'react-native-svg';

/** The viewBox of every drawing, on which its labels are placed. */
export const canvas = {width: 328, height: 184};

export interface Label {
  /** SVG text does not wrap, so `\n` starts a new line. */
  text: string;
  x: number;
  y: number;
}

export interface Drawing {
  /** Its shapes inherit `stroke`, `fill` and `color`, which the palette sets. */
  Artwork: FC<SvgProps>;
  /** What a screen reader says in place of the picture. */
  description: string;
  /** Set in a column on the right, each with a leader line to its point. */
  callouts?: Label[];
  /** Centered on their points. */
  captions?: Label[];
}
