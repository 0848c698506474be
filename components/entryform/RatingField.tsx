import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_RATING} from '../../models/logEntry';
import {TOUCH_TARGET} from '../../stylesheets/spacing';
import {Label} from '../generic/AppText';
import {LinkButton} from '../generic/LinkButton';
import {Spread} from '../generic/Spread';
import {ratings, Star} from '../generic/Stars';
import {Touchable} from '../generic/Touchable';

interface Props {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingField({rating, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const label = t('entry.field.rating');
  return (
    <View>
      <Label>{label}</Label>
      <Spread>
        <View role="radiogroup" aria-label={label} style={styles.stars}>
          {ratings.map(star => (
            <Touchable
              key={star}
              role="radio"
              aria-label={t('common.rating', {rating: star, max: MAX_RATING})}
              aria-checked={star === rating}
              onPress={() => onChange(star)}
              style={styles.star}>
              <Star filled={star <= (rating ?? 0)} size={32} />
            </Touchable>
          ))}
        </View>
        {rating !== null && (
          <LinkButton
            label={t('entryForm.clearRating')}
            spokenLabel={t('entryForm.clearRatingSpoken')}
            onPress={() => onChange(null)}
          />
        )}
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row'},
  star: {width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center'},
});
