import {useIsFocused} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {CameraStatus, Shutter} from '../../services/camera';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDraft} from '../../store/selectors';
import {submitAnalysis} from '../../store/workflows';
import {darkPalette, scrims} from '../../stylesheets/palettes';
import {corners, space} from '../../stylesheets/spacing';
import {AlwaysDark} from '../../stylesheets/theme';
import {EmergencyButton} from '../advice/EmergencyButton';
import {useIsInForeground, useServices} from '../generic/services';
import type {ScreenProps} from '../routes';
import {CaptureBar} from './CaptureBar';
import {CaptureControls} from './CaptureControls';
import {DraftChips} from './DraftChips';
import {DraftPhotos} from './DraftPhotos';
import {NoCamera} from './NoCamera';
import {SendingNotice} from './SendingNotice';
import {useCameraPermission} from './useCameraPermission';
import {useDraftPhotos} from './useDraftPhotos';

export function CaptureScreen({
  navigation,
  route,
}: ScreenProps<'Capture'>): ReactElement {
  const {mode} = route.params;
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectDraft(state, mode));
  const photos = useDraftPhotos(mode);

  const {Viewfinder} = useServices().camera;
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const shutter = useRef<Shutter>(null);
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});
  const [flash, setFlash] = useState(false);
  const isDenied = permission === 'denied';
  const isLive = !isDenied && status.state === 'ready';

  function takePhoto(): void {
    if (shutter.current) {
      photos.take(shutter.current, flash);
    }
  }

  function analyze(): void {
    if (draft) {
      dispatch(submitAnalysis(draft.id));
      navigation.replace('Result', {analysisId: draft.id});
    }
  }

  return (
    <AlwaysDark value>
      <View style={styles.screen}>
        {permission === 'granted' && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Viewfinder
              ref={shutter}
              active={isFocused && isInForeground}
              onStatus={setStatus}
            />
          </View>
        )}
        <ScrollView bounces={false} contentContainerStyle={styles.overlay}>
          <CaptureBar
            mode={mode}
            showTip={isLive}
            flash={isLive && status.hasFlash ? flash : undefined}
            onFlash={setFlash}
          />
          <View style={styles.middle}>
            {(isDenied || status.state === 'unavailable') && (
              <NoCamera
                reason={isDenied ? 'denied' : 'unavailable'}
                photos={photos}
              />
            )}
          </View>
          <View style={styles.abovePanel}>
            <DraftPhotos photos={photos} />
            {mode === 'diagnose' && <EmergencyButton />}
          </View>
          <View style={[styles.panel, {paddingBottom: insets.bottom}]}>
            <DraftChips mode={mode} draft={draft} />
            <CaptureControls
              photos={photos}
              cameraIsLive={isLive}
              onShutter={takePhoto}
              onAnalyze={analyze}
            />
            <SendingNotice mode={mode} />
          </View>
        </ScrollView>
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: darkPalette.panel},
  overlay: {flexGrow: 1},
  middle: {flexGrow: 1, justifyContent: 'center'},
  abovePanel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: space.page,
    paddingBottom: space.tight,
  },
  panel: {
    paddingTop: space.medium,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: scrims.strong,
  },
});
