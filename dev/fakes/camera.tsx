import {
  useEffect,
  useImperativeHandle,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import type {
  Camera,
  CameraPermission,
  CameraStatus,
  ViewfinderProps,
} from '../../services/camera';
import {createSettable, type Settable} from './watched';

export const workingCamera: CameraStatus = {state: 'ready', hasFlash: true};

export interface FakeCamera extends Camera {
  /** The permission as it stands. */
  access: CameraPermission;
  /** What the user says when first asked. As on a phone, they are asked only once. */
  answer: 'granted' | 'denied';
  /** Set it to `{state: 'unavailable'}` for a phone with no camera. */
  status: Settable<CameraStatus>;
  /** Whether a viewfinder is running. */
  active: boolean;
  shots: {uri: string; flash: boolean}[];
}

/** `shoot` makes a temporary photo, and `picture` is what the viewfinder shows. */
export function createFakeCamera(
  shoot: () => Promise<string>,
  picture: ReactNode = null,
): FakeCamera {
  async function takePhoto(flash: boolean): Promise<string> {
    const uri = await shoot();
    camera.shots.push({uri, flash});
    return uri;
  }

  function Viewfinder({ref, active, onStatus}: ViewfinderProps): ReactNode {
    const status = useSyncExternalStore(
      camera.status.subscribe,
      camera.status.current,
    );
    useImperativeHandle(ref, () => ({takePhoto}), []);
    useEffect(() => {
      onStatus(status);
    }, [onStatus, status]);
    useEffect(() => {
      camera.active = active;
      return (): void => {
        camera.active = false;
      };
    }, [active]);
    return status.state === 'ready' ? picture : null;
  }

  const camera: FakeCamera = {
    access: 'granted',
    answer: 'granted',
    status: createSettable(workingCamera),
    active: false,
    shots: [],
    permission: () => camera.access,
    async requestPermission() {
      if (camera.access === 'not_asked') {
        camera.access = camera.answer;
      }
      return camera.access;
    },
    Viewfinder,
  };
  return camera;
}
