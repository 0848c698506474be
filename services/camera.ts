import type {ComponentType, Ref} from 'react';

export type CameraPermission = 'granted' | 'denied' | 'not_asked';

export type CameraStatus =
  | {state: 'starting'}
  | {state: 'ready'; hasFlash: boolean}
  | {state: 'unavailable'};

export interface Shutter {
  /** Resolves with the URI of a temporary file, for `PhotoFiles.add`. */
  takePhoto: (flash: boolean) => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  active: boolean;
  onStatus: (status: CameraStatus) => void;
}

export interface Camera {
  permission: () => CameraPermission;
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** The live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
