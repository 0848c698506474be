import X from 'lucide-static/icons/x.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {darkPalette, scrims} from '../../stylesheets/palettes';
import {corners, space} from '../../stylesheets/spacing';
import {Icon} from '../generic/Icon';
import {Photo} from '../generic/Photo';
import {Touchable} from '../generic/Touchable';
import type {DraftPhotoSet} from './useDraftPhotos';

export function DraftPhotos({photos}: {photos: DraftPhotoSet}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.strip}>
      {photos.names.map((name, index) => (
        <Touchable
          key={name}
          aria-label={t('common.removePhoto', {number: index + 1})}
          onPress={() => photos.remove(name)}>
          <Photo name={name} style={styles.thumbnail} />
          <View style={styles.badge}>
            <Icon shape={X} color="page" size={14} />
          </View>
        </Touchable>
      ))}
      {photos.isAdding && (
        <View accessible aria-label={t('capture.adding')}>
          <ActivityIndicator
            color={darkPalette.text}
            style={styles.thumbnail}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', gap: 10, paddingVertical: 6},
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: corners.control,
    borderWidth: 2,
    borderColor: darkPalette.onBar,
    backgroundColor: scrims.soft,
  },
  badge: {
    position: 'absolute',
    top: -space.tight,
    right: -space.tight,
    padding: 3,
    borderRadius: corners.pill,
    backgroundColor: darkPalette.onBar,
  },
});
