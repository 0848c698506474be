import {AppState} from 'react-native';
import type {Watched} from '..';

export const inForeground: Watched<boolean> = {
  // iOS says "inactive" under a permission prompt, where the app is still in view.
  current: () => AppState.currentState !== 'background',
  subscribe: onChange => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
