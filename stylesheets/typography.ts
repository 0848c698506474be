import {StyleSheet} from 'react-native';

/** Each is both the file's name, which Android needs, and its PostScript name, which iOS needs. */
export const fonts = {
  display: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
};

export const typeScale = StyleSheet.create({
  title: {fontFamily: fonts.display, fontSize: 26, lineHeight: 31},
  heading: {fontFamily: fonts.display, fontSize: 19, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.strong, fontSize: 16, lineHeight: 22},
  control: {fontFamily: fonts.strong, fontSize: 15, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  secondaryStrong: {fontFamily: fonts.strong, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.strong, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  finePrint: {fontFamily: fonts.regular, fontSize: 11, lineHeight: 15},
});

export type TextVariant = keyof typeof typeScale;

/** It has no line height, which would push a text field's text off center on iOS. */
export const inputType = {fontFamily: fonts.regular, fontSize: 16};
