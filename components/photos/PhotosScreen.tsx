import X from 'lucide-static/icons/x.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SwiperFlatList} from 'react-native-swiper-flatlist';
import {darkPalette, scrims} from '../../stylesheets/palettes';
import {corners, space} from '../../stylesheets/spacing';
import {AlwaysDark} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {IconButton} from '../generic/IconButton';
import {Photo} from '../generic/Photo';
import type {ScreenProps} from '../routes';

export function PhotosScreen({
  navigation,
  route,
}: ScreenProps<'Photos'>): ReactElement {
  const {photoUris} = route.params;
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const page = {
    width,
    height,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <AlwaysDark value>
      <View style={styles.screen}>
        <SwiperFlatList
          data={photoUris}
          index={route.params.index}
          renderItem={({item, index}) => (
            <View style={page}>
              <Photo name={item} fit="contain" style={styles.photo} />
              <AppText variant="secondary" style={styles.position}>
                {t('common.position', {
                  number: index + 1,
                  total: photoUris.length,
                })}
              </AppText>
            </View>
          )}
        />
        <View style={[styles.close, {top: insets.top}]}>
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: darkPalette.page},
  photo: {flex: 1, backgroundColor: darkPalette.page},
  position: {padding: space.medium, textAlign: 'center'},
  close: {
    position: 'absolute',
    left: space.tight,
    borderRadius: corners.pill,
    backgroundColor: scrims.soft,
  },
});
