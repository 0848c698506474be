import type {ReactElement} from 'react';
import type {Services} from '../../../services';
import type {AnalysisClient} from '../../../services/analysisClient';
import type {CameraPermission} from '../../../services/camera';
import {createHttpAnalysisClient} from '../../../services/httpAnalysisClient';
import {createFakeServices} from '../../fakes';
import {createFakeAnalysisClient} from '../../fakes/analysisClient';
import {createFakeCamera, workingCamera} from '../../fakes/camera';
import {lakeside} from '../../fakes/locator';
import {sceneUrl} from '../../scenes/catalog';
import {setSwitch, switches, useSwitches} from '../switches';
import {fileChooser} from './fileChooser';
import {Gradient} from './Gradient';
import {createBrowserPhotoFiles, readPhoto} from './photoFiles';
import {createBrowserStorage} from './storage';

function ChosenScene(): ReactElement {
  return <img className="fill" src={sceneUrl(useSwitches().scene)} alt="" />;
}

function createSwitchedClient(): AnalysisClient {
  const fake = createFakeAnalysisClient();
  const http = createHttpAnalysisClient({
    baseUrl: location.origin,
    photoPart: readPhoto,
  });
  return {
    analyze(request, photoUris, signal): Promise<unknown> {
      const {answer} = switches.current();
      if (answer === 'service') {
        return http.analyze(request, photoUris, signal);
      }
      fake.answerWith(answer);
      return fake.analyze(request, photoUris, signal);
    },
  };
}

/** Stands for a visit to the phone's settings, where the user allows everything. */
async function allowEverything(): Promise<void> {
  setSwitch('cameraDenied', false);
  setSwitch('locationDenied', false);
}

export function createPreviewServices(): Services {
  const {backButton, disk, inForeground, locator, online} =
    createFakeServices();
  const camera = createFakeCamera(
    async () => sceneUrl(switches.current().scene),
    <ChosenScene />,
  );

  /** On a phone a permission changes while the app is away, and it looks again on its return. */
  function setCameraAccess(access: CameraPermission): void {
    if (camera.access !== access) {
      inForeground.set(false);
      camera.access = access;
      setTimeout(() => inForeground.set(true));
    }
  }

  function followSwitches(): void {
    const {offline, cameraDenied, noCamera, locationDenied, diskFull} =
      switches.current();
    online.set(!offline);
    disk.full = diskFull;
    locator.reading = locationDenied ? {outcome: 'denied'} : lakeside;
    camera.status.set(noCamera ? {state: 'unavailable'} : workingCamera);
    setCameraAccess(cameraDenied ? 'denied' : 'granted');
  }
  followSwitches();
  switches.subscribe(followSwitches);

  return {
    analysisClient: createSwitchedClient(),
    backButton,
    camera,
    Gradient,
    inForeground,
    locator,
    online,
    openSystemSettings: allowEverything,
    photoFiles: createBrowserPhotoFiles(disk),
    photoLibrary: fileChooser,
    regionUnits: navigator.language.includes('-US') ? 'imperial' : 'metric',
    storage: createBrowserStorage(disk),
  };
}
