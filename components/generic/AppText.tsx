import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import type {Palette} from '../../stylesheets/palettes';
import {usePalette} from '../../stylesheets/theme';
import {typeScale, type TextVariant} from '../../stylesheets/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      style={[typeScale[variant], {color: palette[color]}, style]}
      {...rest}
    />
  );
}

export function Title(props: Props): ReactElement {
  return <AppText role="heading" variant="title" color="accent" {...props} />;
}

export function Heading(props: Props): ReactElement {
  return <AppText role="heading" variant="heading" {...props} />;
}

export function Label(props: Props): ReactElement {
  return <AppText variant="label" color="accent" {...props} />;
}
