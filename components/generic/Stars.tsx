import StarShape from 'lucide-static/icons/star.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_RATING} from '../../models/logEntry';
import {usePalette} from '../../stylesheets/theme';

export const ratings = Array.from(
  {length: MAX_RATING},
  (_, index) => index + 1,
);

export function Star({
  filled,
  size,
}: {
  filled: boolean;
  size: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <StarShape
      width={size}
      height={size}
      color={filled ? palette.ember : palette.muted}
      fill={filled ? palette.ember : 'none'}
      strokeWidth={1.5}
    />
  );
}

export function Stars({
  rating,
  size = 15,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating', {rating, max: MAX_RATING})}
      style={styles.stars}>
      {ratings.map(star => (
        <Star key={star} filled={star <= rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({stars: {flexDirection: 'row'}});
