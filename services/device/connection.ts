import NetInfo from '@react-native-community/netinfo';
import type {Watched} from '..';

export function watchConnection(): Watched<boolean> {
  // Left alone, NetInfo pings a Google address every minute on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  let online = true;
  // NetInfo calls listeners in order, so this one runs before any subscriber.
  NetInfo.addEventListener(({isConnected}) => {
    // Without the ping, `isInternetReachable` is false for good on iOS.
    online = isConnected !== false;
  });

  return {current: () => online, subscribe: NetInfo.addEventListener};
}
