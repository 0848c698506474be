import ImagePlus from 'lucide-static/icons/image-plus.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_PHOTOS} from '../../models/photo';
import {darkPalette} from '../../stylesheets/palettes';
import {corners, space} from '../../stylesheets/spacing';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {IconButton} from '../generic/IconButton';
import {useIsOnline} from '../generic/services';
import {Touchable} from '../generic/Touchable';
import type {DraftPhotoSet} from './useDraftPhotos';

interface Props {
  photos: DraftPhotoSet;
  cameraIsLive: boolean;
  onShutter: () => void;
  onAnalyze: () => void;
}

export function CaptureControls({
  photos,
  cameraIsLive,
  onShutter,
  onAnalyze,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const tally = {number: photos.names.length, total: MAX_PHOTOS};
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <View style={styles.library}>
          <IconButton
            icon={ImagePlus}
            label={t('capture.addFromLibrary')}
            disabled={!photos.canAdd}
            onPress={photos.pick}
          />
        </View>
        <AppText
          variant="caption"
          color="muted"
          aria-label={t('capture.tally', tally)}
          style={styles.tally}>
          {t('common.position', tally)}
        </AppText>
      </View>
      <Touchable
        aria-label={t('capture.shutter')}
        disabled={!cameraIsLive || !photos.canAdd}
        onPress={onShutter}
        style={styles.shutterRing}>
        <View style={styles.shutter} />
      </Touchable>
      <View style={styles.side}>
        <Button
          fill
          label={t('capture.analyze')}
          disabled={!isOnline || photos.isAdding || photos.names.length === 0}
          onPress={onAnalyze}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.page,
    paddingTop: space.small,
  },
  side: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.small},
  library: {
    borderRadius: corners.control,
    backgroundColor: darkPalette.hairline,
  },
  tally: {flex: 1},
  shutterRing: {
    padding: 3,
    borderRadius: corners.pill,
    borderWidth: 4,
    borderColor: darkPalette.onBar,
  },
  shutter: {
    width: 54,
    height: 54,
    borderRadius: corners.pill,
    backgroundColor: darkPalette.onBar,
  },
});
