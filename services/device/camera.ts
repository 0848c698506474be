import {VisionCamera, type PermissionStatus} from 'react-native-vision-camera';
import type {Camera, CameraPermission} from '../camera';
import {Viewfinder} from './Viewfinder';

export function createCamera(): Camera {
  let refused = false;

  return {
    permission: (): CameraPermission => {
      const permissions: Record<PermissionStatus, CameraPermission> = {
        authorized: 'granted',
        denied: 'denied',
        restricted: 'denied',
        // Android still says this after a first refusal, as it would ask again.
        'not-determined': refused ? 'denied' : 'not_asked',
      };
      return permissions[VisionCamera.cameraPermissionStatus];
    },
    requestPermission: async (): Promise<'granted' | 'denied'> => {
      refused = !(await VisionCamera.requestCameraPermission());
      return refused ? 'denied' : 'granted';
    },
    Viewfinder,
  };
}
