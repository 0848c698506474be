import type {Services} from '../../services';
import {
  createFakeAnalysisClient,
  type FakeAnalysisClient,
} from './analysisClient';
import {createFakeBackButton, type FakeBackButton} from './backButton';
import {createFakeCamera, type FakeCamera} from './camera';
import type {FakeDisk} from './disk';
import {createFakeLocator, type FakeLocator} from './locator';
import {createFakePhotoFiles, type FakePhotoFiles} from './photoFiles';
import {createFakePhotoLibrary, type FakePhotoLibrary} from './photoLibrary';
import {createFakeStorage, type FakeStorage} from './storage';
import {createSettable, type Settable} from './watched';

export interface FakeServices extends Services {
  analysisClient: FakeAnalysisClient;
  backButton: FakeBackButton;
  camera: FakeCamera;
  disk: FakeDisk;
  inForeground: Settable<boolean>;
  locator: FakeLocator;
  online: Settable<boolean>;
  photoFiles: FakePhotoFiles;
  photoLibrary: FakePhotoLibrary;
  storage: FakeStorage;
  systemSettings: {timesOpened: number};
}

/** A new phone: online, with the camera allowed and nothing stored. */
export function createFakeServices(): FakeServices {
  const disk = {full: false};
  const systemSettings = {timesOpened: 0};
  const photoFiles = createFakePhotoFiles(disk);
  const camera: FakeCamera = createFakeCamera(async () => {
    const uri = `file:///tmp/camera-${camera.shots.length + 1}.jpg`;
    photoFiles.temporary.add(uri);
    return uri;
  });

  return {
    analysisClient: createFakeAnalysisClient(),
    backButton: createFakeBackButton(),
    camera,
    disk,
    Gradient: () => null,
    inForeground: createSettable(true),
    locator: createFakeLocator(),
    online: createSettable(true),
    async openSystemSettings(): Promise<void> {
      systemSettings.timesOpened += 1;
    },
    photoFiles,
    photoLibrary: createFakePhotoLibrary(photoFiles.temporary),
    regionUnits: 'metric',
    storage: createFakeStorage(disk),
    systemSettings,
  };
}
