import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type {CameraStatus, ViewfinderProps} from '../camera';

export function Viewfinder({
  ref,
  active,
  onStatus,
}: ViewfinderProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});
  const [isInterrupted, setIsInterrupted] = useState(false);
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    // The smallest preset above the size that is kept, so the shutter is quick.
    targetResolution: CommonResolutions.FHD_4_3,
  });

  // `useCameraDevice` can't tell "still looking" from "there is none".
  useEffect(() => {
    const giveUp = (): void => setStatus({state: 'unavailable'});
    getDefaultCameraDevice('back').then(
      found => (found ? setDevice(found) : giveUp()),
      giveUp,
    );
  }, []);

  useEffect(() => {
    onStatus(isInterrupted ? {state: 'unavailable'} : status);
  }, [onStatus, status, isInterrupted]);

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async (flash): Promise<string> => {
        const flashMode = flash && device?.hasFlash ? 'on' : 'off';
        const {filePath} = await output.capturePhotoToFile({flashMode}, {});
        return `file://${filePath}`;
      },
    }),
    [device, output],
  );

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={active}
      onStarted={() => setStatus({state: 'ready', hasFlash: device.hasFlash})}
      onStopped={() => setStatus(afterStop)}
      onError={() => setStatus({state: 'unavailable'})}
      // Another app holding the camera is an interruption, and so is leaving Ingle.
      onInterruptionStarted={reason =>
        setIsInterrupted(reason !== 'video-device-not-available-in-background')
      }
      onInterruptionEnded={() => setIsInterrupted(false)}
    />
  );
}

/** A camera that fails also stops, and the stop must not hide the failure. */
function afterStop(status: CameraStatus): CameraStatus {
  return status.state === 'unavailable' ? status : {state: 'starting'};
}
