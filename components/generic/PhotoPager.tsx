import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SwiperFlatList} from 'react-native-swiper-flatlist';
import {scrims} from '../../stylesheets/palettes';
import {corners, space} from '../../stylesheets/spacing';
import {Label} from './AppText';
import {EmptyHearth} from './EmptyHearth';
import {Photo} from './Photo';
import {Touchable} from './Touchable';

/** The photos across the top of a page. A tap opens them full screen. */
export function PhotoPager({photoUris}: {photoUris: string[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const size = {width: window.width, height: Math.round(window.height * 0.22)};
  const total = photoUris.length;
  if (total === 0) {
    return (
      <View style={styles.noPhoto}>
        <EmptyHearth width={120} />
      </View>
    );
  }
  return (
    <SwiperFlatList
      data={photoUris}
      renderItem={({item, index}) => (
        <Touchable
          aria-label={t('common.openPhoto', {number: index + 1, total})}
          onPress={() => navigation.navigate('Photos', {photoUris, index})}>
          <Photo name={item} style={size} />
          {total > 1 && (
            <View style={styles.position}>
              <Label color="onBar">
                {t('common.position', {number: index + 1, total})}
              </Label>
            </View>
          )}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  noPhoto: {alignItems: 'center', paddingTop: space.section},
  position: {
    position: 'absolute',
    right: space.small,
    bottom: space.small,
    paddingHorizontal: space.small,
    paddingVertical: 2,
    borderRadius: corners.pill,
    backgroundColor: scrims.soft,
  },
});
