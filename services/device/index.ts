import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {usesMetricSystem} from 'react-native-localize';
import type {Services} from '..';
import {createHttpAnalysisClient} from '../httpAnalysisClient';
import {backButton} from './backButton';
import {createCamera} from './camera';
import {watchConnection} from './connection';
import {Gradient} from './Gradient';
import {inForeground} from './inForeground';
import {locator} from './locator';
import {photoFiles} from './photoFiles';
import {photoLibrary} from './photoLibrary';
import {photoPart} from './photoPart';

export function createDeviceServices(serviceUrl: string): Services {
  return {
    analysisClient: createHttpAnalysisClient({baseUrl: serviceUrl, photoPart}),
    backButton,
    camera: createCamera(),
    Gradient,
    inForeground,
    locator,
    online: watchConnection(),
    openSystemSettings: () => Linking.openSettings(),
    photoFiles,
    photoLibrary,
    regionUnits: usesMetricSystem() ? 'metric' : 'imperial',
    storage: createAsyncStorage('ingle'),
  };
}
