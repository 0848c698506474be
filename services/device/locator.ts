import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {type GeoOptions} from 'react-native-geolocation-service';
import type {LocationReading, Locator} from '../locator';

const quickFix: GeoOptions = {
  timeout: 5_000,
  maximumAge: 60_000,
  // Asks Android itself, not Google Play services.
  forceLocationManager: true,
};
const satelliteFix: GeoOptions = {
  ...quickFix,
  timeout: 10_000,
  enableHighAccuracy: true,
};

async function isRefused(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    const status = await Geolocation.requestAuthorization('whenInUse');
    if (status === 'disabled') {
      throw new Error('Location Services are off.');
    }
    return status !== 'granted';
  }
  // Android lets the user grant only the approximate position, which will do.
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return !Object.values(answers).includes('granted');
}

function readPosition(options: GeoOptions): Promise<LocationReading> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          outcome: 'found',
          lat: coords.latitude,
          lng: coords.longitude,
        }),
      reject,
      options,
    );
  });
}

export const locator: Locator = {
  read: async () => {
    try {
      if (await isRefused()) {
        return {outcome: 'denied'};
      }
      // A quick fix needs Wi-Fi or cell towers, and a campsite may have neither.
      return await readPosition(quickFix).catch(() =>
        readPosition(satelliteFix),
      );
    } catch {
      return {outcome: 'unavailable'};
    }
  },
};
